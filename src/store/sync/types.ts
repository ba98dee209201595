import type { Reducer } from '@reduxjs/toolkit';

import type { ApiClient } from '../../api/client';
import type { FetchIfChanged } from '../../api/conditional';
import type { Files } from '../../services/files';
import type { Resource } from '../refresh/saga';

export interface SyncRecord {
  id: string;
  /** Present on records from the server. */
  updatedAt?: string;
}

/** A record with its queue state. Both are one stored value, so they cannot be written apart. */
export interface SyncEntry<Value extends SyncRecord = SyncRecord> {
  record: Value;
  status: 'pending' | 'synced' | 'rejected';
  /** The server's reason, if the status is "rejected". */
  errorCode?: string;
  isDeleted: boolean;
  updatedAt: string;
  /** The `updatedAt` of the last server version that replaced `record`. */
  baseUpdatedAt: string | null;
}

/** By record id. */
export type SyncEntries<Value extends SyncRecord = SyncRecord> = Record<string, SyncEntry<Value>>;

/** Each queue is sent independently, so that text never waits for a photo. */
export type QueueName = 'records' | 'photos';

export interface SendContext {
  client: ApiClient;
  files: Files;
  accountDirectory: string;
  installationId: string;
}

export interface CollectionOptions<Value extends SyncRecord> {
  /** The reducer must be mounted under this name. */
  name: string;
  queueName: QueueName;
  /** The records are not the traveller's input: they are not counted, and a rejection drops them. */
  isInternal?: boolean;
  /** Omitted if the server has no list of these records. */
  fetchRecords?: FetchIfChanged<Value[]>;
  /** Must be idempotent. Resolves to the stored record, or to null if there is none to keep. */
  sendEntry(entry: SyncEntry<Value>, context: SendContext): Promise<Value | null>;
  /** The traveller's own text in `record`, shown if the server rejects it. */
  getContentText?(record: Value): string;
}

export interface Collection<Value extends SyncRecord = SyncRecord>
  extends CollectionOptions<Value>, Resource {
  selectEntries(state: object): SyncEntries<Value>;
  /** The records that are not deleted. */
  selectRecords(state: object): Value[];
}

export interface MountableCollection<Value extends SyncRecord> extends Collection<Value> {
  reducer: Reducer<SyncEntries<Value>>;
}
