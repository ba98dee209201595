import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type BookState =
  | {
      status: 'syncing' | 'rendering' | 'downloading';
      /** Of the whole job, from 0 to 1. */
      progress: number;
    }
  | { status: 'ready'; path: string }
  | { status: 'failed' };

const initialState = { status: 'syncing', progress: 0 } as BookState;

const slice = createSlice({
  name: 'book',
  initialState,
  reducers: {
    bookRequested: (_state, _action: PayloadAction<{ tripId: string }>) => initialState,
    bookProgressed: (_state, action: PayloadAction<BookState>) => action.payload,
    bookClosed: () => initialState,
  },
});

export const { bookClosed, bookProgressed, bookRequested } = slice.actions;
export const bookReducer = slice.reducer;
