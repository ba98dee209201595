import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import { appBackgrounded, appForegrounded } from '../lifecycle/actions';
import { connectionRestored } from '../network/slice';
import { syncRequested } from './actions';
import type { QueueName } from './types';

const initialState: Record<QueueName, 'requested' | 'running' | 'idle'> = {
  records: 'requested',
  photos: 'requested',
};

const isPassTrigger = isAnyOf(syncRequested, connectionRestored, appForegrounded, appBackgrounded);

const slice = createSlice({
  name: 'queueStatus',
  initialState,
  reducers: {
    passStarted(state, action: PayloadAction<QueueName>) {
      state[action.payload] = 'running';
    },
    passFinished(state, action: PayloadAction<QueueName>) {
      if (state[action.payload] === 'running') {
        state[action.payload] = 'idle';
      }
    },
  },
  extraReducers: builder => builder.addMatcher(isPassTrigger, () => initialState),
});

export const { passFinished, passStarted } = slice.actions;
export const queueStatusReducer = slice.reducer;
