import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../theme/theme';
import { durations, radii, spacing } from '../../theme/tokens';

export interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps) {
  const styles = useStyles();
  const percentage = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percentage}%`, { duration: durations.indicator }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}>
      <Animated.View style={[styles.fill, widthStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    alignSelf: 'stretch',
    height: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
