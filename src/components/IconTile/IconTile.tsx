import { StyleSheet, View } from 'react-native';

import { type Tone, tones } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';

export interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: 'regular' | 'large';
}

export function IconTile({ icon, tone = 'tonal', size = 'regular' }: IconTileProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors[background] }]}>
      <Icon name={icon} color={foreground} size={size === 'large' ? sizes.iconLarge : sizes.icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: sizes.tile, height: sizes.tile, borderRadius: radii.thumbnail },
  large: { width: sizes.thumbnail, height: sizes.thumbnail, borderRadius: radii.card },
});
