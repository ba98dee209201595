import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { tones } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: 'primary' | 'tonal' | 'danger' | 'text';
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[variant === 'text' ? 'tonal' : variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        variant === 'text' ? styles.text : { backgroundColor: colors[background] },
        style,
      ]}>
      {isLoading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isLoading && <Icon name={icon} color={foreground} size={22} />}
      <Text
        variant={size === 'small' ? 'label' : 'rowTitle'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  regular: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  small: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  text: { paddingHorizontal: spacing.xs },
  label: { flexShrink: 1 },
});
