import type { AppThunk } from '../context';
import { recordEdited } from './actions';
import type { Collection, SyncRecord } from './types';

function editRecord(
  collectionName: string,
  record: SyncRecord,
  isDeleted: boolean,
): AppThunk<void> {
  return (dispatch, getState) => {
    const now = Date.now() + getState().network.clockOffsetMs;
    dispatch(recordEdited({ collectionName, record, isDeleted, now }));
  };
}

/** Changes the store at once, and queues the record for the server. */
export function saveRecord<Value extends SyncRecord>(
  collection: Collection<Value>,
  record: NoInfer<Value>,
): AppThunk<void> {
  return editRecord(collection.name, record, false);
}

export function removeRecord<Value extends SyncRecord>(
  collection: Collection<Value>,
  record: NoInfer<Value>,
): AppThunk<void> {
  return editRecord(collection.name, record, true);
}
