import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import type { components } from './schema';

export type Offer = components['schemas']['Offer'];
export type Enquiry = components['schemas']['EnquiryRequest'] & { offerId: string };

export const fetchOffers: FetchIfChanged<Offer[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/offers', etag);

export async function postEnquiry(client: ApiClient, { offerId, ...data }: Enquiry): Promise<void> {
  await client.sendRequest({ method: 'POST', url: `/offers/${offerId}/enquiries`, data });
}
