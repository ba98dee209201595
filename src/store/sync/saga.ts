import { all, call, delay, put, race, type SagaGenerator, select } from 'typed-redux-saga';

import { hasStatus, isPermanentRejection } from '../../api/ApiError';
import { getBackoffDelay } from '../../lib/backoff';
import { getStoreContext } from '../context';
import { waitUntil } from '../effects';
import type { RootState } from '../reducers';
import { selectAccountDirectory } from '../session/selectors';
import { recordAccepted, recordDiscarded, recordRejected } from './actions';
import { passFinished, passStarted } from './queueStatus';
import { selectQueuedOperations } from './selectors';
import type { Collection, QueueName } from './types';

/** Collects a burst of keystrokes into one request. */
export const SEND_DELAY_MS = 2_000;

/** Sends the record's current version. Throws if the request should be repeated later. */
function* sendRecord(collection: Collection, id: string): SagaGenerator<void> {
  const { client, services } = yield* getStoreContext();
  const state: RootState = yield* select();
  const entry = collection.selectEntries(state)[id];
  if (entry?.status !== 'pending') {
    return;
  }
  const context = {
    client,
    files: services.files,
    accountDirectory: selectAccountDirectory(state),
    installationId: state.session.installationId,
  };
  const sentVersion = { collectionName: collection.name, id, sentUpdatedAt: entry.updatedAt };
  try {
    const storedRecord = yield* call(() => collection.sendEntry(entry, context));
    yield* put(recordAccepted({ ...sentVersion, storedRecord }));
  } catch (error) {
    if (!isPermanentRejection(error)) {
      throw error;
    }
    yield* put(
      collection.isInternal
        ? recordDiscarded(sentVersion)
        : recordRejected({ ...sentVersion, errorCode: error.code }),
    );
  }
}

/** Returns whether every operation got a final answer. */
function* sendQueuedRecords(queueName: QueueName): SagaGenerator<boolean> {
  let isComplete = true;
  for (const { collection, entry } of yield* select(selectQueuedOperations, queueName)) {
    try {
      yield* sendRecord(collection, entry.record.id);
    } catch (error) {
      isComplete = false;
      // A 500 can be specific to one record. Any other failure would affect the next one too.
      if (!hasStatus(error, 500)) {
        break;
      }
    }
  }
  return isComplete;
}

function* waitForNextPass(queueName: QueueName, failedPassCount: number): SagaGenerator<void> {
  yield* race([
    call(waitUntil, (state: RootState) => state.queueStatus[queueName] === 'requested'),
    call(function* () {
      yield* waitUntil(state => selectQueuedOperations(state, queueName).length > 0);
      yield* delay(failedPassCount === 0 ? SEND_DELAY_MS : getBackoffDelay(failedPassCount));
    }),
  ]);
}

function* drainQueue(queueName: QueueName): SagaGenerator<void> {
  const { storageWriter } = yield* getStoreContext();
  let failedPassCount = 0;
  while (true) {
    yield* put(passStarted(queueName));
    yield* call(storageWriter.flushChanges);
    failedPassCount = (yield* sendQueuedRecords(queueName)) ? 0 : failedPassCount + 1;
    yield* put(passFinished(queueName));
    yield* waitForNextPass(queueName, failedPassCount);
  }
}

export function* watchSyncQueues(): SagaGenerator<void> {
  yield* all([call(() => drainQueue('records')), call(() => drainQueue('photos'))]);
}
