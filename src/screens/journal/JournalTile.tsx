import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips';
import { SectionTile } from '../../components/SectionTile';
import { useAppSelector } from '../../hooks/useStore';
import { countTripDays } from '../../lib/tripStatus';
import { selectWrittenDayCount } from '../../store/journal/selectors';

export function JournalTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const writtenDayCount = useAppSelector(state => selectWrittenDayCount(state, trip.id));
  return (
    <SectionTile
      icon="notebook-outline"
      title={t('journal.title')}
      summary={t('journal.dayCount', { written: writtenDayCount, count: countTripDays(trip) })}
      onPress={() => navigation.navigate('TripJournal', { tripId: trip.id }, { pop: true })}
    />
  );
}
