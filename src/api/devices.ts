import type { ApiClient } from './client';

export async function postDevice(client: ApiClient, token: string): Promise<void> {
  await client.sendRequest({ method: 'POST', url: '/devices', data: { token } });
}

export async function deleteDevice(client: ApiClient, token: string): Promise<void> {
  await client.sendRequest({ method: 'DELETE', url: `/devices/${token}` });
}
