import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { version } from '../../../app.json';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useStore';
import { selectUnreadCount } from '../../store/messages/selectors';
import { selectOperator } from '../../store/operator/resource';
import { selectProfile } from '../../store/profile/resource';
import { AppearanceSetting } from './AppearanceSetting';
import { NotificationSetting } from './NotificationSetting';
import { OperatorSection } from './OperatorSection';
import { SignOutRow } from './SignOutRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const operator = useAppSelector(selectOperator);
  const profile = useAppSelector(selectProfile);
  const unreadCount = useAppSelector(selectUnreadCount);
  const name = profile?.customer
    ? `${profile.customer.firstName} ${profile.customer.lastName}`
    : undefined;
  return (
    <Screen title={t('more.title')} subtitle={operator?.name}>
      <ScrollContent>
        <Card>
          <ListItem
            leading={name ? <Avatar name={name} /> : <IconTile icon="account-outline" />}
            title={t('profile.title')}
            subtitle={name}
            onPress={() => navigation.navigate('Profile')}
          />
          <Divider />
          <ListItem
            leading={<IconTile icon="message-text-outline" />}
            title={t('messages.title')}
            trailing={
              unreadCount > 0 && <Badge label={t('messages.unreadCount', { unreadCount })} />
            }
            onPress={() => navigation.navigate('Messages')}
          />
          <Divider />
          <ListItem
            leading={<IconTile icon="lifebuoy" />}
            title={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
        </Card>
        <Card>
          <AppearanceSetting />
          <Divider />
          <NotificationSetting />
        </Card>
        {operator && <OperatorSection operator={operator} />}
        <Card>
          <ListItem
            leading={<IconTile icon="trash-can-outline" tone="danger" />}
            title={t('deletion.request')}
            trailing={
              Boolean(profile?.deletionRequestedAt) && (
                <Badge tone="warning" label={t('profile.statuses.pending')} />
              )
            }
            onPress={() => navigation.navigate('DataDeletion')}
          />
          <Divider />
          <SignOutRow />
        </Card>
        <Text variant="metadata" color="textSecondary" align="center">
          {t('more.version', { version })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
