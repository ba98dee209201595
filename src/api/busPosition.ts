import type { ApiClient } from './client';
import type { components } from './schema';

export type BusPosition = components['schemas']['BusPosition'];

/** Resolves to null while the operator shares no position. */
export async function fetchBusPosition(
  client: ApiClient,
  tripId: string,
): Promise<BusPosition | null> {
  const response = await client.sendRequest<BusPosition>({ url: `/trips/${tripId}/bus-position` });
  return response.status === 204 ? null : response.data;
}
