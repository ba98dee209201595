import { call, put, type SagaGenerator, select } from 'typed-redux-saga';

import { getStoreContext } from '../context';
import { waitUntil } from '../effects';
import { TIME_CRITICAL_RESOURCE_NAMES } from '../live/resourceNames';
import type { RootState } from '../reducers';
import { refreshRequested } from '../refresh/slice';
import { selectIsSignedIn } from '../session/selectors';
import { syncRequested } from '../sync/actions';
import { selectAreQueuesIdle } from '../sync/selectors';

function isIdle(state: RootState): boolean {
  return (
    state.notificationTasks.runningCount === 0 &&
    selectAreQueuesIdle(state) &&
    TIME_CRITICAL_RESOURCE_NAMES.every(name => state.refresh[name] !== 'loading')
  );
}

/** One pass for background fetch. It uses no timers, which Android pauses in the background. */
export function* runBackgroundSync(): SagaGenerator<void> {
  const { storageWriter } = yield* getStoreContext();
  yield* waitUntil(state => state.persistence.restoreStatus !== 'restoring');
  if (!(yield* select(selectIsSignedIn))) {
    return;
  }
  yield* put(syncRequested());
  yield* put(refreshRequested(TIME_CRITICAL_RESOURCE_NAMES));
  const isFinished = (state: RootState) => isIdle(state) || !selectIsSignedIn(state);
  // Checked again after the write, because a finished refresh can start further work.
  do {
    yield* waitUntil(isFinished);
    yield* call(storageWriter.flushChanges);
  } while (!(yield* select(isFinished)));
}
