import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { DataDeletionScreen } from '../../screens/deletion/DataDeletionScreen';
import { HelpArticleScreen } from '../../screens/help/HelpArticleScreen';
import { HelpScreen } from '../../screens/help/HelpScreen';
import { MessagesScreen } from '../../screens/messages/MessagesScreen';
import { MoreScreen } from '../../screens/more/MoreScreen';
import { ProfileScreen } from '../../screens/profile/ProfileScreen';
import type { MoreStackParams } from '../types';

const Stack = createNativeStackNavigator<MoreStackParams>();

export function MoreStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="More" component={MoreScreen} />
      <Stack.Screen name="Messages" component={MessagesScreen} />
      <Stack.Screen name="Profile" component={ProfileScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="HelpArticle" component={HelpArticleScreen} />
      <Stack.Screen name="DataDeletion" component={DataDeletionScreen} />
    </Stack.Navigator>
  );
}
