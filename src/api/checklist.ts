import type { ApiClient } from './client';
import { type FetchIfChanged, getIfChanged } from './conditional';
import { deleteRecord, putRecord } from './records';
import type { components, operations } from './schema';

type StoredItem = components['schemas']['ChecklistItem'];

export type ChecklistItem = Omit<StoredItem, 'customerId' | 'fromTemplate' | 'updatedAt'>;

export const fetchChecklist: FetchIfChanged<StoredItem[]> = (client, etag) =>
  getIfChanged(client.sendRequest, '/checklist', etag);

export function putChecklistItem(
  client: ApiClient,
  id: string,
  data: components['schemas']['ChecklistItemRequest'],
): Promise<StoredItem | null> {
  return putRecord(client, `/checklist/${id}`, data);
}

export function deleteChecklistItem(
  client: ApiClient,
  id: string,
  params: operations['checklist_destroy']['parameters']['query'],
): Promise<StoredItem | null> {
  return deleteRecord(client, `/checklist/${id}`, params);
}
