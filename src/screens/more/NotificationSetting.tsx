import { useTranslation } from 'react-i18next';
import { Switch } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectIsPushActive } from '../../store/push/slice';
import { turnPushOff, turnPushOn } from '../../store/push/thunks';
import { useTheme } from '../../theme/theme';
import { spacing } from '../../theme/tokens';

export function NotificationSetting() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { dialogs, linking } = useServices();
  const dispatch = useAppDispatch();
  const isActive = useAppSelector(selectIsPushActive);
  const isBlocked = useAppSelector(state => state.settings.pushEnabled && !isActive);

  async function enableNotifications(): Promise<void> {
    if (await dispatch(turnPushOn())) {
      return;
    }
    const question = {
      title: t('notifications.blocked'),
      message: t('notifications.blockedAdvice'),
      confirmLabel: t('common.openSettings'),
      cancelLabel: t('common.cancel'),
    };
    if (await dialogs.requestConfirmation(question)) {
      await linking.openSettings();
    }
  }

  return (
    <ListItem
      leading={<IconTile icon="bell-outline" />}
      title={t('notifications.title')}
      subtitle={t(isBlocked ? 'notifications.blocked' : 'notifications.subtitle')}
      action={
        <Switch
          aria-label={t('notifications.title')}
          value={isActive}
          onValueChange={isOn => (isOn ? enableNotifications() : dispatch(turnPushOff()))}
          hitSlop={spacing.md}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.onImage}
          ios_backgroundColor={colors.outline}
        />
      }
    />
  );
}
