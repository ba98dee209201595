import { createContext, useContext } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Separates a card from the background. */
  cardElevation: ViewStyle;
  /** Separates a floating control from the content below it. */
  floatingElevation: ViewStyle;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  cardElevation: { boxShadow: '0 2px 5px rgba(24, 33, 29, 0.06)' },
  floatingElevation: { boxShadow: '0 6px 22px rgba(24, 33, 29, 0.16)' },
};

const darkBorder = { borderWidth: 1, borderColor: darkColors.divider };

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  cardElevation: darkBorder,
  floatingElevation: { ...darkBorder, boxShadow: '0 6px 22px rgba(0, 0, 0, 0.5)' },
};

export const ThemeContext = createContext(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Returns a hook that gives the style sheet of the active theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
