export type ThemePreference = 'system' | 'light' | 'dark';

export interface Appearance {
  /** Makes system surfaces, such as dialogs and the keyboard, follow the app's theme. */
  setThemePreference(preference: ThemePreference): void;
}
