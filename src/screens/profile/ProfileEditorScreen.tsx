import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ProfileFields } from '../../api/changeRequests';
import type { Customer } from '../../api/profile';
import { DateField } from '../../components/DateField';
import { FormActions } from '../../components/FormActions';
import { FormField } from '../../components/FormField';
import { MissingContentScreen } from '../../components/MissingContentScreen';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { useSubmission } from '../../hooks/useSubmission';
import { useTextRules } from '../../hooks/useTextRules';
import { parseCalendarDate } from '../../lib/calendar';
import { selectProfile } from '../../store/profile/resource';
import { requestProfileChange } from '../../store/profile/thunks';
import { EmailField } from '../auth/EmailField';
import { FIELD_GROUPS } from './fieldGroups';

const PHONE_PATTERN = /^\s*\+?[ ()/.-]*(\d[ ()/.-]*){5,}$/;

function getChangedFields(
  initialValues: ProfileFields,
  values: ProfileFields,
): Partial<ProfileFields> {
  const parsedValues = {
    ...values,
    birthDate: parseCalendarDate(values.birthDate) ?? initialValues.birthDate,
  };
  const entries = FIELD_GROUPS.flatMap(group => group.lines.flat()).map(
    name => [name, parsedValues[name].trim()] as const,
  );
  return Object.fromEntries(entries.filter(([name, value]) => value !== initialValues[name]));
}

function ProfileForm({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const buildRules = useTextRules();
  const [initialValues] = useState<ProfileFields>({
    ...customer,
    birthDate: customer.birthDate ?? '',
  });
  const form = useForm({ defaultValues: initialValues });
  const closeEditor = useDiscardGuard(form.formState.isDirty);
  const submission = useSubmission(form, values => {
    const changedFields = getChangedFields(initialValues, values);
    if (Object.keys(changedFields).length > 0) {
      dispatch(requestProfileChange(changedFields));
    }
    closeEditor();
  });
  const bindField = (name: keyof ProfileFields) => ({
    form,
    name,
    label: t(`profile.fields.${name}`),
  });

  return (
    <Screen title={t('profile.editTitle')} exit="close">
      <ScrollContent>
        <Text color="textSecondary">{t('profile.editIntro')}</Text>
        <FormField
          {...bindField('firstName')}
          nextName="lastName"
          rules={buildRules(100, t('errors.blank'))}
          autoComplete="given-name"
          autoCapitalize="words"
        />
        <FormField
          {...bindField('lastName')}
          nextName="birthDate"
          rules={buildRules(100, t('errors.blank'))}
          autoComplete="family-name"
          autoCapitalize="words"
        />
        <DateField {...bindField('birthDate')} isOptional={!customer.birthDate} />
        <FormField
          {...bindField('street')}
          nextName="postalCode"
          rules={buildRules(200)}
          autoComplete="street-address"
        />
        <FormField
          {...bindField('postalCode')}
          nextName="city"
          rules={buildRules(20)}
          autoComplete="postal-code"
          autoCapitalize="characters"
        />
        <FormField
          {...bindField('city')}
          nextName="country"
          rules={buildRules(100)}
          autoComplete="postal-address-locality"
          textContentType="addressCity"
        />
        <FormField
          {...bindField('country')}
          nextName="phone"
          rules={buildRules(60)}
          autoComplete="country"
        />
        <FormField
          {...bindField('phone')}
          nextName="email"
          rules={{
            ...buildRules(40),
            pattern: { value: PHONE_PATTERN, message: t('errors.invalid_phone') },
          }}
          inputMode="tel"
          autoComplete="tel"
        />
        <EmailField form={form} name="email" isOptional returnKeyType="done" />
        <FormActions submission={submission} submitLabel={t('profile.sendChanges')} />
      </ScrollContent>
    </Screen>
  );
}

export function ProfileEditorScreen() {
  const customer = useAppSelector(selectProfile)?.customer;
  return customer ? <ProfileForm customer={customer} /> : <MissingContentScreen />;
}
