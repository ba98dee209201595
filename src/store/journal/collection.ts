import {
  deleteJournalEntry,
  fetchJournal,
  type JournalEntry,
  putJournalEntry,
} from '../../api/journal';
import { createCollection } from '../sync/createCollection';

export const journalCollection = createCollection<JournalEntry>({
  name: 'journal',
  queueName: 'records',
  fetchRecords: fetchJournal,
  sendEntry({ record, isDeleted, updatedAt, baseUpdatedAt }, { client, installationId }) {
    const { id, tripId, dayIndex, text, photos, resolvedConflictIds } = record;
    const version = {
      tripId,
      dayIndex,
      updatedAt,
      baseUpdatedAt,
      installationId,
      resolvedConflictIds,
    };
    return isDeleted
      ? deleteJournalEntry(client, id, version)
      : putJournalEntry(client, id, { text, photos, ...version });
  },
  getContentText: entry => entry.text,
});
