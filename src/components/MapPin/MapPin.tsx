import { View } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { createThemedStyles, useTheme } from '../../theme/theme';
import { radii } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';

export interface MapPinProps {
  icon: IconName;
  background?: ColorName;
  foreground?: ColorName;
}

export function MapPin({ icon, background = 'primary', foreground = 'onPrimary' }: MapPinProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.pin, { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pin: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colors.onImage,
    borderRadius: radii.pill,
  },
}));
