import { MissingContentScreen } from '../../components/MissingContentScreen';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectTripPois } from '../../store/pois/collection';
import { selectTrip } from '../../store/trips/selectors';
import { PoiEditor } from './PoiEditor';

export function PoiEditorScreen({ route }: ScreenProps<'PoiEditor'>) {
  const { tripId, poiId } = route.params;
  const trip = useAppSelector(state => selectTrip(state, tripId));
  const pois = useAppSelector(state => selectTripPois(state, tripId));
  return trip ? (
    <PoiEditor trip={trip} poi={pois.find(poi => poi.id === poiId)} poiCount={pois.length} />
  ) : (
    <MissingContentScreen />
  );
}
