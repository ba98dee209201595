import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { BusScreen } from '../../screens/bus/BusScreen';
import type { BusStackParams } from '../types';

const Stack = createNativeStackNavigator<BusStackParams>();

export function BusStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Bus" component={BusScreen} />
    </Stack.Navigator>
  );
}
