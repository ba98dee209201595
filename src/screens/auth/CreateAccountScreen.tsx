import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../api/auth';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { FormActions } from '../../components/FormActions';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import type { ScreenProps } from '../../navigation/types';
import { selectOperator } from '../../store/operator/resource';
import { createAccount } from '../../store/session/thunks';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

const MIN_PASSWORD_LENGTH = 8;

export function CreateAccountScreen({ route }: ScreenProps<'CreateAccount'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { openLink } = useExternalApps();
  const privacyPolicyUrl = useAppSelector(selectOperator)?.privacyPolicyUrl;
  const form = useForm<Credentials>({ defaultValues: { email: route.params.email, password: '' } });
  const submission = useSubmission(form, credentials => dispatch(createAccount(credentials)));
  const tooShortMessage = t('errors.password_too_short');

  return (
    <Screen title={t('auth.createAccount')} exit="back">
      <ScrollContent>
        <Card>
          <ListItem
            leading={<IconTile icon="numeric-1" tone="primary" />}
            title={t('auth.firstStepTitle')}
            subtitle={t('auth.firstStepDetail')}
          />
          <Divider />
          <ListItem
            leading={<IconTile icon="numeric-2" tone="neutral" />}
            title={t('auth.secondStepTitle')}
            subtitle={t('auth.secondStepDetail')}
          />
        </Card>
        <EmailField form={form} name="email" nextName="password" />
        <PasswordField
          form={form}
          rules={{
            required: tooShortMessage,
            minLength: { value: MIN_PASSWORD_LENGTH, message: tooShortMessage },
          }}
          hint={t('auth.passwordHint')}
          autoComplete="new-password"
          onSubmitEditing={submission.submitForm}
        />
        <FormActions submission={submission} submitLabel={t('auth.createAccount')}>
          {privacyPolicyUrl ? (
            <Button
              variant="text"
              size="small"
              label={t('common.privacyPolicy')}
              onPress={() => openLink(privacyPolicyUrl)}
            />
          ) : null}
        </FormActions>
      </ScrollContent>
    </Screen>
  );
}
