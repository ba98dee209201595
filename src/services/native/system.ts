import { Appearance as SystemAppearance, AppState, Linking as SystemLinking } from 'react-native';

import type { Appearance } from '../appearance';
import type { Lifecycle } from '../lifecycle';
import type { Linking } from '../linking';

export const nativeAppearance: Appearance = {
  setThemePreference: preference =>
    SystemAppearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};

export const nativeLifecycle: Lifecycle = {
  isForeground: () => AppState.currentState !== 'background',

  subscribe(listener) {
    // iOS reports "inactive" while a system dialog or the app switcher covers the app.
    const subscription = AppState.addEventListener('change', state => {
      if (state !== 'inactive') {
        listener(state === 'active');
      }
    });
    return () => subscription.remove();
  },
};

export const nativeLinking: Linking = {
  // canOpenURL is not consulted: it is false for any scheme that the manifest does not declare.
  openUrl: url => SystemLinking.openURL(url),
  openSettings: () => SystemLinking.openSettings(),
};
