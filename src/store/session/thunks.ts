import { v4 as createUuid } from 'uuid';

import {
  type Credentials,
  postLogin,
  postLogout,
  postPasswordReset,
  postRegistration,
  type Session,
} from '../../api/auth';
import type { AppThunk } from '../context';
import { getAccountScope } from '../persistence/keys';
import { readScope, removeScope } from '../persistence/scopes';
import { signedIn, signedOut } from './slice';

function startSession({ accountId, access, refresh }: Session, email: string): AppThunk {
  return async (dispatch, getState, { services, storageWriter, tokenStore }) => {
    await storageWriter.flushChanges();
    // After an expiry, the store still holds the account's data.
    const isLoaded = accountId === getState().session.accountId;
    const storedSlices = isLoaded
      ? {}
      : await readScope(services.storage, getAccountScope(accountId));
    await tokenStore.writeTokens({ access, refresh });
    dispatch(
      signedIn({
        accountId,
        email: email.trim().toLowerCase(),
        installationId: createUuid(),
        storedSlices,
      }),
    );
  };
}

export function signIn(credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { client }) =>
    dispatch(startSession(await postLogin(client, credentials), credentials.email));
}

export function createAccount(credentials: Credentials): AppThunk {
  return async (dispatch, _getState, { client }) =>
    dispatch(startSession(await postRegistration(client, credentials), credentials.email));
}

export function requestPasswordReset(email: string): AppThunk {
  return (_dispatch, _getState, { client }) => postPasswordReset(client, email);
}

/** Ends the session on the phone, and removes the account's tokens, data and files. */
export function eraseLocalAccount(): AppThunk {
  return async (dispatch, getState, { services, storageWriter, tokenStore }) => {
    const { accountId } = getState().session;
    if (!accountId) {
      return;
    }
    const scope = getAccountScope(accountId);
    dispatch(signedOut());
    await storageWriter.flushChanges();
    storageWriter.discardScope(scope);
    await Promise.all([
      tokenStore.clearTokens(),
      removeScope(services.storage, scope),
      services.files.removePath(scope),
    ]);
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { client }) => {
    // Sign-out also works offline; the session's tokens are erased either way.
    await postLogout(client).catch(() => undefined);
    await dispatch(eraseLocalAccount());
  };
}
