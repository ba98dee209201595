import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { createThemedStyles, useTheme } from '../../theme/theme';
import { maxFontScales, radii, sizes, spacing, typography } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

const MAX_QUERY_LENGTH = 100;

export interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="magnify" color="textSecondary" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={maxFontScales.control}
        style={styles.input}
      />
      {value ? (
        <IconButton
          variant="plain"
          icon="close"
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
}));
