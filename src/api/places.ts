import type { Coordinates } from '../lib/coordinates';
import type { ApiClient } from './client';
import type { components } from './schema';

export type Place = components['schemas']['Place'];

export async function searchPlaces(
  client: ApiClient,
  query: string,
  origin: Coordinates,
  signal: AbortSignal,
): Promise<Place[]> {
  // Two decimals, about 1 km, are enough for ranking and do not reveal the exact position.
  const params = { q: query, lat: origin.lat.toFixed(2), lon: origin.lon.toFixed(2) };
  return (await client.sendRequest<Place[]>({ url: '/places', params, signal })).data;
}
