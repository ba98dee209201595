import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '../../theme/colors';
import { useTheme } from '../../theme/theme';
import { type TextVariant, typography } from '../../theme/tokens';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Text({ variant = 'body', color = 'text', align, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { maxScale, ...fontStyle } = typography[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[fontStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
