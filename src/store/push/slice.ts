import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { NotificationTarget } from '../../services/notifications';
import type { RootState } from '../reducers';

interface PushState {
  hasPermission: boolean;
  /** A tap that waits for the session and the navigation to be ready. */
  pendingTap: NotificationTarget | null;
}

const initialState: PushState = { hasPermission: true, pendingTap: null };

const slice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    permissionChecked(state, action: PayloadAction<boolean>) {
      state.hasPermission = action.payload;
    },
    notificationTapped(state, action: PayloadAction<NotificationTarget>) {
      state.pendingTap = action.payload;
    },
    tapHandled(state, _action: PayloadAction<NotificationTarget>) {
      state.pendingTap = null;
    },
  },
});

export const { notificationTapped, permissionChecked, tapHandled } = slice.actions;
export const pushReducer = slice.reducer;

export const selectIsPushActive = (state: RootState): boolean =>
  state.settings.pushEnabled && state.push.hasPermission;

/** Android reports the tap that launched the app again at later launches. */
export const selectPendingTap = ({
  push: { pendingTap },
  notificationHistory,
}: RootState): NotificationTarget | null =>
  pendingTap?.notificationId === notificationHistory.lastTappedId ? null : pendingTap;
