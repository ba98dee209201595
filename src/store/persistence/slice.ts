import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { stateRestored } from '../session/slice';

/** Slice name, then property name, to the stored value. */
export type StoredSlices = Record<string, Record<string, unknown>>;

export type WriteStatus = 'saved' | 'saving' | 'failed';

interface PersistenceState {
  restoreStatus: 'restoring' | 'restored' | 'failed';
  writeStatus: WriteStatus;
}

const initialState: PersistenceState = { restoreStatus: 'restoring', writeStatus: 'saved' };

const slice = createSlice({
  name: 'persistence',
  initialState,
  reducers: {
    restoreRequested(state) {
      state.restoreStatus = 'restoring';
    },
    restoreFailed(state) {
      state.restoreStatus = 'failed';
    },
    writeStatusChanged(state, action: PayloadAction<WriteStatus>) {
      state.writeStatus = action.payload;
    },
  },
  extraReducers: builder => {
    builder.addCase(stateRestored, state => {
      state.restoreStatus = 'restored';
    });
  },
});

export const { restoreFailed, restoreRequested, writeStatusChanged } = slice.actions;
export const persistenceReducer = slice.reducer;
