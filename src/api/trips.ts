import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type Trip = components['schemas']['Trip'];
export type Participant = components['schemas']['Participant'];
export type TripDocument = components['schemas']['Document'];
export type Hotel = components['schemas']['Hotel'];
export type MeetingPoint = components['schemas']['MeetingPoint'];
export type BookingLink = components['schemas']['BookingLinkRequest'];

export const fetchTrips: FetchIfChanged<Trip[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/trips', etag);

export async function postBookingLink(client: ApiClient, data: BookingLink): Promise<Trip> {
  return (await client.sendRequest<Trip>({ method: 'POST', url: '/auth/link', data })).data;
}
