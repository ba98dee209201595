import { StyleSheet, View } from 'react-native';

import { formatInitials } from '../../lib/formatting';
import { type Tone, tones } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { radii, sizes } from '../../theme/tokens';
import { Text } from '../Text';

export interface AvatarProps {
  name: string;
  tone?: Tone;
}

export function Avatar({ name, tone = 'tonal' }: AvatarProps) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View aria-hidden style={[styles.avatar, { backgroundColor: colors[background] }]}>
      <Text variant="rowTitle" color={foreground} maxFontSizeMultiplier={1}>
        {formatInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
