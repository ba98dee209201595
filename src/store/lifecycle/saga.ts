import { call, put, type SagaGenerator } from 'typed-redux-saga';

import { getStoreContext } from '../context';
import { watchEvents } from '../effects';
import { appBackgrounded, appForegrounded } from './actions';

export function* watchLifecycle(): SagaGenerator<void> {
  const { services, storageWriter } = yield* getStoreContext();
  yield* watchEvents(services.lifecycle.subscribe, function* (isForeground: boolean) {
    yield* put(isForeground ? appForegrounded() : appBackgrounded());
    // Repeats a failed write; the traveller may have freed storage in the meantime.
    yield* call(storageWriter.flushChanges);
  });
}
