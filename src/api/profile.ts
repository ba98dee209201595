import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type Profile = components['schemas']['Profile'];
export type Customer = components['schemas']['Customer'];
export type Verification = components['schemas']['VerificationRequest'];

export const fetchProfile: FetchIfChanged<Profile> = (client, etag) =>
  getIfChanged(client.sendRequest, '/profile', etag);

export async function postVerification(client: ApiClient, data: Verification): Promise<void> {
  await client.sendRequest({ method: 'POST', url: '/profile/verification', data });
}
