import { useNavigation } from '@react-navigation/native';

import { MissingContentScreen } from '../../components/MissingContentScreen';
import { TripListItem } from '../../components/TripListItem';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectTrip } from '../../store/trips/selectors';
import { JournalDayList } from './JournalDayList';

/** One trip's journal, opened from Trip detail or from the history. */
export function TripJournalScreen({ route }: ScreenProps<'TripJournal'>) {
  const navigation = useNavigation();
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));
  if (!trip) {
    return <MissingContentScreen />;
  }
  return (
    <JournalDayList
      trip={trip}
      exit="back"
      tripRow={
        <TripListItem
          trip={trip}
          onPress={() => navigation.navigate('TripDetail', { tripId: trip.id }, { pop: true })}
        />
      }
    />
  );
}
