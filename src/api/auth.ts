import type { ApiClient } from './client';
import type { components } from './schema';

export type Credentials = components['schemas']['LoginRequest'];
export type Session = components['schemas']['Session'];

const LOGOUT_TIMEOUT_MS = 3_000;

export async function postLogin(client: ApiClient, data: Credentials): Promise<Session> {
  return (await client.sendPublicRequest<Session>({ method: 'POST', url: '/auth/login', data }))
    .data;
}

export async function postRegistration(client: ApiClient, data: Credentials): Promise<Session> {
  return (await client.sendPublicRequest<Session>({ method: 'POST', url: '/auth/register', data }))
    .data;
}

export async function postPasswordReset(client: ApiClient, email: string): Promise<void> {
  await client.sendPublicRequest({ method: 'POST', url: '/auth/forgot', data: { email } });
}

export async function postLogout(client: ApiClient): Promise<void> {
  await client.sendRequest({ method: 'POST', url: '/auth/logout', timeout: LOGOUT_TIMEOUT_MS });
}
