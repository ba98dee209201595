import type { ApiClient } from './client';
import type { SendRequest } from './transport';

export interface Versioned<Data> {
  data: Data;
  etag: string | null;
}

/** Resolves to null if the server's version still has `etag`. */
export type FetchIfChanged<Data> = (
  client: ApiClient,
  etag: string | null,
) => Promise<Versioned<Data> | null>;

export async function getIfChanged<Data>(
  send: SendRequest,
  url: string,
  etag: string | null,
): Promise<Versioned<Data> | null> {
  const response = await send<Data>({ url, headers: etag ? { 'If-None-Match': etag } : {} });
  return response.status === 304
    ? null
    : { data: response.data, etag: response.headers.etag ?? null };
}
