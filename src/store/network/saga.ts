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
import { getBackoffDelay } from '../../lib/backoff';
import { getStoreContext } from '../context';
import { watchEvents } from '../effects';
import { connectionLost, connectionRestored, selectIsOnline } from './slice';

const PROBE_INTERVAL_MS = 5_000;
const STABLE_CONNECTION_MS = 60_000;

/** Ends an outage that a request noticed and the system did not. */
function* probeServer(recentOutageCount: number): SagaGenerator<void> {
  const { client } = yield* getStoreContext();
  do {
    // Each recovery refreshes everything, so a route that keeps failing needs a backoff.
    yield* delay(Math.max(PROBE_INTERVAL_MS, getBackoffDelay(recentOutageCount)));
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
  let recentOutageCount = 0;
  let restoredAt = 0;
  yield* takeLeading(connectionLost, function* () {
    recentOutageCount = Date.now() - restoredAt < STABLE_CONNECTION_MS ? recentOutageCount + 1 : 0;
    yield* race([take(connectionRestored), call(probeServer, recentOutageCount)]);
    restoredAt = Date.now();
  });
  yield* watchEvents(services.network.subscribe, handleReachabilityChange);
}
