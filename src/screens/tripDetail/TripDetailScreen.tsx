import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { CoverScreen } from '../../components/CoverScreen';
import { Divider } from '../../components/Divider';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { useContentStyle } from '../../hooks/useContentStyle';
import { useNow } from '../../hooks/useNow';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useAppSelector } from '../../hooks/useStore';
import { isCurrentTrip } from '../../lib/tripStatus';
import type { ScreenProps } from '../../navigation/types';
import { selectMessage } from '../../store/messages/selectors';
import { tripsResource } from '../../store/trips/resource';
import { selectTrip } from '../../store/trips/selectors';
import { spacing } from '../../theme/tokens';
import { NextMeetingRow } from '../bus/NextMeetingRow';
import { ChecklistTile } from '../checklist/ChecklistTile';
import { DocumentsTile } from '../documents/DocumentsTile';
import { ItineraryRow } from '../itinerary/ItineraryRow';
import { JournalTile } from '../journal/JournalTile';
import { MessageCard } from '../messages/MessageCard';
import { PoisTile } from '../pois/PoisTile';
import { CrewSection } from './CrewSection';
import { DepartureSection } from './DepartureSection';
import { ParticipantSection } from './ParticipantSection';
import { TripCover } from './TripCover';

export function TripDetailScreen({ route }: ScreenProps<'TripDetail'>) {
  const now = useNow();
  const contentStyle = useContentStyle(0);
  const refreshControl = useRefreshControl(tripsResource);
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));
  const openedMessage = useAppSelector(state => selectMessage(state, route.params.messageId));

  if (!trip) {
    return <MissingContentScreen />;
  }
  const isCurrent = isCurrentTrip(trip, now);
  return (
    <CoverScreen
      key={route.params.messageId}
      title={trip.title}
      tripId={trip.id}
      refreshControl={refreshControl}>
      <TripCover trip={trip} />
      <View style={contentStyle}>
        <View style={styles.cards}>
          {openedMessage && <MessageCard message={openedMessage} />}
          {trip.status !== 'cancelled' && (
            <Card>
              {isCurrent && (
                <>
                  <NextMeetingRow trip={trip} />
                  <Divider />
                </>
              )}
              <ItineraryRow trip={trip} now={now} />
            </Card>
          )}
          <View style={styles.tiles}>
            <DocumentsTile trip={trip} />
            <ChecklistTile tripId={trip.id} />
            <JournalTile trip={trip} />
            <PoisTile tripId={trip.id} />
          </View>
        </View>
        <DepartureSection trip={trip} />
        <ParticipantSection participants={trip.participants} />
        {isCurrent && <CrewSection vehicle={trip.vehicle} guide={trip.guide} />}
      </View>
    </CoverScreen>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md, marginTop: spacing.md },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
