import { call, delay, put, race, type SagaGenerator, select, take } from 'typed-redux-saga';

import { type LiveEvent, receiveLiveEvents } from '../../api/live';
import { getBackoffDelay } from '../../lib/backoff';
import { MINUTE_MS } from '../../lib/calendar';
import { busPositionReceived } from '../bus/slice';
import { getStoreContext } from '../context';
import { callWithEvents, waitUntil } from '../effects';
import { appForegrounded } from '../lifecycle/actions';
import { connectionRestored } from '../network/slice';
import type { RootState } from '../reducers';
import { refreshRequested } from '../refresh/slice';
import { syncRequested } from '../sync/actions';
import { TIME_CRITICAL_RESOURCE_NAMES } from './resourceNames';
import { socketConnected, socketDisconnected } from './slice';

// An open socket misses events while the server's Redis is down.
const POLL_INTERVAL_MS = 2 * MINUTE_MS;
const STABLE_CONNECTION_MS = 10_000;

function* handleEvent(event: LiveEvent): SagaGenerator<void> {
  if (event.type === 'ready') {
    yield* put(socketConnected());
    yield* put(refreshRequested(TIME_CRITICAL_RESOURCE_NAMES));
  } else if (event.type === 'resourceChanged') {
    yield* put(refreshRequested([event.resource]));
  } else if (event.type === 'busPosition') {
    yield* put(busPositionReceived(event.payload));
  }
}

function* keepSocketConnected(): SagaGenerator<void> {
  const { client, services } = yield* getStoreContext();
  let failureCount = 0;
  while (true) {
    const startedAt = Date.now();
    yield* callWithEvents(
      // A failure leads to a new attempt. The client itself reports an ended session.
      (signal, onEvent) =>
        receiveLiveEvents(client, { network: services.network, signal, onEvent }).catch(
          () => undefined,
        ),
      handleEvent,
    );
    const wasStable =
      (yield* select((state: RootState) => state.live.isConnected)) &&
      Date.now() - startedAt > STABLE_CONNECTION_MS;
    yield* put(socketDisconnected());
    failureCount = wasStable ? 0 : failureCount + 1;
    // The first attempt uses no timer, because Android may pause timers in the background.
    if (failureCount > 0) {
      yield* race([
        delay(getBackoffDelay(failureCount)),
        take([connectionRestored.type, appForegrounded.type, syncRequested.type]),
      ]);
    }
  }
}

function* pollResources(): SagaGenerator<void> {
  while (true) {
    yield* delay(POLL_INTERVAL_MS);
    yield* put(refreshRequested(TIME_CRITICAL_RESOURCE_NAMES));
  }
}

export function* watchLiveConnection(): SagaGenerator<void> {
  const { lifecycle } = (yield* getStoreContext()).services;
  const shouldConnect = (state: RootState) => lifecycle.isForeground() || state.live.isKeptAlive;
  while (true) {
    yield* waitUntil(shouldConnect);
    yield* race([
      call(keepSocketConnected),
      call(pollResources),
      call(() => waitUntil(state => !shouldConnect(state))),
    ]);
    yield* put(socketDisconnected());
  }
}
