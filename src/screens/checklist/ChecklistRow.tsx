import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ChecklistItem } from '../../api/checklist';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectChecklistItem } from '../../store/checklist/selectors';
import { updateChecklistItem } from '../../store/checklist/thunks';
import { createThemedStyles } from '../../theme/theme';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';

interface ChecklistRowProps {
  id: string;
  onEdit(item: ChecklistItem): void;
}

/** Selects its own item, so that checking it renders no other row. */
export const ChecklistRow = memo(({ id, onEdit }: ChecklistRowProps) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const item = useAppSelector(state => selectChecklistItem(state, id));
  if (!item) {
    return null;
  }
  const { checked, label } = item;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={checked}
        aria-label={label}
        onPress={() => dispatch(updateChecklistItem(id, { checked: !checked }))}
        style={styles.toggle}>
        <View style={[styles.box, checked && styles.checkedBox]}>
          {checked && <Icon name="check-bold" color="onPrimary" size={20} />}
        </View>
        <Text
          color={checked ? 'textSecondary' : 'text'}
          maxFontSizeMultiplier={maxFontScales.control}
          style={styles.label}>
          {label}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon="dots-vertical"
        label={t('checklist.editNamedItem', { label })}
        onPress={() => onEdit(item)}
      />
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.button,
    paddingVertical: spacing.md,
    paddingLeft: spacing.lg,
  },
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
    borderRadius: 9,
  },
  checkedBox: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flex: 1 },
}));
