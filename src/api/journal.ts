import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import { deleteRecord, putRecord } from './records';
import type { components, operations } from './schema';

type StoredEntry = components['schemas']['JournalEntry'];

export type JournalPhoto = components['schemas']['JournalPhoto'];
export type ConflictCopy = components['schemas']['ConflictCopy'];

export interface JournalEntry extends Omit<StoredEntry, 'customerId' | 'date' | 'updatedAt'> {
  /** Copies that the traveller added or discarded since the last upload. */
  resolvedConflictIds?: string[];
}

export const fetchJournal: FetchIfChanged<StoredEntry[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/journal', etag);

export function putJournalEntry(
  client: ApiClient,
  id: string,
  data: components['schemas']['JournalEntryRequest'],
): Promise<StoredEntry | null> {
  return putRecord(client, `/journal/${id}`, data);
}

export function deleteJournalEntry(
  client: ApiClient,
  id: string,
  params: operations['journal_destroy']['parameters']['query'],
): Promise<StoredEntry | null> {
  return deleteRecord(client, `/journal/${id}`, params);
}
