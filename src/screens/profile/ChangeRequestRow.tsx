import { useTranslation } from 'react-i18next';

import type { ChangeRequest } from '../../api/changeRequests';
import { Badge } from '../../components/Badge';
import { ListItem } from '../../components/ListItem';
import { Text } from '../../components/Text';
import { useLanguage } from '../../hooks/useLanguage';
import { useAppSelector } from '../../hooks/useStore';
import { getDeviceDate } from '../../lib/calendar';
import { formatDate } from '../../lib/formatting';
import { FIELD_GROUPS, formatGroup, hasGroupField } from './fieldGroups';

const STATUS_TONES = {
  unsent: 'neutral',
  pending: 'warning',
  applied: 'tonal',
  rejected: 'danger',
} as const;

export function ChangeRequestRow({ request }: { request: ChangeRequest }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const status = useAppSelector(state =>
    state.changeRequests[request.id]?.status === 'synced' ? request.status : 'unsent',
  );
  const groups = FIELD_GROUPS.filter(group => hasGroupField(group, request.fields));
  return (
    <ListItem
      title={groups.map(group => t(`profile.fields.${group.name}`)).join(', ')}
      subtitle={groups.map(group => formatGroup(group, request.fields, language)).join('\n')}
      trailing={<Badge tone={STATUS_TONES[status]} label={t(`profile.statuses.${status}`)} />}>
      <Text variant="metadata" color="textSecondary">
        {formatDate(getDeviceDate(Date.parse(request.createdAt)), 'full', language)}
      </Text>
    </ListItem>
  );
}
