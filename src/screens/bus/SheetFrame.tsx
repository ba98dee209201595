import { type BottomSheetBackgroundProps, useBottomSheet } from '@gorhom/bottom-sheet';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';

/** A tap moves the sheet too, for travellers who cannot drag it. */
export function SheetHandle() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { animatedIndex, snapToIndex } = useBottomSheet();
  return (
    <Touchable
      aria-label={t('bus.toggleSheet')}
      hitSlop={spacing.md}
      onPress={() => snapToIndex(animatedIndex.get() < 0.5 ? 1 : 0)}
      style={styles.handle}>
      <View style={styles.indicator} />
    </Touchable>
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View pointerEvents="none" style={[style, useStyles().background]} />;
}

const useStyles = createThemedStyles(({ colors, floatingElevation }) => ({
  handle: { alignItems: 'center', justifyContent: 'center', height: spacing.xl },
  indicator: { width: 44, height: 5, borderRadius: radii.pill, backgroundColor: colors.outline },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...floatingElevation,
  },
}));
