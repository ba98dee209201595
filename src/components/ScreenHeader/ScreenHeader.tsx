import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsNarrow } from '../../hooks/useIsNarrow';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';
import { ScreenTitle } from '../ScreenTitle';
import { SosButton } from '../SosButton';
import { StatusBanner } from '../StatusBanner';
import { Text } from '../Text';

export interface ScreenHeaderProps {
  /** Omitted while the header floats over a picture. */
  title?: string;
  subtitle?: string;
  /** The first screen of a tab has none. */
  exit?: 'back' | 'close';
  /** The trip that the screen belongs to, for the SOS button. */
  tripId?: string;
  isSosHidden?: boolean;
  actions?: ReactNode;
}

const EXIT_ICONS = { back: 'arrow-left', close: 'close' } as const;

export function ScreenHeader({
  title,
  subtitle,
  exit,
  tripId,
  isSosHidden = false,
  actions,
}: ScreenHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const nestedTitleVariant = useIsNarrow() ? 'section' : 'compactTitle';
  return (
    <View pointerEvents="box-none" style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <StatusBanner />
      <View pointerEvents="box-none" style={styles.row}>
        {exit && (
          <IconButton
            icon={EXIT_ICONS[exit]}
            label={t(`common.${exit}`)}
            onPress={navigation.goBack}
          />
        )}
        <View pointerEvents="none" style={styles.titles}>
          {title ? (
            <ScreenTitle title={title} variant={exit ? nestedTitleVariant : 'title'} />
          ) : null}
          {subtitle ? (
            <Text
              variant="metadata"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScales.header}>
              {subtitle}
            </Text>
          ) : null}
        </View>
        {actions}
        {!isSosHidden && <SosButton tripId={tripId} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: sizes.button },
  titles: { flex: 1 },
});
