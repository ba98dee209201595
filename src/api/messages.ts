import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type Message = components['schemas']['Message'];

export const fetchMessages: FetchIfChanged<Message[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/messages', etag);

export async function putReceipt(
  client: ApiClient,
  messageId: string,
  data: components['schemas']['ReceiptRequest'],
): Promise<void> {
  await client.sendRequest({ method: 'PUT', url: `/messages/${messageId}/receipt`, data });
}
