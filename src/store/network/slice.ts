import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../reducers';

// The Date header has a resolution of one second, and its transfer takes time.
const CLOCK_TOLERANCE_MS = 5_000;

interface NetworkState {
  isOnline: boolean;
  /** The server's clock minus the phone's clock. */
  clockOffsetMs: number;
}

const initialState: NetworkState = { isOnline: true, clockOffsetMs: 0 };

const slice = createSlice({
  name: 'network',
  initialState,
  reducers: {
    serverReached(state, { payload }: PayloadAction<{ clockOffsetMs: number }>) {
      state.isOnline = true;
      if (Math.abs(payload.clockOffsetMs - state.clockOffsetMs) > CLOCK_TOLERANCE_MS) {
        state.clockOffsetMs = payload.clockOffsetMs;
      }
    },
    connectionLost(state) {
      state.isOnline = false;
    },
    /** Follows each outage once. Sagas resume their work on it. */
    connectionRestored(state) {
      state.isOnline = true;
    },
  },
});

export const { connectionLost, connectionRestored, serverReached } = slice.actions;
export const networkReducer = slice.reducer;

export const selectIsOnline = (state: RootState): boolean => state.network.isOnline;
