import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips';
import { Button } from '../../components/Button';
import { CardSectionList } from '../../components/CardSectionList';
import { EmptyState } from '../../components/EmptyState';
import { TripListItem } from '../../components/TripListItem';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { groupIntoSections } from '../../lib/sections';
import { tripsResource } from '../../store/trips/resource';

interface TripHistoryListProps {
  /** Sorted by departure. */
  trips: Trip[];
}

export function TripHistoryList({ trips }: TripHistoryListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refreshControl = useRefreshControl(tripsResource);
  const sections = groupIntoSections([...trips].reverse(), trip => trip.startDate.slice(0, 4));

  return (
    <CardSectionList
      sections={sections}
      renderRow={trip => (
        <TripListItem
          trip={trip}
          onPress={() =>
            navigation.navigate(trip.status === 'cancelled' ? 'TripDetail' : 'TripJournal', {
              tripId: trip.id,
            })
          }
        />
      )}
      refreshControl={refreshControl}
      ListEmptyComponent={
        <EmptyState
          icon="history"
          title={t('trips.emptyHistoryTitle')}
          message={t('trips.emptyHistoryMessage')}>
          <Button
            variant="tonal"
            icon="plus"
            label={t('trips.linkBooking')}
            onPress={() => navigation.navigate('LinkBooking')}
          />
        </EmptyState>
      }
    />
  );
}
