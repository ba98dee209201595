import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '../hooks/useStore';
import type { NotificationTarget } from '../services/notifications';
import { markMessageRead } from '../store/messages/receipts';
import { selectPendingTap, tapHandled } from '../store/push/slice';
import { selectIsSignedIn } from '../store/session/selectors';
import type { RootStackParams } from './types';

type Navigation = NavigationContainerRef<RootStackParams>;

function openTarget(navigation: Navigation, { messageId, tripId }: NotificationTarget): void {
  if (tripId && messageId) {
    // `initial: false` keeps Trips below Trip detail if the tab has not been rendered yet.
    const params = {
      screen: 'TripDetail',
      params: { tripId, messageId },
      initial: false,
      pop: true,
    } as const;
    navigation.navigate('Tabs', { screen: 'TripsTab', params }, { pop: true });
  } else if (tripId) {
    navigation.navigate(
      'Tabs',
      { screen: 'BusTab', params: { screen: 'Bus', params: { tripId } } },
      { pop: true },
    );
  } else if (messageId) {
    navigation.navigate('Message', { messageId });
  }
}

/** Opens the target of a tapped notification once the navigation and the session are ready. */
export function useNotificationRouting(navigation: Navigation, isNavigationReady: boolean): void {
  const dispatch = useAppDispatch();
  const tap = useAppSelector(state =>
    isNavigationReady && selectIsSignedIn(state) ? selectPendingTap(state) : null,
  );

  useEffect(() => {
    if (tap) {
      dispatch(tapHandled(tap));
      openTarget(navigation, tap);
      if (tap.messageId) {
        dispatch(markMessageRead(tap.messageId));
      }
    }
  }, [dispatch, navigation, tap]);
}
