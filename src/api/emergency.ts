import type { ApiClient } from './client';
import type { components } from './schema';

export type EmergencyReport = components['schemas']['EmergencyReport'];
export type EmergencyReportRequest = components['schemas']['EmergencyReportRequest'];

export async function postEmergencyReport(
  client: ApiClient,
  data: EmergencyReportRequest,
): Promise<EmergencyReport> {
  return (await client.sendRequest<EmergencyReport>({ method: 'POST', url: '/emergency', data }))
    .data;
}

export async function fetchEmergencyReport(
  client: ApiClient,
  id: string,
): Promise<EmergencyReport> {
  return (await client.sendRequest<EmergencyReport>({ url: `/emergency/${id}` })).data;
}
