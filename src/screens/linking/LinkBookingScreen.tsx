import { StackActions, useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { BookingLink } from '../../api/trips';
import { FormActions } from '../../components/FormActions';
import { FormField } from '../../components/FormField';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { linkBooking } from '../../store/trips/thunks';
import { ConfirmationExample } from './ConfirmationExample';

export function LinkBookingScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isNarrow = useIsNarrow();
  const form = useForm<BookingLink>({ defaultValues: { bookingNumber: '', surname: '' } });
  const submission = useSubmission(form, async link => {
    const trip = await dispatch(linkBooking(link));
    if (navigation.isFocused()) {
      navigation.dispatch(
        trip.canVerifyBooker
          ? StackActions.replace('VerifyBooker', { tripId: trip.id })
          : StackActions.pop(),
      );
    }
  });

  function getHint(name: keyof BookingLink): string | undefined {
    return form.formState.errors[name]?.type === 'booking_not_found'
      ? t(`linking.notFoundHints.${name}`)
      : undefined;
  }

  return (
    <Screen title={t('linking.title')} exit="back">
      <ScrollContent>
        <Text color="textSecondary">{t('linking.intro')}</Text>
        {!isNarrow && <ConfirmationExample />}
        <FormField
          form={form}
          name="bookingNumber"
          nextName="surname"
          label={t('linking.bookingNumber')}
          hint={getHint('bookingNumber')}
          rules={{ required: t('linking.missingBookingNumber') }}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormField
          form={form}
          name="surname"
          label={t('linking.surname')}
          hint={getHint('surname')}
          rules={{ required: t('linking.missingSurname') }}
          autoCapitalize="words"
          autoComplete="family-name"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={submission.submitForm}
        />
        <FormActions submission={submission} submitLabel={t('linking.submit')} />
      </ScrollContent>
    </Screen>
  );
}
