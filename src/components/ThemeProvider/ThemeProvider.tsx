import { type ReactNode, useLayoutEffect } from 'react';
import { StatusBar, useColorScheme } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectThemePreference } from '../../store/settings/slice';
import { darkTheme, lightTheme, ThemeContext } from '../../theme/theme';

export interface ThemeProviderProps {
  children: ReactNode;
}

export function ThemeProvider({ children }: ThemeProviderProps) {
  const { appearance } = useServices();
  const preference = useAppSelector(selectThemePreference);
  const systemScheme = useColorScheme();
  const isDark = (preference === 'system' ? systemScheme : preference) === 'dark';

  useLayoutEffect(() => appearance.setThemePreference(preference), [appearance, preference]);

  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </ThemeContext>
  );
}
