import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { useAppSelector } from '../../hooks/useStore';
import { selectTripToVerify } from '../../store/verificationPrompts/slice';

export function VerificationPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useAppSelector(selectTripToVerify);
  if (!trip) {
    return null;
  }
  return (
    <Card>
      <ListItem
        leading={<IconTile icon="shield-account-outline" />}
        title={t('linking.verifyQuestion')}
        subtitle={trip.title}
        onPress={() => navigation.navigate('VerifyBooker', { tripId: trip.id })}
      />
    </Card>
  );
}
