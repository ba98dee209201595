import { call, put, type SagaGenerator, select } from 'typed-redux-saga';

import { getStoreContext } from '../context';
import { waitUntil } from '../effects';
import { TIME_CRITICAL_RESOURCE_NAMES } from '../live/resourceNames';
import type { RootState } from '../reducers';
import { refreshRequested } from '../refresh/slice';
import { selectIsSignedIn } from '../session/selectors';
import { syncRequested } from '../sync/actions';

function isIdle({ queueStatus, refresh }: RootState): boolean {
  return (
    Object.values(queueStatus).every(status => status === 'idle') &&
    TIME_CRITICAL_RESOURCE_NAMES.every(name => refresh[name] !== 'loading')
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
  yield* waitUntil(state => isIdle(state) || !selectIsSignedIn(state));
  yield* call(storageWriter.flushChanges);
}
