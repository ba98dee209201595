import type { ApiClient } from './client';
import type { components } from './schema';

type DeletionRequest = components['schemas']['DeletionRequest'];

export async function postDeletionRequest(client: ApiClient): Promise<DeletionRequest> {
  return (await client.sendRequest<DeletionRequest>({ method: 'POST', url: '/deletion-requests' }))
    .data;
}
