import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import { deleteRecord, putRecord } from './records';
import type { components, operations } from './schema';

type StoredPoi = components['schemas']['Poi'];

export type Poi = Omit<StoredPoi, 'createdAt' | 'customerId' | 'updatedAt'>;

export const fetchPois: FetchIfChanged<StoredPoi[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/pois', etag);

export function putPoi(
  client: ApiClient,
  id: string,
  data: components['schemas']['PoiRequest'],
): Promise<StoredPoi | null> {
  return putRecord(client, `/pois/${id}`, data);
}

export function deletePoi(
  client: ApiClient,
  id: string,
  params: operations['pois_destroy']['parameters']['query'],
): Promise<StoredPoi | null> {
  return deleteRecord(client, `/pois/${id}`, params);
}
