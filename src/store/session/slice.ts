import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { StoredSlices } from '../persistence/slice';

interface SessionState {
  /** While expired, the account's data stays in the store, so that SOS still has its number. */
  status: 'signedOut' | 'signedIn' | 'expired';
  accountId: string | null;
  email: string;
  /** Distinguishes this phone's writes from those of the account's other phones. */
  installationId: string;
  /** True from sign-in until it is known whether the traveller has a booking to link. */
  isLinkStepPending: boolean;
}

interface SignIn {
  accountId: string;
  email: string;
  installationId: string;
  storedSlices: StoredSlices;
}

const initialState: SessionState = {
  status: 'signedOut',
  accountId: null,
  email: '',
  installationId: '',
  isLinkStepPending: false,
};

export const stateRestored = createAction<{ storedSlices: StoredSlices }>('session/stateRestored');

const slice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn(state, { payload }: PayloadAction<SignIn>) {
      state.status = 'signedIn';
      state.accountId = payload.accountId;
      state.email = payload.email;
      state.installationId ||= payload.installationId;
      state.isLinkStepPending = true;
    },
    linkStepResolved(state) {
      state.isLinkStepPending = false;
    },
    sessionExpired(state) {
      if (state.status === 'signedIn') {
        state.status = 'expired';
      }
    },
    signedOut: () => initialState,
  },
});

export const { linkStepResolved, sessionExpired, signedIn, signedOut } = slice.actions;
export const sessionReducer = slice.reducer;
