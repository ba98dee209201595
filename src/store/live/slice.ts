import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LiveState {
  isConnected: boolean;
  /** Android's foreground service is running, so the socket stays open in the background. */
  isKeptAlive: boolean;
}

const initialState: LiveState = { isConnected: false, isKeptAlive: false };

const slice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    socketConnected(state) {
      state.isConnected = true;
    },
    socketDisconnected(state) {
      state.isConnected = false;
    },
    keepAliveChanged(state, action: PayloadAction<boolean>) {
      state.isKeptAlive = action.payload;
    },
  },
});

export const { keepAliveChanged, socketConnected, socketDisconnected } = slice.actions;
export const liveReducer = slice.reducer;
