import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Credentials } from '../../api/auth';
import { FormField, type FormFieldProps } from '../../components/FormField';
import { IconButton } from '../../components/IconButton';

export function PasswordField(props: Omit<FormFieldProps<Credentials>, 'label' | 'name'>) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      name="password"
      label={t('auth.password')}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      accessory={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
