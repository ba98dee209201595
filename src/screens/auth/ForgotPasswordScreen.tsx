import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FormActions } from '../../components/FormActions';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppDispatch } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';
import { requestPasswordReset } from '../../store/session/thunks';
import { EmailField } from './EmailField';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [recipient, setRecipient] = useState<string>();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submission = useSubmission(form, async ({ email }) => {
    await dispatch(requestPasswordReset(email));
    setRecipient(email.trim());
  });

  return (
    <Screen title={t('auth.resetTitle')} exit="back">
      <ScrollContent>
        {recipient ? (
          <EmptyState
            icon="email-check-outline"
            title={t('auth.resetSentTitle')}
            message={t('auth.resetSentMessage', { email: recipient })}>
            <Button label={t('auth.backToSignIn')} onPress={navigation.goBack} />
          </EmptyState>
        ) : (
          <>
            <EmptyState
              icon="lock-reset"
              title={t('auth.forgotPassword')}
              message={t('auth.resetIntro')}
            />
            <EmailField
              form={form}
              name="email"
              returnKeyType="send"
              onSubmitEditing={submission.submitForm}
            />
            <FormActions submission={submission} submitLabel={t('auth.sendLink')} />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
