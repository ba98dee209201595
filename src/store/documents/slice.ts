import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Download = { status: 'downloading'; progress: number } | { status: 'failed' };

interface DocumentsState {
  /** The contents of the documents directory; null until it has been listed. */
  fileNames: string[] | null;
  /** By document id. */
  downloads: Record<string, Download>;
  /** The viewer could not render these documents. Their files stay until they are replaced. */
  unreadableIds: string[];
}

const initialState: DocumentsState = { fileNames: null, downloads: {}, unreadableIds: [] };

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
      state.unreadableIds = state.unreadableIds.filter(id => id !== action.payload);
    },
    downloadFailed(state, action: PayloadAction<string>) {
      state.downloads[action.payload] = { status: 'failed' };
      // The saved file gets another attempt.
      state.unreadableIds = state.unreadableIds.filter(id => id !== action.payload);
    },
    /** The viewer could not render the saved file of the document with this id. */
    renderingFailed(state, action: PayloadAction<string>) {
      state.downloads[action.payload] ??= { status: 'failed' };
      state.unreadableIds.push(action.payload);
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
