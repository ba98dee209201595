import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ResourceFallback } from '../../components/ResourceFallback';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useNow } from '../../hooks/useNow';
import { useAppSelector } from '../../hooks/useStore';
import { isCurrentTrip } from '../../lib/tripStatus';
import { selectProfile } from '../../store/profile/resource';
import { tripsResource } from '../../store/trips/resource';
import { selectAreTripsLoaded, selectTrips } from '../../store/trips/selectors';
import { spacing } from '../../theme/tokens';
import { InboxButton } from '../messages/InboxButton';
import { CurrentTripList } from './CurrentTripList';
import { TripHistoryList } from './TripHistoryList';
import { useLinkStep } from './useLinkStep';

const SEGMENTS = ['current', 'history'] as const;

function getTimeOfDay(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour < 12) {
    return 'morning';
  }
  return hour < 18 ? 'afternoon' : 'evening';
}

export function TripsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const trips = useAppSelector(selectTrips);
  const isLoaded = useAppSelector(selectAreTripsLoaded);
  const name = useAppSelector(selectProfile)?.customer?.firstName;
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('current');
  const currentTrips = trips.filter(trip => isCurrentTrip(trip, now));
  useLinkStep();

  return (
    <Screen
      title={t('trips.title')}
      subtitle={name ? t(`trips.greetings.${getTimeOfDay(now)}`, { name }) : t('trips.welcome')}
      actions={<InboxButton />}
      tripId={currentTrips[0]?.id}>
      <View style={styles.segments}>
        <SegmentedControl
          label={t('trips.title')}
          options={SEGMENTS.map(value => ({ value, label: t(`trips.segments.${value}`) }))}
          value={segment}
          onChange={value => setSegment(value)}
        />
      </View>
      {!isLoaded && (
        <ScrollContent>
          <ResourceFallback
            resource={tripsResource}
            errorTitle={t('trips.loadFailed')}
            skeleton="imageCards"
          />
        </ScrollContent>
      )}
      {isLoaded && segment === 'current' && <CurrentTripList trips={currentTrips} now={now} />}
      {isLoaded && segment === 'history' && (
        <TripHistoryList trips={trips.filter(trip => !currentTrips.includes(trip))} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
