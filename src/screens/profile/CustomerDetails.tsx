import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ChangeRequest } from '../../api/changeRequests';
import type { Customer } from '../../api/profile';
import { Badge } from '../../components/Badge';
import { CardRow } from '../../components/CardRow';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { spacing } from '../../theme/tokens';
import { FIELD_GROUPS, formatGroup, hasGroupField } from './fieldGroups';

export function CustomerDetails({
  customer,
  requests,
}: {
  customer: Customer;
  requests: ChangeRequest[];
}) {
  const { t } = useTranslation();
  const language = useLanguage();
  const pendingRequests = requests.filter(request => request.status === 'pending');
  return (
    <View>
      {FIELD_GROUPS.map((group, index) => (
        <CardRow key={group.name} index={index} rowCount={FIELD_GROUPS.length}>
          <View accessible style={styles.row}>
            <View style={styles.texts}>
              <Text variant="metadata" color="textSecondary">
                {t(`profile.fields.${group.name}`)}
              </Text>
              <Text>{formatGroup(group, customer, language)}</Text>
            </View>
            {pendingRequests.some(request => hasGroupField(group, request.fields)) && (
              <Badge tone="warning" label={t('profile.changePending')} />
            )}
          </View>
        </CardRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: { flexGrow: 1, flexShrink: 1 },
});
