import { createReducer } from '@reduxjs/toolkit';

import { DAY_MS } from '../../lib/calendar';
import {
  recordAccepted,
  recordDiscarded,
  recordEdited,
  recordRejected,
  recordRequeued,
  recordsFetched,
} from './actions';
import type { SyncEntries, SyncEntry, SyncRecord } from './types';

const EPOCH = new Date(0).toISOString();

function buildSyncedEntry(record: SyncRecord): SyncEntry {
  const { updatedAt = EPOCH } = record;
  return { record, status: 'synced', isDeleted: false, updatedAt, baseUpdatedAt: updatedAt };
}

/** Its timestamp lets a record that is created again win against its own deletion. */
function isRecentTombstone(entry: SyncEntry | undefined, now: number): boolean {
  return Boolean(entry?.isDeleted && now - Date.parse(entry.updatedAt) < DAY_MS);
}

const initialState: SyncEntries = {};

/** The rules that all collections share. */
export const entriesReducer = createReducer(initialState, builder => {
  builder.addCase(recordEdited, (entries, { payload: { record, isDeleted, now } }) => {
    const { updatedAt = EPOCH, baseUpdatedAt = null } = entries[record.id] ?? {};
    // An edit must be later than the version that it changes, even if the clock is behind.
    const editTime = Math.max(now, Date.parse(updatedAt) + 1);
    entries[record.id] = {
      record,
      status: 'pending',
      isDeleted,
      updatedAt: new Date(editTime).toISOString(),
      baseUpdatedAt,
    };
  });

  builder.addCase(recordAccepted, (entries, { payload: { id, sentUpdatedAt, storedRecord } }) => {
    const entry = entries[id];
    if (entry?.updatedAt === sentUpdatedAt) {
      // The tombstone keeps an older list from bringing the record back.
      entries[id] = storedRecord
        ? buildSyncedEntry(storedRecord)
        : { ...entry, status: 'synced', isDeleted: true };
    }
  });

  builder.addCase(recordRejected, (entries, { payload: { id, sentUpdatedAt, errorCode } }) => {
    const entry = entries[id];
    if (entry?.updatedAt === sentUpdatedAt) {
      entry.status = 'rejected';
      entry.errorCode = errorCode;
    }
  });

  builder.addCase(recordRequeued, (entries, { payload: { id } }) => {
    const entry = entries[id];
    if (entry?.status === 'rejected') {
      entry.status = 'pending';
    }
  });

  builder.addCase(recordDiscarded, (entries, { payload: { id } }) => {
    delete entries[id];
  });

  builder.addCase(recordsFetched, (entries, { payload: { records, protectedIds, now } }) => {
    const recordsById = new Map(records.map(record => [record.id, record]));
    const ids = new Set([...Object.keys(entries), ...recordsById.keys()]);
    protectedIds.forEach(id => ids.delete(id));
    for (const id of ids) {
      const record = recordsById.get(id);
      if (!record) {
        if (!isRecentTombstone(entries[id], now)) {
          delete entries[id];
        }
      } else if (JSON.stringify(entries[id]) !== JSON.stringify(buildSyncedEntry(record))) {
        // An unchanged entry keeps its identity, so it is neither stored nor rendered again.
        entries[id] = buildSyncedEntry(record);
      }
    }
  });
});
