import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NoTripScreen } from '../../components/NoTripScreen';
import { TripListItem } from '../../components/TripListItem';
import { TripPicker } from '../../components/TripPicker';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { isJournalOpen } from '../../lib/journal';
import { sortTripsByRelevance } from '../../lib/tripStatus';
import { selectTrips } from '../../store/trips/selectors';
import { JournalDayList } from './JournalDayList';

/** The Journal tab, with a choice of trip. */
export function JournalScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const trips = sortTripsByRelevance(useAppSelector(selectTrips), now);
  const [selectedTripId, setSelectedTripId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const trip =
    trips.find(({ id }) => id === selectedTripId) ??
    trips.find(candidate => isJournalOpen(candidate, now)) ??
    trips[0];

  if (!trip) {
    return (
      <NoTripScreen
        screenTitle={t('journal.title')}
        title={t('journal.noTripTitle')}
        message={t('journal.noTripMessage')}
      />
    );
  }
  const pickerProps = trips.length > 1 && {
    icon: 'chevron-down' as const,
    onPress: () => setIsPickerOpen(true),
  };
  return (
    <>
      <JournalDayList trip={trip} tripRow={<TripListItem trip={trip} {...pickerProps} />} />
      {isPickerOpen && (
        <TripPicker
          trips={trips}
          selectedTripId={trip.id}
          onSelect={setSelectedTripId}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
