import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ChecklistScreen } from '../../screens/checklist/ChecklistScreen';
import { DocumentsScreen } from '../../screens/documents/DocumentsScreen';
import { ItineraryScreen } from '../../screens/itinerary/ItineraryScreen';
import { TripJournalScreen } from '../../screens/journal/TripJournalScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { TripDetailScreen } from '../../screens/tripDetail/TripDetailScreen';
import { TripsScreen } from '../../screens/trips/TripsScreen';
import type { TripsStackParams } from '../types';

const Stack = createNativeStackNavigator<TripsStackParams>();

export function TripsStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Trips" component={TripsScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen name="Documents" component={DocumentsScreen} />
      <Stack.Screen name="Checklist" component={ChecklistScreen} />
      <Stack.Screen name="TripJournal" component={TripJournalScreen} />
      <Stack.Screen name="Messages" component={MessagesScreen} />
      <Stack.Screen name="Itinerary" component={ItineraryScreen} />
    </Stack.Navigator>
  );
}
