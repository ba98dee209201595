import { createAction } from '@reduxjs/toolkit';

import type { SyncRecord } from './types';

export interface RecordReference {
  collectionName: string;
  id: string;
}

/** `sentUpdatedAt` identifies the version that the request carried. */
interface SendResult extends RecordReference {
  sentUpdatedAt: string;
}

export const recordEdited = createAction<{
  collectionName: string;
  record: SyncRecord;
  isDeleted: boolean;
  now: number;
}>('sync/recordEdited');

export const recordAccepted = createAction<SendResult & { storedRecord: SyncRecord | null }>(
  'sync/recordAccepted',
);

export const recordRejected = createAction<SendResult & { errorCode: string }>(
  'sync/recordRejected',
);

export const recordRequeued = createAction<RecordReference>('sync/recordRequeued');

/** Drops the phone's version. The next refresh brings back the server's, if it has one. */
export const recordDiscarded = createAction<RecordReference>('sync/recordDiscarded');

export const recordsFetched = createAction<{
  collectionName: string;
  records: SyncRecord[];
  /** Records whose local version may be newer than the response. */
  protectedIds: string[];
  etag: string | null;
  now: number;
}>('sync/recordsFetched');

/** Starts a pass over each queue without delay. */
export const syncRequested = createAction('sync/syncRequested');
