import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '../../services/appearance';
import type { RootState } from '../reducers';
import { sessionExpired, signedOut } from '../session/slice';

interface SettingsState {
  theme: ThemePreference;
  pushEnabled: boolean;
  hasAnsweredPushPrompt: boolean;
  /** The token that is registered for the current session. */
  pushToken: string | null;
}

const initialState: SettingsState = {
  theme: 'system',
  pushEnabled: false,
  hasAnsweredPushPrompt: false,
  pushToken: null,
};

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChosen(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    pushTurnedOn: (state, { payload }: PayloadAction<{ token: string | null }>) => ({
      ...state,
      pushEnabled: true,
      hasAnsweredPushPrompt: true,
      pushToken: payload.token,
    }),
    pushTurnedOff: state => ({
      ...state,
      pushEnabled: false,
      hasAnsweredPushPrompt: true,
      pushToken: null,
    }),
  },
  extraReducers: builder => {
    builder.addMatcher(isAnyOf(sessionExpired, signedOut), state => {
      state.pushToken = null;
    });
  },
});

export const { pushTurnedOff, pushTurnedOn, themeChosen } = slice.actions;
export const settingsReducer = slice.reducer;

export const selectThemePreference = (state: RootState): ThemePreference => state.settings.theme;
