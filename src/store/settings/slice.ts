import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '../../services/appearance';
import type { RootState } from '../reducers';

interface SettingsState {
  theme: ThemePreference;
}

const initialState: SettingsState = { theme: 'system' };

const slice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    themeChosen(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
  },
});

export const { themeChosen } = slice.actions;
export const settingsReducer = slice.reducer;

export const selectThemePreference = (state: RootState): ThemePreference => state.settings.theme;
