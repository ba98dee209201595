import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useServices } from '../../hooks/useServices';
import { MAX_POI_COUNT } from '../../store/pois/collection';
import { spacing } from '../../theme/tokens';

export function PoiListHeader({ tripId, poiCount }: { tripId: string; poiCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useServices();

  function startAdding(): void {
    if (poiCount < MAX_POI_COUNT) {
      navigation.navigate('PoiEditor', { tripId });
    } else {
      dialogs.showAlert({ title: t('errors.poi_limit_reached'), message: t('pois.limitAdvice') });
    }
  }

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <Text role="heading" variant="section">
          {t('pois.title')}
        </Text>
        <Button
          variant="tonal"
          size="small"
          icon="plus"
          label={t('pois.add')}
          onPress={startAdding}
        />
      </View>
      {poiCount === 0 && (
        <Text variant="secondary" color="textSecondary">
          {t('pois.emptyMessage')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingTop: spacing.sm, paddingHorizontal: spacing.lg },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
