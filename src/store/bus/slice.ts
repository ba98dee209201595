import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { BusPosition } from '../../api/busPosition';

/** By trip id. */
const initialState: Record<string, BusPosition> = {};

const slice = createSlice({
  name: 'busPositions',
  initialState,
  reducers: {
    busPositionReceived(state, { payload: position }: PayloadAction<BusPosition>) {
      // A slow poll can answer after a newer position came through the socket.
      const knownPosition = state[position.tripId];
      if (
        !knownPosition ||
        Date.parse(position.recordedAt) >= Date.parse(knownPosition.recordedAt)
      ) {
        state[position.tripId] = position;
      }
    },
    busPositionWithdrawn(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

export const { busPositionReceived, busPositionWithdrawn } = slice.actions;
export const busPositionsReducer = slice.reducer;
