import type { ApiClient } from './client';

/** Each function resolves to the stored record, or to null if the stored state is "deleted". */
export async function putRecord<Stored>(
  client: ApiClient,
  url: string,
  data: object,
): Promise<Stored | null> {
  const response = await client.sendRequest<Stored>({ method: 'PUT', url, data });
  return response.status === 204 ? null : response.data;
}

export async function deleteRecord<Stored>(
  client: ApiClient,
  url: string,
  params: object,
): Promise<Stored | null> {
  // Repeats the name for each element of an array parameter.
  const paramsSerializer = { indexes: null };
  const response = await client.sendRequest<Stored>({
    method: 'DELETE',
    url,
    params,
    paramsSerializer,
  });
  return response.status === 204 ? null : response.data;
}
