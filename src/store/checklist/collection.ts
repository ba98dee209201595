import {
  type ChecklistItem,
  deleteChecklistItem,
  fetchChecklist,
  putChecklistItem,
} from '../../api/checklist';
import { createCollection } from '../sync/createCollection';

export const MAX_ITEM_COUNT = 200;
export const MAX_LABEL_LENGTH = 80;

export const checklistCollection = createCollection<ChecklistItem>({
  name: 'checklist',
  queueName: 'records',
  fetchRecords: fetchChecklist,
  sendEntry: ({ record, isDeleted, updatedAt }, { client }) =>
    isDeleted
      ? deleteChecklistItem(client, record.id, { tripId: record.tripId, updatedAt })
      : putChecklistItem(client, record.id, { ...record, updatedAt }),
  getContentText: item => item.label,
});
