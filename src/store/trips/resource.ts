import type { Action } from '@reduxjs/toolkit';

import { fetchTrips } from '../../api/trips';
import { createResource } from '../refresh/createResource';
import { refreshFinished } from '../refresh/slice';

export const tripsResource = createResource('trips', fetchTrips);

export function isSuccessfulTripsRefresh(action: Action): boolean {
  return (
    refreshFinished.match(action) &&
    action.payload.name === tripsResource.name &&
    action.payload.status === 'succeeded'
  );
}
