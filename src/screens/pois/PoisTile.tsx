import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { SectionTile } from '../../components/SectionTile';
import { useAppSelector } from '../../hooks/useStore';
import { selectTripPois } from '../../store/pois/collection';

export function PoisTile({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const poiCount = useAppSelector(state => selectTripPois(state, tripId).length);
  return (
    <SectionTile
      icon="star-outline"
      title={t('pois.title')}
      summary={t('pois.savedCount', { total: poiCount })}
      onPress={() =>
        navigation.navigate('BusTab', { screen: 'Bus', params: { tripId, isExpanded: true } })
      }
    />
  );
}
