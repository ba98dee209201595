import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Trip } from '../../api/trips';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useLanguage } from '../../hooks/useLanguage';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { formatDate } from '../../lib/formatting';
import { getOpeningDate, isJournalOpen, listDayIndexes } from '../../lib/journal';
import { getCurrentDayIndex } from '../../lib/tripStatus';
import { journalCollection } from '../../store/journal/collection';
import { selectTripEntries, selectWrittenDayCount } from '../../store/journal/selectors';
import { selectIsDeletionRequested } from '../../store/profile/resource';
import { selectHasFetchedList } from '../../store/sync/listVersions';
import { spacing } from '../../theme/tokens';
import { BookCard } from './BookCard';
import { JournalDayCard } from './JournalDayCard';

interface JournalDayListProps {
  trip: Trip;
  tripRow: ReactElement;
  exit?: 'back';
}

export function JournalDayList({ trip, tripRow, exit }: JournalDayListProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(journalCollection);
  const dayIndexes = useAppSelector(
    state =>
      listDayIndexes(
        trip,
        selectTripEntries(state, trip.id).map(entry => entry.dayIndex),
      ),
    shallowEqual,
  );
  const writtenDayCount = useAppSelector(state => selectWrittenDayCount(state, trip.id));
  const isLoaded = useAppSelector(state => selectHasFetchedList(state, journalCollection.name));
  const isDeletionRequested = useAppSelector(selectIsDeletionRequested);
  const isOpen = isJournalOpen(trip, now);

  return (
    <Screen
      title={t('journal.title')}
      subtitle={t('journal.dayCount', { written: writtenDayCount, count: dayIndexes.length })}
      exit={exit}
      tripId={trip.id}>
      <FlatList
        data={dayIndexes}
        keyExtractor={String}
        initialNumToRender={6}
        renderItem={({ item: dayIndex }) => (
          <JournalDayCard
            trip={trip}
            dayIndex={dayIndex}
            isToday={dayIndex === getCurrentDayIndex(trip, now)}
            isWritable={isOpen && !isDeletionRequested}
          />
        )}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        ListFooterComponent={writtenDayCount > 0 ? <BookCard tripId={trip.id} /> : null}
        ListHeaderComponent={
          <View style={styles.header}>
            <Card>{tripRow}</Card>
            {isDeletionRequested && (
              <Banner tone="warning" icon="lock-outline" title={t('errors.deletion_requested')} />
            )}
            {!isOpen && (
              <Banner
                tone="tonal"
                icon="calendar-clock-outline"
                title={t('journal.opensOn', {
                  date: formatDate(getOpeningDate(trip), 'dayMonth', language),
                })}
              />
            )}
            {!isLoaded && (
              <ResourceFallback resource={journalCollection} errorTitle={t('journal.loadFailed')} />
            )}
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
});
