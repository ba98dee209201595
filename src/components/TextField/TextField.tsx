import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/theme';
import { maxFontScales, radii, sizes, spacing, typography } from '../../theme/tokens';
import { FieldError } from '../FieldError';
import { Text } from '../Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string;
  /** Shown inside the field, after the text. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
  style?: StyleProp<ViewStyle>;
}

export function TextField({ label, hint, error, accessory, style, ...inputProps }: TextFieldProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, style]}>
      <Text
        aria-hidden
        variant="metadata"
        color="textSecondary"
        maxFontSizeMultiplier={maxFontScales.control}>
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={maxFontScales.control}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {accessory}
      </View>
      <FieldError message={error} />
      {hint ? (
        <Text variant="secondary" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  multiline: { minHeight: 2 * sizes.button, textAlignVertical: 'top' },
}));
