import { call, cancel, delay, fork, type SagaGenerator, select, take } from 'typed-redux-saga';

import { watchBookRequests } from './book/saga';
import { getStoreContext } from './context';
import { watchDocuments } from './documents/saga';
import { emergencyResource, watchEmergencyReports } from './emergency/saga';
import { helpResource } from './help/resource';
import { watchLifecycle } from './lifecycle/saga';
import { watchLiveConnection } from './live/saga';
import { messagesResource } from './messages/resource';
import { watchNetwork } from './network/saga';
import { offersResource } from './offers/resource';
import { operatorResource } from './operator/resource';
import { restoreState } from './persistence/saga';
import { watchPhotoFiles } from './photos/saga';
import { profileResource } from './profile/resource';
import { watchNotificationTaps, watchPushMessages } from './push/saga';
import { watchNotificationSchedule } from './push/scheduleSaga';
import { type Resource, watchResources } from './refresh/saga';
import { selectIsSignedIn } from './session/selectors';
import { sessionExpired, signedIn, signedOut } from './session/slice';
import { COLLECTIONS } from './sync/collections';
import { watchSyncQueues } from './sync/saga';
import { tripsResource } from './trips/resource';

const RESTART_DELAY_MS = 10_000;

const ACCOUNT_RESOURCES: Resource[] = [
  tripsResource,
  profileResource,
  emergencyResource,
  messagesResource,
  offersResource,
  helpResource,
];

/** These run from sign-in until sign-out or the session's expiry. */
const ACCOUNT_SAGAS = [
  watchDocuments,
  watchSyncQueues,
  watchPhotoFiles,
  watchLiveConnection,
  watchEmergencyReports,
  watchPushMessages,
  watchBookRequests,
];

/** Keeps an unexpected error in one feature from ending the sagas of all others. */
function* restartOnError(saga: () => SagaGenerator<void>): SagaGenerator<void> {
  while (true) {
    try {
      return yield* call(saga);
    } catch (error) {
      console.error(`Saga ${saga.name} failed and restarts in ${RESTART_DELAY_MS} ms.`, error);
      yield* delay(RESTART_DELAY_MS);
    }
  }
}

function* runAccountSagas(): SagaGenerator<void> {
  for (const saga of ACCOUNT_SAGAS) {
    yield* fork(restartOnError, saga);
  }
  yield* call(watchResources, [...ACCOUNT_RESOURCES, ...COLLECTIONS]);
}

export function* rootSaga(): SagaGenerator<void> {
  const { tokenStore } = yield* getStoreContext();
  yield* fork(watchLifecycle);
  yield* call(restoreState);
  yield* fork(watchNetwork);
  yield* fork(watchNotificationTaps);
  yield* fork(restartOnError, watchNotificationSchedule);
  yield* fork(watchResources, [operatorResource]);

  if (!(yield* select(selectIsSignedIn))) {
    // iOS keeps keychain items after an uninstall. If this fails, sign-in overwrites them.
    tokenStore.clearTokens().catch(() => undefined);
    yield* take(signedIn);
  }
  while (true) {
    const accountTask = yield* fork(runAccountSagas);
    yield* take([sessionExpired.type, signedOut.type]);
    yield* cancel(accountTask);
    yield* take(signedIn);
  }
}
