import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';

/** An illustration of where a confirmation shows the two values to enter. */
export function ConfirmationExample() {
  const { t } = useTranslation();
  return (
    <Card aria-hidden isPadded>
      <View style={styles.row}>
        <IconTile icon="file-document-outline" />
        <Text variant="rowTitle" style={styles.label}>
          {t('linking.exampleTitle')}
        </Text>
      </View>
      <View style={styles.row}>
        <Text variant="metadata" color="textSecondary" style={styles.label}>
          {t('linking.bookingNumber')}
        </Text>
        <Badge label={t('linking.exampleNumber')} />
      </View>
      <View style={styles.row}>
        <Text variant="metadata" color="textSecondary" style={styles.label}>
          {t('linking.bookedBy')}
        </Text>
        <Badge label={t('linking.surname')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
});
