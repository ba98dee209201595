import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider as StoreProvider } from 'react-redux';

import { ThemeProvider } from './components/ThemeProvider';
import { ServicesContext } from './hooks/useServices';
import { createI18n } from './i18n/createI18n';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/Services';
import type { AppStore } from './store/createAppStore';

export interface AppProps {
  store: AppStore;
  services: Services;
}

export function App({ store, services }: AppProps) {
  const { lifecycle, locale } = services;
  const [i18n] = useState(() => createI18n(locale.getLanguage()));

  // Android keeps the process alive when the traveller changes the phone's language.
  useEffect(
    () => lifecycle.subscribe(() => i18n.changeLanguage(locale.getLanguage())),
    [i18n, lifecycle, locale],
  );

  return (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <I18nextProvider i18n={i18n}>
            <ThemeProvider>
              <RootNavigator />
            </ThemeProvider>
          </I18nextProvider>
        </StoreProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}
