import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormField, type FormFieldProps } from '../../components/FormField';

const EMAIL_PATTERN = /^\s*[^\s@]+@[^\s@]+\.[^\s@]+\s*$/;

export function EmailField<Values extends FieldValues>({
  isOptional = false,
  ...props
}: Omit<FormFieldProps<Values>, 'label'> & { isOptional?: boolean }) {
  const { t } = useTranslation();
  const message = t('auth.invalidEmail');
  return (
    <FormField
      label={t('auth.email')}
      rules={{ required: !isOptional && message, pattern: { value: EMAIL_PATTERN, message } }}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
