import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { durations } from '../../theme/tokens';

const PRESSED_OPACITY = 0.65;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface TouchableProps extends Omit<PressableProps, 'children' | 'style'> {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and press feedback. */
export function Touchable({ style, ...props }: TouchableProps) {
  const opacity = useSharedValue(1);
  const feedbackStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  const animateOpacity = (value: number) =>
    opacity.set(withTiming(value, { duration: durations.press }));
  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateOpacity(PRESSED_OPACITY)}
      onPressOut={() => animateOpacity(1)}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
