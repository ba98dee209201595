import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { DateField } from '../../components/DateField';
import { EmptyState } from '../../components/EmptyState';
import { FormActions } from '../../components/FormActions';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { parseCalendarDate } from '../../lib/calendar';
import type { ScreenProps } from '../../navigation/types';
import { selectTrip } from '../../store/trips/selectors';
import { verifyBooker } from '../../store/trips/thunks';
import { verificationDismissed } from '../../store/verificationPrompts/slice';

export function VerifyBookerScreen({ route }: ScreenProps<'VerifyBooker'>) {
  const { tripId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const trip = useAppSelector(state => selectTrip(state, tripId));
  const form = useForm({ defaultValues: { birthDate: '' } });
  const submission = useSubmission(form, async ({ birthDate }) => {
    await dispatch(verifyBooker({ tripId, birthDate: parseCalendarDate(birthDate) ?? birthDate }));
    closePrompt();
  });

  function closePrompt(): void {
    dispatch(verificationDismissed(tripId));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen title={t('linking.verifyTitle')} subtitle={trip?.title} exit="back" tripId={tripId}>
      <ScrollContent>
        <EmptyState
          icon="shield-account-outline"
          title={t('linking.verifyQuestion')}
          message={t('linking.verifyIntro')}
        />
        <DateField form={form} name="birthDate" label={t('linking.birthDate')} />
        <FormActions submission={submission} submitLabel={t('linking.verifySubmit')}>
          <Button variant="tonal" label={t('linking.notBooker')} onPress={closePrompt} />
        </FormActions>
      </ScrollContent>
    </Screen>
  );
}
