import { getAccountScope } from '../persistence/keys';
import type { RootState } from '../reducers';

export const selectSession = (state: RootState): RootState['session'] => state.session;

export const selectIsSignedIn = (state: RootState): boolean => state.session.status === 'signedIn';

/** The directory of the account's files, which sign-out removes. */
export const selectAccountDirectory = (state: RootState): string =>
  getAccountScope(state.session.accountId ?? '');
