import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Card } from '../../components/Card';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StatusBarScrim } from '../../components/StatusBarScrim';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { isCurrentTrip } from '../../lib/tripStatus';
import type { ScreenProps } from '../../navigation/types';
import { tripsResource } from '../../store/trips/resource';
import { selectTrip } from '../../store/trips/selectors';
import { createThemedStyles } from '../../theme/theme';
import { spacing } from '../../theme/tokens';
import { NextMeetingRow } from '../bus/NextMeetingRow';
import { ChecklistTile } from '../checklist/ChecklistTile';
import { DocumentsTile } from '../documents/DocumentsTile';
import { JournalTile } from '../journal/JournalTile';
import { PoisTile } from '../pois/PoisTile';
import { DepartureSection } from './DepartureSection';
import { ParticipantSection } from './ParticipantSection';
import { TripCover } from './TripCover';

/** The scroll offset at which the cover's caption reaches the floating header. */
const SOLID_HEADER_OFFSET = 70;

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const styles = useStyles();
  const contentStyle = useContentStyle(0);
  const refreshControl = useRefreshControl(tripsResource);
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));
  const now = useNow();
  const [isScrolled, setIsScrolled] = useState(false);

  if (!trip) {
    return <MissingContentScreen />;
  }
  return (
    <View style={styles.screen}>
      <View
        pointerEvents={isScrolled ? 'auto' : 'box-none'}
        style={[styles.header, isScrolled && styles.solidHeader]}>
        {!isScrolled && <StatusBarScrim />}
        <ScreenHeader title={isScrolled ? trip.title : undefined} exit="back" tripId={trip.id} />
      </View>
      <ScrollView
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={event => setIsScrolled(event.nativeEvent.contentOffset.y > SOLID_HEADER_OFFSET)}>
        <TripCover trip={trip} />
        <View style={contentStyle}>
          <View style={styles.tiles}>
            {isCurrentTrip(trip, now) && (
              <Card style={styles.fullWidth}>
                <NextMeetingRow trip={trip} />
              </Card>
            )}
            <DocumentsTile trip={trip} />
            <ChecklistTile tripId={trip.id} />
            <JournalTile trip={trip} />
            <PoisTile tripId={trip.id} />
          </View>
          <DepartureSection trip={trip} />
          <ParticipantSection participants={trip.participants} />
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  solidHeader: { backgroundColor: colors.background },
  fullWidth: { width: '100%' },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md, marginTop: spacing.md },
}));
