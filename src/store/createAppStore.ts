import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware, { type Task } from 'redux-saga';
import type { SagaGenerator } from 'typed-redux-saga';

import { createApiClient } from '../api/client';
import { createTokenStore } from '../api/tokenStore';
import type { Services } from '../services/Services';
import type { StoreContext } from './context';
import { connectionLost, serverReached } from './network/slice';
import { createPersistenceMiddleware } from './persistence/middleware';
import { writeStatusChanged } from './persistence/slice';
import { StorageWriter } from './persistence/StorageWriter';
import { rootReducer, type RootState } from './reducers';
import { rootSaga } from './rootSaga';
import { sessionExpired } from './session/slice';
import { eraseLocalAccount } from './session/thunks';

export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;

interface ReduxStore extends Store<RootState> {
  dispatch: AppDispatch;
}

export interface AppStore extends ReduxStore {
  rootTask: Task;
  /** Runs a saga outside the root saga, for background handlers. */
  runSaga(saga: () => SagaGenerator<void>): Promise<void>;
}

function createStoreContext(services: Services, getStore: () => ReduxStore): StoreContext {
  const tokenStore = createTokenStore(services.keychain);
  const client = createApiClient({
    network: services.network,
    locale: services.locale,
    tokenStore,
    onSessionExpired: code =>
      code === 'account_deleted'
        ? getStore().dispatch(eraseLocalAccount())
        : getStore().dispatch(sessionExpired()),
    onServerReached: serverTime =>
      getStore().dispatch(serverReached({ clockOffsetMs: serverTime - Date.now() })),
    onServerUnreachable: () => getStore().dispatch(connectionLost()),
  });
  const storageWriter = new StorageWriter(services.storage, status =>
    getStore().dispatch(writeStatusChanged(status)),
  );
  const pushChannel = services.createPushChannel({
    notifications: services.notifications,
    getInstallationId: () => getStore().getState().session.installationId,
    getInbox: () => getStore().getState().messages.data,
    getInboxCheckTime() {
      const { messages, network } = getStore().getState();
      return (messages.checkedAt ?? 0) + network.clockOffsetMs;
    },
    subscribeToInbox: listener => getStore().subscribe(listener),
  });
  return { services, client, pushChannel, tokenStore, storageWriter };
}

/** Creates the store that the UI and the background tasks share, and starts restoring it. */
export function createAppStore(services: Services): AppStore {
  const storeContext = createStoreContext(services, (): ReduxStore => store);
  const sagaMiddleware = createSagaMiddleware({ context: { storeContext } });
  const store = configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      // The two development checks traverse the whole state on each keystroke.
      getDefaultMiddleware({
        thunk: { extraArgument: storeContext },
        immutableCheck: false,
        serializableCheck: false,
      })
        // Persistence is innermost, so that a change is queued before a saga sees its action.
        .concat(sagaMiddleware, createPersistenceMiddleware(storeContext.storageWriter)),
  });
  return {
    ...store,
    rootTask: sagaMiddleware.run(rootSaga),
    runSaga: saga => sagaMiddleware.run(saga).toPromise(),
  };
}
