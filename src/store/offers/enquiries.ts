import { type Enquiry, type Offer, postEnquiry } from '../../api/offers';
import type { RootState } from '../reducers';
import { createCollection } from '../sync/createCollection';

export const enquiryCollection = createCollection<Enquiry>({
  name: 'enquiries',
  queueName: 'records',
  sendEntry: ({ record }, { client }) => postEnquiry(client, record).then(() => null),
  getContentText: enquiry => enquiry.note,
});

export function selectEnquiryStatus(state: RootState, offer: Offer): 'none' | 'waiting' | 'sent' {
  const statuses = Object.values(state.enquiries)
    .filter(entry => entry.record.offerId === offer.id)
    .map(entry => entry.status);
  if (offer.isRequested || statuses.includes('synced')) {
    return 'sent';
  }
  return statuses.includes('pending') ? 'waiting' : 'none';
}
