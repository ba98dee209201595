import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type ChangeRequest = Omit<components['schemas']['ProfileChange'], 'customerId'>;
export type ProfileFields = Required<components['schemas']['ProfileFieldsRequest']>;

const PATH = '/profile/change-requests';

export const fetchChangeRequests: FetchIfChanged<ChangeRequest[]> = (client, etag) =>
  getIfChanged(client.sendRequest, PATH, etag);

export async function postChangeRequest(
  client: ApiClient,
  { id, fields }: ChangeRequest,
): Promise<ChangeRequest> {
  return (
    await client.sendRequest<ChangeRequest>({ method: 'POST', url: PATH, data: { id, fields } })
  ).data;
}
