import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, radii, sizes, spacing } from '../../theme/tokens';

interface CategoryPickerProps {
  categories: string[];
  /** Null stands for a new category. */
  value: string | null;
  onChange(value: string | null): void;
}

export function CategoryPicker({ categories, value, onChange }: CategoryPickerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('checklist.category')} style={styles.options}>
      {[...categories, null].map(category => (
        <Touchable
          key={category ?? ''}
          role="radio"
          aria-checked={category === value}
          onPress={() => onChange(category)}
          style={[styles.option, category === value && styles.selected]}>
          <Text
            variant="label"
            color={category === value ? 'primaryText' : 'text'}
            maxFontSizeMultiplier={maxFontScales.control}>
            {category ?? t('checklist.newCategory')}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  option: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
