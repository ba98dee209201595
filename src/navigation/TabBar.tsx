import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, type IconName } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { useIsNarrow } from '../hooks/useIsNarrow';
import { createThemedStyles } from '../theme/theme';
import { radii, sizes, spacing } from '../theme/tokens';
import type { TabParams } from './types';

const TAB_ICONS: Record<keyof TabParams, IconName> = {
  TripsTab: 'bag-suitcase-outline',
  JournalTab: 'notebook-outline',
  BusTab: 'bus',
  OffersTab: 'tag-outline',
  MoreTab: 'dots-horizontal',
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // A pill would cut into the corners of a label that fills its tab.
  const isNarrow = useIsNarrow();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function pressTab(route: (typeof state.routes)[number], isSelected: boolean): void {
    // The selected tab's stack returns to its first screen on this event.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!isSelected) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      pointerEvents="box-none"
      onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <View style={styles.backdrop} />
      <View role="tablist" style={[styles.bar, isNarrow && styles.narrowBar]}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const isSelected = index === state.index;
          const color = isSelected ? 'onPrimary' : 'textSecondary';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={t(`common.tabs.${name}`)}
              onPress={() => pressTab(route, isSelected)}
              style={[styles.tab, isNarrow && styles.narrowTab, isSelected && styles.selected]}>
              <Icon name={TAB_ICONS[name]} color={color} />
              <Text variant="tab" color={color} numberOfLines={1}>
                {t(`common.tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, floatingElevation }) => ({
  container: { position: 'absolute', left: 0, right: 0, bottom: 0, paddingHorizontal: spacing.md },
  // Hides the content that scrolls past below the bar.
  backdrop: {
    position: 'absolute',
    top: spacing.xxl,
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.background,
  },
  bar: {
    flexDirection: 'row',
    padding: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...floatingElevation,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.button,
    borderRadius: radii.pill,
  },
  narrowBar: { borderRadius: radii.card },
  narrowTab: { borderRadius: radii.field },
  selected: { backgroundColor: colors.primary },
}));
