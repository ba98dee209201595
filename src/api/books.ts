import type { ApiClient } from './client';
import type { components } from './schema';

export type Book = components['schemas']['Book'];

export async function postBook(
  client: ApiClient,
  data: components['schemas']['BookRequest'],
): Promise<Book> {
  return (await client.sendRequest<Book>({ method: 'POST', url: '/books', data })).data;
}

export async function fetchBook(client: ApiClient, id: string): Promise<Book> {
  return (await client.sendRequest<Book>({ url: `/books/${id}` })).data;
}
