import { createSelector } from '@reduxjs/toolkit';

import type { Trip } from '../../api/trips';
import type { RootState } from '../reducers';

export const selectAreTripsLoaded = (state: RootState): boolean => state.trips.data !== null;

/** Sorted by departure. */
export const selectTrips = createSelector(
  [(state: RootState) => state.trips.data],
  (trips): Trip[] =>
    [...(trips ?? [])].sort(
      (first, second) => Date.parse(first.departureTime) - Date.parse(second.departureTime),
    ),
);

export const selectTrip = (state: RootState, tripId: string): Trip | undefined =>
  selectTrips(state).find(trip => trip.id === tripId);
