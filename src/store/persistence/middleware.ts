import type { Middleware } from '@reduxjs/toolkit';

import { accountReducers, deviceReducers, type RootState } from '../reducers';
import { signedIn } from '../session/slice';
import { DEVICE_SCOPE, getAccountScope } from './keys';
import type { StorageWriter } from './StorageWriter';

type Change = [key: string, value: unknown];

function listChanges(
  scope: string,
  sliceNames: string[],
  previous: RootState,
  next: RootState,
): Change[] {
  return (sliceNames as (keyof RootState)[])
    .filter(name => previous[name] !== next[name])
    .flatMap(name => {
      const previousSlice: Record<string, unknown> = { ...previous[name] };
      const nextSlice: Record<string, unknown> = { ...next[name] };
      return Object.keys({ ...previousSlice, ...nextSlice })
        .filter(property => previousSlice[property] !== nextSlice[property])
        .map((property): Change => [`${scope}/${name}/${property}`, nextSlice[property]]);
    });
}

/** Stores the properties of stored slices that an action changed. */
export function createPersistenceMiddleware(writer: StorageWriter): Middleware<object, RootState> {
  return store => dispatchNext => action => {
    const previous = store.getState();
    const result = dispatchNext(action);
    const next = store.getState();
    // Before the stored state is read, a write could replace it with initial values.
    if (previous.persistence.restoreStatus !== 'restored') {
      return result;
    }

    const changes = listChanges(DEVICE_SCOPE, Object.keys(deviceReducers), previous, next);
    const { accountId } = next.session;
    if (accountId && !signedIn.match(action)) {
      changes.push(
        ...listChanges(getAccountScope(accountId), Object.keys(accountReducers), previous, next),
      );
    }
    if (changes.length > 0) {
      writer.queueChanges(changes);
    }
    return result;
  };
}
