import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useAppSelector } from '../hooks/useStore';
import { CreateAccountScreen } from '../screens/auth/CreateAccountScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { DocumentViewerScreen } from '../screens/documents/DocumentViewerScreen';
import { EmergencyScreen } from '../screens/emergency/EmergencyScreen';
import { JournalBookScreen } from '../screens/journal/JournalBookScreen';
import { JournalEntryScreen } from '../screens/journal/JournalEntryScreen';
import { PhotoViewerScreen } from '../screens/journal/PhotoViewerScreen';
import { LaunchScreen } from '../screens/launch/LaunchScreen';
import { LinkBookingScreen } from '../screens/linking/LinkBookingScreen';
import { VerifyBookerScreen } from '../screens/linking/VerifyBookerScreen';
import { MessageScreen } from '../screens/messages/MessageScreen';
import { OfferDetailScreen } from '../screens/offers/OfferDetailScreen';
import { PoiEditorScreen } from '../screens/pois/PoiEditorScreen';
import { ProfileEditorScreen } from '../screens/profile/ProfileEditorScreen';
import { RejectedChangesScreen } from '../screens/sync/RejectedChangesScreen';
import { selectIsSignedIn } from '../store/session/selectors';
import { useTheme } from '../theme/theme';
import { buildNavigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';
import type { RootStackParams } from './types';
import { useNotificationRouting } from './useNotificationRouting';

const Stack = createNativeStackNavigator<RootStackParams>();

export function RootNavigator() {
  const theme = useTheme();
  const isRestored = useAppSelector(state => state.persistence.restoreStatus === 'restored');
  const isSignedIn = useAppSelector(selectIsSignedIn);
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const [isReady, setIsReady] = useState(false);
  useNotificationRouting(navigationRef, isReady);

  if (!isRestored) {
    return <LaunchScreen />;
  }
  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={buildNavigationTheme(theme)}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="LinkBooking" component={LinkBookingScreen} />
            <Stack.Screen name="VerifyBooker" component={VerifyBookerScreen} />
            <Stack.Screen name="DocumentViewer" component={DocumentViewerScreen} />
            <Stack.Screen name="JournalEntry" component={JournalEntryScreen} />
            <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
            <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
            <Stack.Screen name="PoiEditor" component={PoiEditorScreen} />
            <Stack.Screen name="OfferDetail" component={OfferDetailScreen} />
            <Stack.Screen name="Message" component={MessageScreen} />
            <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
            <Stack.Screen name="JournalBook" component={JournalBookScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
        {/* Without the key, Emergency would remain as the only route when the session expires. */}
        <Stack.Screen
          name="Emergency"
          component={EmergencyScreen}
          navigationKey={String(isSignedIn)}
          options={{ animation: 'fade_from_bottom' }}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
