import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Trip } from '../../api/trips';
import type { RootState } from '../reducers';
import { selectTrips } from '../trips/selectors';

const initialState: { dismissedTripIds: string[] } = { dismissedTripIds: [] };

const slice = createSlice({
  name: 'verificationPrompts',
  initialState,
  reducers: {
    /** The traveller answered that someone else booked the trip with this id. */
    verificationDismissed(state, action: PayloadAction<string>) {
      state.dismissedTripIds.push(action.payload);
    },
  },
});

export const { verificationDismissed } = slice.actions;
export const verificationPromptsReducer = slice.reducer;

export const selectTripToVerify = (state: RootState): Trip | undefined =>
  selectTrips(state).find(
    trip => trip.canVerifyBooker && !state.verificationPrompts.dismissedTripIds.includes(trip.id),
  );
