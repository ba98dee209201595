import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../hooks/useStore';
import { turnPushOff, turnPushOn } from '../../store/push/thunks';

/** Gives the reason before the system's one-time permission prompt. */
export function NotificationPrompt() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Card isPadded>
      <Text>{t('notifications.reason')}</Text>
      <ButtonRow>
        <Button
          variant="tonal"
          size="small"
          label={t('notifications.notNow')}
          onPress={() => dispatch(turnPushOff())}
        />
        <Button
          size="small"
          icon="bell-outline"
          label={t('notifications.turnOn')}
          onPress={() => dispatch(turnPushOn())}
        />
      </ButtonRow>
    </Card>
  );
}
