import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';
import { getContext, type SagaGenerator } from 'typed-redux-saga';

import type { ApiClient } from '../api/client';
import type { Keychain } from '../services/keychain';
import type { PushChannel } from '../services/PushChannel';
import type { Services } from '../services/Services';
import type { StorageWriter } from './persistence/StorageWriter';
import type { RootState } from './reducers';

/** The dependencies of thunks and sagas. */
export interface StoreContext {
  services: Services;
  client: ApiClient;
  pushChannel: PushChannel;
  tokenStore: Keychain;
  storageWriter: StorageWriter;
}

/** Thunks handle a traveller's action whose result a screen awaits; sagas do all other work. */
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  StoreContext,
  UnknownAction
>;

export function getStoreContext(): SagaGenerator<StoreContext> {
  return getContext<StoreContext>('storeContext');
}
