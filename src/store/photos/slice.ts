import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PhotoSize } from '../../api/media';
import { refreshRequested } from '../refresh/slice';

/** By file name. A file that has not been requested has no status. */
const initialState: Record<string, 'saved' | 'failed'> = {};

export const photoFileRequested = createAction<{ key: string; size: PhotoSize }>(
  'photoFiles/photoFileRequested',
);

const slice = createSlice({
  name: 'photoFiles',
  initialState,
  reducers: {
    photoFilesFound(state, action: PayloadAction<string[]>) {
      for (const fileName of action.payload) {
        state[fileName] = 'saved';
      }
    },
    photoDownloadFailed(state, action: PayloadAction<string>) {
      state[action.payload] = 'failed';
    },
  },
  extraReducers: builder => {
    // Clearing the failures makes the visible photos request their files again.
    builder.addCase(refreshRequested, state =>
      Object.fromEntries(Object.entries(state).filter(([, status]) => status === 'saved')),
    );
  },
});

export const { photoDownloadFailed, photoFilesFound } = slice.actions;
export const photoFilesReducer = slice.reducer;
