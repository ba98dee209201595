import { createAction } from '@reduxjs/toolkit';

/** The account gained a booking or a customer record, so any resource may have new data. */
export const tripAccessChanged = createAction('trips/tripAccessChanged');
