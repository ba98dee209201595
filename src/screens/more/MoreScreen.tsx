import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useAppSelector } from '../../hooks/useStore';
import { selectOperator } from '../../store/operator/resource';
import { AppearanceSetting } from './AppearanceSetting';
import { SignOutRow } from './SignOutRow';

export function MoreScreen() {
  const { t } = useTranslation();
  const operator = useAppSelector(selectOperator);
  return (
    <Screen title={t('more.title')} subtitle={operator?.name}>
      <ScrollContent>
        <Card>
          <AppearanceSetting />
        </Card>
        <Card>
          <SignOutRow />
        </Card>
      </ScrollContent>
    </Screen>
  );
}
