import { useTranslation } from 'react-i18next';

import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { Text } from '../../components/Text';
import { useExternalApps } from '../../hooks/useExternalApps';
import { useAppSelector } from '../../hooks/useStore';
import type { ScreenProps } from '../../navigation/types';
import { selectOperator } from '../../store/operator/resource';
import { selectTrip } from '../../store/trips/selectors';
import { CallButton } from './CallButton';
import { LocationReport } from './LocationReport';

const GENERAL_EMERGENCY_NUMBER = '112';

export function EmergencyScreen({ route }: ScreenProps<'Emergency'>) {
  const { t } = useTranslation();
  const { dialNumber } = useExternalApps();
  const trip = useAppSelector(state => selectTrip(state, route.params.tripId));
  const operator = useAppSelector(selectOperator);

  return (
    <Screen title={t('emergency.title')} subtitle={trip?.title} exit="close" isSosHidden>
      <ScrollContent>
        {trip && (
          <CallButton
            label={
              operator ? t('common.callName', { name: operator.name }) : t('emergency.callOperator')
            }
            phoneNumber={trip.emergencyPhone}
            onPress={() => dialNumber(trip.emergencyPhone)}
          />
        )}
        <Card>
          <ListItem
            leading={<IconTile icon="ambulance" tone="danger" />}
            title={t('emergency.callNumber', { number: GENERAL_EMERGENCY_NUMBER })}
            subtitle={t('emergency.generalServices')}
            icon="phone-outline"
            onPress={() => dialNumber(GENERAL_EMERGENCY_NUMBER)}
          />
        </Card>
        {trip && <LocationReport tripId={trip.id} />}
        <Text variant="secondary" color="textSecondary" align="center">
          {t('emergency.worksOffline')}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
