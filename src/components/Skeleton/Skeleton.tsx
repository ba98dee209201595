import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/theme';
import { durations, radii, sizes, spacing } from '../../theme/tokens';
import { Card } from '../Card';

export interface SkeletonProps {
  variant?: 'rows' | 'imageCards';
}

export function Skeleton({ variant = 'rows' }: SkeletonProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: durations.pulse }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.list, pulseStyle]}>
      {Array.from({ length: variant === 'rows' ? 4 : 2 }, (_, index) => (
        <Card key={index}>
          {variant === 'imageCards' && <View style={[styles.block, styles.image]} />}
          <View style={styles.row}>
            <View style={[styles.block, styles.tile]} />
            <View style={styles.lines}>
              <View style={[styles.block, styles.line]} />
              <View style={[styles.block, styles.line, styles.shortLine]} />
            </View>
          </View>
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  list: { gap: spacing.md },
  block: { backgroundColor: colors.surfaceVariant },
  image: { height: 170 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  tile: { width: sizes.tile, height: sizes.tile, borderRadius: radii.thumbnail },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '80%', height: 14, borderRadius: radii.pill },
  shortLine: { width: '45%' },
}));
