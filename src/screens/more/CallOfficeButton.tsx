import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useAppSelector } from '../../hooks/useStore';
import { selectOperator } from '../../store/operator/resource';

export function CallOfficeButton() {
  const { t } = useTranslation();
  const { dialNumber } = useExternalApps();
  const phone = useAppSelector(selectOperator)?.phone;
  return phone ? (
    <Button
      variant="tonal"
      icon="phone-outline"
      label={t('more.callOffice')}
      onPress={() => dialNumber(phone)}
    />
  ) : null;
}
