import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../reducers';

export type RefreshStatus = 'loading' | 'succeeded' | 'failed';

interface RefreshResult {
  name: string;
  status: RefreshStatus;
  hasQueuedRequest: boolean;
}

/** By resource name. */
const initialState: Record<string, RefreshStatus> = {};

const slice = createSlice({
  name: 'refresh',
  initialState,
  reducers: {
    /** The payload lists resource names. */
    refreshRequested(state, action: PayloadAction<readonly string[]>) {
      for (const name of action.payload) {
        state[name] = 'loading';
      }
    },
    refreshFinished(state, { payload }: PayloadAction<RefreshResult>) {
      state[payload.name] = payload.hasQueuedRequest ? 'loading' : payload.status;
    },
  },
});

export const { refreshFinished, refreshRequested } = slice.actions;
export const refreshReducer = slice.reducer;

export const selectRefreshStatus = (state: RootState, name: string): RefreshStatus =>
  state.refresh[name] ?? 'loading';
