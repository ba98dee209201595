import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import type { Trip } from '../../api/trips';
import { Button } from '../../components/Button';
import { CardRow } from '../../components/CardRow';
import { EmptyState } from '../../components/EmptyState';
import { SectionHeader } from '../../components/SectionHeader';
import { TripListItem } from '../../components/TripListItem';
import { useContentStyle } from '../../hooks/useContentStyle';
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
  const contentStyle = useContentStyle(0);
  const refreshControl = useRefreshControl(tripsResource);
  const sections = groupIntoSections([...trips].reverse(), trip => trip.startDate.slice(0, 4));

  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.key} isFirst={section.key === sections[0]?.key} />
      )}
      renderItem={({ item, index, section }) => (
        <CardRow index={index} rowCount={section.data.length}>
          <TripListItem
            trip={item}
            onPress={() =>
              navigation.navigate(item.status === 'cancelled' ? 'TripDetail' : 'TripJournal', {
                tripId: item.id,
              })
            }
          />
        </CardRow>
      )}
      contentContainerStyle={contentStyle}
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
