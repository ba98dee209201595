import type { Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import { actionChannel, call, fork, put, type SagaGenerator, take } from 'typed-redux-saga';

import { appForegrounded } from '../lifecycle/actions';
import { connectionRestored } from '../network/slice';
import { tripAccessChanged } from '../trips/actions';
import { refreshFinished, refreshRequested, type RefreshStatus } from './slice';

/** Server data of which the store holds a copy. */
export interface Resource {
  name: string;
  /** Fetches the data and puts it into the store. Throws on failure. */
  fetchLatest(): SagaGenerator<void>;
}

function* refreshResource({ fetchLatest }: Resource): SagaGenerator<RefreshStatus> {
  try {
    yield* call(fetchLatest);
    return 'succeeded';
  } catch {
    return 'failed';
  }
}

/** Runs one refresh at a time. Any number of requests during a refresh cause one more. */
function* handleRefreshRequests(resource: Resource): SagaGenerator<void> {
  const isRequest = (action: Action) =>
    refreshRequested.match(action) && action.payload.includes(resource.name);
  const buffer = buffers.sliding<Action>(1);
  const requests = yield* actionChannel(isRequest, buffer);
  try {
    while (true) {
      yield* take(requests);
      const status = yield* call(refreshResource, resource);
      yield* put(
        refreshFinished({ name: resource.name, status, hasQueuedRequest: !buffer.isEmpty() }),
      );
    }
  } finally {
    requests.close();
  }
}

/** Refreshes `resources` now, on request, on reconnection, on foreground and after linking. */
export function* watchResources(resources: readonly Resource[]): SagaGenerator<void> {
  for (const resource of resources) {
    yield* fork(handleRefreshRequests, resource);
  }
  while (true) {
    yield* put(refreshRequested(resources.map(resource => resource.name)));
    yield* take([connectionRestored.type, appForegrounded.type, tripAccessChanged.type]);
  }
}
