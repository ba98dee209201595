import { checklistCollection } from '../checklist/collection';
import { journalCollection } from '../journal/collection';
import { receiptCollection } from '../messages/receipts';
import { enquiryCollection } from '../offers/enquiries';
import { photoUploadCollection } from '../photos/collection';
import { poiCollection } from '../pois/collection';
import { changeRequestCollection } from '../profile/changeRequests';
import { deviceCollection } from '../push/devices';
import type { Collection } from './types';

export const COLLECTIONS: Collection[] = [
  checklistCollection,
  journalCollection,
  photoUploadCollection,
  poiCollection,
  receiptCollection,
  deviceCollection,
  enquiryCollection,
  changeRequestCollection,
];
