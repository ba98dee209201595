import { checklistCollection } from '../checklist/collection';
import { journalCollection } from '../journal/collection';
import { photoUploadCollection } from '../photos/collection';
import { poiCollection } from '../pois/collection';
import type { Collection } from './types';

export const COLLECTIONS: Collection[] = [
  checklistCollection,
  journalCollection,
  photoUploadCollection,
  poiCollection,
];
