import { postVerification, type Verification } from '../../api/profile';
import { type BookingLink, postBookingLink, type Trip } from '../../api/trips';
import type { AppThunk } from '../context';
import { tripAccessChanged } from './actions';
import { tripsResource } from './resource';
import { selectTrips } from './selectors';

export function linkBooking(link: BookingLink): AppThunk<Promise<Trip>> {
  return async (dispatch, getState, { client }) => {
    const linkedTrip = await postBookingLink(client, link);
    const otherTrips = selectTrips(getState()).filter(trip => trip.id !== linkedTrip.id);
    dispatch(tripsResource.replaced({ data: [...otherTrips, linkedTrip] }));
    dispatch(tripAccessChanged());
    return linkedTrip;
  };
}

export function verifyBooker(verification: Verification): AppThunk {
  return async (dispatch, _getState, { client }) => {
    await postVerification(client, verification);
    dispatch(tripAccessChanged());
  };
}
