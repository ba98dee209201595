import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectThemePreference, themeChosen } from '../../store/settings/slice';
import { spacing } from '../../theme/tokens';

const PREFERENCES = ['system', 'light', 'dark'] as const;

export function AppearanceSetting() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preference = useAppSelector(selectThemePreference);
  return (
    <View style={styles.setting}>
      <Text variant="rowTitle">{t('more.appearance')}</Text>
      <SegmentedControl
        label={t('more.appearance')}
        options={PREFERENCES.map(value => ({ value, label: t(`more.themes.${value}`) }))}
        value={preference}
        onChange={value => dispatch(themeChosen(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  setting: { gap: spacing.md, padding: spacing.lg },
});
