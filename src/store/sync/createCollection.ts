import { createSelector, type Reducer } from '@reduxjs/toolkit';
import { call, put, type SagaGenerator, select } from 'typed-redux-saga';

import { getStoreContext } from '../context';
import type { ResourceState } from '../refresh/createResource';
import { recordsFetched } from './actions';
import { entriesReducer } from './entriesReducer';
import type { ListVersions } from './listVersions';
import type { CollectionOptions, MountableCollection, SyncEntries, SyncRecord } from './types';

/** The records that are unsent, or that changed while the list request was running. */
function listProtectedIds(entriesAtRequest: SyncEntries, entries: SyncEntries): string[] {
  return Object.keys(entries).filter(
    id => entries[id]?.status !== 'synced' || entries[id] !== entriesAtRequest[id],
  );
}

const selectLastRefreshTime = (state: { trips: ResourceState<unknown> }): number =>
  state.trips.checkedAt ?? 0;

/** Declares records that the traveller edits offline and that the sync queue sends. */
export function createCollection<Value extends SyncRecord>(
  options: CollectionOptions<Value>,
): MountableCollection<Value> {
  // Without a list on the server, a refresh only drops the entries that have been sent.
  const { name, fetchRecords = async () => ({ data: [], etag: null }) } = options;

  const reducer: Reducer<SyncEntries<Value>> = (entries = {}, action) => {
    const payload = action.payload as { collectionName?: string } | undefined;
    return payload?.collectionName === name
      ? (entriesReducer(entries, action) as SyncEntries<Value>)
      : entries;
  };

  const selectEntries = (state: object): SyncEntries<Value> => Reflect.get(state, name);

  const selectRecords = createSelector([selectEntries], entries =>
    Object.values(entries)
      .filter(entry => !entry.isDeleted)
      .map(entry => entry.record),
  );

  function* fetchLatest(): SagaGenerator<void> {
    const { client } = yield* getStoreContext();
    const entriesAtRequest = yield* select(selectEntries);
    const etag = yield* select(
      (state: { listVersions: ListVersions }) => state.listVersions[name] ?? null,
    );
    const list = yield* call(() => fetchRecords(client, etag));
    if (list) {
      const protectedIds = listProtectedIds(entriesAtRequest, yield* select(selectEntries));
      yield* put(
        recordsFetched({
          collectionName: name,
          records: list.data,
          protectedIds,
          etag: list.etag,
          // Without a list, a sent entry must outlast the offline copy that lacks its change.
          now: options.fetchRecords ? Date.now() : yield* select(selectLastRefreshTime),
        }),
      );
    }
  }

  return { ...options, reducer, selectEntries, selectRecords, fetchLatest };
}
