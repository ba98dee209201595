import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Download = { status: 'downloading'; progress: number } | { status: 'failed' };

interface DocumentsState {
  /** The contents of the documents directory; null until it has been listed. */
  fileNames: string[] | null;
  /** By document id. */
  downloads: Record<string, Download>;
}

const initialState: DocumentsState = { fileNames: null, downloads: {} };

/** Downloads the document with this id, unless its current version is saved. */
export const documentRequested = createAction<string>('documents/documentRequested');

const slice = createSlice({
  name: 'documents',
  initialState,
  reducers: {
    filesListed(state, action: PayloadAction<string[]>) {
      state.fileNames = action.payload;
    },
    downloadProgressed(state, { payload }: PayloadAction<{ id: string; progress: number }>) {
      state.downloads[payload.id] = { status: 'downloading', progress: payload.progress };
    },
    downloadSucceeded(state, action: PayloadAction<string>) {
      delete state.downloads[action.payload];
    },
    downloadFailed(state, action: PayloadAction<string>) {
      state.downloads[action.payload] = { status: 'failed' };
    },
    /** The viewer could not render the saved file of the document with this id. */
    renderingFailed(state, action: PayloadAction<string>) {
      state.downloads[action.payload] ??= { status: 'failed' };
    },
  },
});

export const {
  downloadFailed,
  downloadProgressed,
  downloadSucceeded,
  filesListed,
  renderingFailed,
} = slice.actions;
export const documentsReducer = slice.reducer;
