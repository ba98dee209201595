import {
  call,
  delay,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeLeading,
} from 'typed-redux-saga';

import { checkHealth } from '../../api/health';
import { getStoreContext } from '../context';
import { watchEvents } from '../effects';
import { connectionLost, connectionRestored, selectIsOnline } from './slice';

const PROBE_INTERVAL_MS = 5_000;

/** Ends an outage that a request noticed and the system did not. */
function* probeServer(): SagaGenerator<void> {
  const { client } = yield* getStoreContext();
  do {
    yield* delay(PROBE_INTERVAL_MS);
  } while (!(yield* call(checkHealth, client)));
  yield* put(connectionRestored());
}

function* handleReachabilityChange(isReachable: boolean): SagaGenerator<void> {
  if (isReachable !== (yield* select(selectIsOnline))) {
    yield* put(isReachable ? connectionRestored() : connectionLost());
  }
}

export function* watchNetwork(): SagaGenerator<void> {
  const { services } = yield* getStoreContext();
  yield* takeLeading(connectionLost, function* () {
    yield* race([take(connectionRestored), call(probeServer)]);
  });
  yield* watchEvents(services.network.subscribe, handleReachabilityChange);
}
