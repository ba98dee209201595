import { call, put, type SagaGenerator, take } from 'typed-redux-saga';

import type { Storage } from '../../services/storage';
import { getStoreContext } from '../context';
import { appForegrounded } from '../lifecycle/actions';
import { stateRestored } from '../session/slice';
import { DEVICE_SCOPE, getAccountScope } from './keys';
import { readScope } from './scopes';
import { restoreFailed, restoreRequested, type StoredSlices } from './slice';

async function readStoredSlices(storage: Storage): Promise<StoredSlices> {
  const deviceSlices = await readScope(storage, DEVICE_SCOPE);
  const accountId = deviceSlices.session?.accountId;
  if (typeof accountId !== 'string') {
    return deviceSlices;
  }
  return { ...deviceSlices, ...(await readScope(storage, getAccountScope(accountId))) };
}

/** Returns once the stored state is in the store, which may take several attempts. */
export function* restoreState(): SagaGenerator<void> {
  const { services } = yield* getStoreContext();
  while (true) {
    try {
      const storedSlices = yield* call(readStoredSlices, services.storage);
      yield* put(stateRestored({ storedSlices }));
      return;
    } catch {
      yield* put(restoreFailed());
      yield* take([restoreRequested.type, appForegrounded.type]);
    }
  }
}
