import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { MoreScreen } from '../../screens/more/MoreScreen';
import type { MoreStackParams } from '../types';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="More" component={MoreScreen} />
    </Stack.Navigator>
  );
}
