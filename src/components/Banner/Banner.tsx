import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { type Tone, tones } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { maxFontScales, radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface BannerProps {
  /** A danger banner is announced by screen readers. */
  tone: Tone;
  icon: IconName;
  title: string;
  detail?: string;
  maxFontScale?: number;
}

export function Banner({
  tone,
  icon,
  title,
  detail,
  maxFontScale = maxFontScales.control,
}: BannerProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const textProps = { color: foreground, maxFontSizeMultiplier: maxFontScale };
  useAnnouncement(tone === 'danger' ? title : undefined);
  return (
    <View accessible role="alert" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={22} />
      <Text variant="secondary" {...textProps} style={styles.text}>
        <Text variant="label" {...textProps}>
          {title}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
});
