import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { tapHandled } from './slice';

const MAX_ID_COUNT = 200;

interface NotificationHistory {
  receivedMessageIds: string[];
  lastTappedId: string | null;
}

const initialState: NotificationHistory = { receivedMessageIds: [], lastTappedId: null };

const slice = createSlice({
  name: 'notificationHistory',
  initialState,
  reducers: {
    messageReceived(state, action: PayloadAction<string>) {
      state.receivedMessageIds = [...state.receivedMessageIds, action.payload].slice(-MAX_ID_COUNT);
    },
  },
  extraReducers: builder => {
    builder.addCase(tapHandled, (state, { payload }) => {
      state.lastTappedId = payload.notificationId;
    });
  },
});

export const { messageReceived } = slice.actions;
export const notificationHistoryReducer = slice.reducer;
