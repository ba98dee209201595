import { call, put, type SagaGenerator, select } from 'typed-redux-saga';

import { getStoreContext } from '../context';
import { waitUntil } from '../effects';
import type { RootState } from '../reducers';
import { refreshRequested } from '../refresh/slice';
import { selectIsSignedIn } from '../session/selectors';
import { syncRequested } from '../sync/actions';
import { tripsResource } from '../trips/resource';

function isIdle({ queueStatus, refresh }: RootState): boolean {
  return (
    Object.values(queueStatus).every(status => status === 'idle') &&
    !Object.values(refresh).includes('loading')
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
  yield* put(refreshRequested([tripsResource.name]));
  yield* waitUntil(state => isIdle(state) || !selectIsSignedIn(state));
  yield* call(storageWriter.flushChanges);
}
