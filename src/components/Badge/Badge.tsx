import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  /** Marks something that is happening now. */
  hasDot?: boolean;
}

export function Badge({ label, tone = 'tonal', icon, hasDot = false }: BadgeProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: colors.primary }]} />}
      {icon && <Icon name={icon} color={foreground} size={15} />}
      <Text variant="badge" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
  dot: { width: spacing.sm, height: spacing.sm, marginRight: 2, borderRadius: radii.pill },
  label: { flexShrink: 1 },
});
