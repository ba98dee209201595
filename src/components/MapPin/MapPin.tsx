import { View } from 'react-native';

import { type ColorName, type Tone, tones } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

export interface MapPinProps {
  icon: IconName;
  background?: ColorName;
  foreground?: ColorName;
  size?: 'regular' | 'small';
  label?: string;
  labelTone?: Tone;
  /** Keeps two labels readable when their pins are at the same spot. */
  isLabelAbove?: boolean;
}

export function MapPin({
  icon,
  background = 'primary',
  foreground = 'onPrimary',
  size = 'regular',
  label,
  labelTone = 'surface',
  isLabelAbove = false,
}: MapPinProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const pin = (
    <View style={[styles.pin, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={size === 'small' ? sizes.iconSmall : sizes.icon} />
    </View>
  );
  if (!label) {
    return pin;
  }
  const labelView = (
    <View style={[styles.label, { backgroundColor: colors[tones[labelTone].background] }]}>
      <Text
        variant="badge"
        color={tones[labelTone].foreground}
        align="center"
        maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </View>
  );
  return (
    // Android measures a marker by its first native view, so this one must not be flattened.
    <View collapsable={false} style={styles.labeledPin}>
      <View style={[styles.labelArea, styles.upperArea]}>{isLabelAbove && labelView}</View>
      {pin}
      <View style={styles.labelArea}>{!isLabelAbove && labelView}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.onImage,
    borderRadius: radii.pill,
  },
  regular: { width: 44, height: 44 },
  small: { width: 34, height: 34 },
  labeledPin: { alignItems: 'center' },
  // Equal areas above and below keep the pin at the centre.
  labelArea: { width: 180, height: 50, alignItems: 'center', paddingVertical: 2 },
  upperArea: { justifyContent: 'flex-end' },
  label: {
    paddingVertical: spacing.xs,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.thumbnail,
  },
}));
