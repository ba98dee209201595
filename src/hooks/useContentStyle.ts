import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme/tokens';

/** The height that the tab bar or, without one, the home indicator covers. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) ?? insets.bottom;
}

/** The content container style of a screen's scroll view or list. */
export function useContentStyle(gap: number = spacing.md): ViewStyle {
  return {
    gap,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.gutter,
    paddingBottom: useBottomInset() + spacing.lg,
  };
}
