import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OffersScreen } from '../../screens/offers/OffersScreen';
import type { OffersStackParams } from '../types';

const Stack = createNativeStackNavigator<OffersStackParams>();

export function OffersStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Offers" component={OffersScreen} />
    </Stack.Navigator>
  );
}
