import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useAppSelector } from '../../hooks/useStore';
import { selectTrips } from '../../store/trips/selectors';
import { CallOfficeButton } from '../more/CallOfficeButton';

/** My data of an account that is not bound to a customer record. */
export function UnboundProfile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const trip = useAppSelector(selectTrips).find(candidate => candidate.canVerifyBooker);
  if (trip) {
    return (
      <EmptyState
        icon="shield-account-outline"
        title={t('linking.verifyQuestion')}
        message={`${trip.title}. ${t('linking.verifyIntro')}`}>
        <Button
          label={t('linking.verifySubmit')}
          onPress={() => navigation.navigate('VerifyBooker', { tripId: trip.id })}
        />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="account-outline"
      title={t('profile.emptyTitle')}
      message={t('profile.emptyMessage')}>
      <Button
        icon="plus"
        label={t('trips.linkBooking')}
        onPress={() => navigation.navigate('LinkBooking')}
      />
      <CallOfficeButton />
    </EmptyState>
  );
}
