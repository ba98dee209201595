import { createSelector } from '@reduxjs/toolkit';

import type { RootState } from '../reducers';
import { COLLECTIONS } from './collections';
import type { Collection, QueueName, SyncEntries, SyncEntry } from './types';

export interface Operation {
  collection: Collection;
  entry: SyncEntry;
}

/** Deletions come first, so that they free room under a limit for the additions. */
function compareSendOrder({ entry: first }: Operation, { entry: second }: Operation): number {
  return (
    Number(second.isDeleted) - Number(first.isDeleted) ||
    Date.parse(first.updatedAt) - Date.parse(second.updatedAt)
  );
}

/** The pending and the rejected operations, in the order of sending. */
const selectUnsentOperations: (state: RootState) => Operation[] = createSelector(
  COLLECTIONS.map(collection => collection.selectEntries),
  (...entriesByCollection: SyncEntries[]) =>
    COLLECTIONS.flatMap((collection, index) =>
      Object.values(entriesByCollection[index] ?? {})
        .filter(entry => entry.status !== 'synced')
        .map(entry => ({ collection, entry })),
    ).sort(compareSendOrder),
);

export const selectRejectedOperations = createSelector([selectUnsentOperations], operations =>
  operations.filter(({ entry }) => entry.status === 'rejected'),
);

export const selectQueuedOperations = (state: RootState, queueName: QueueName): Operation[] =>
  selectUnsentOperations(state).filter(
    ({ collection, entry }) => entry.status === 'pending' && collection.queueName === queueName,
  );

export const selectUnsentCount = (state: RootState): number =>
  selectUnsentOperations(state).filter(({ collection }) => !collection.isInternal).length;

export const selectAreQueuesIdle = (state: RootState): boolean =>
  Object.values(state.queueStatus).every(status => status === 'idle');
