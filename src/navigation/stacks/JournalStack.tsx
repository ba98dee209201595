import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { JournalScreen } from '../../screens/journal/JournalScreen';
import type { JournalStackParams } from '../types';

const Stack = createNativeStackNavigator<JournalStackParams>();

export function JournalStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Journal" component={JournalScreen} />
    </Stack.Navigator>
  );
}
