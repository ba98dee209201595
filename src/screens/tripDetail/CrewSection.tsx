import { useTranslation } from 'react-i18next';

import type { Trip } from '../../api/trips';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListItem } from '../../components/ListItem';
import { SectionHeader } from '../../components/SectionHeader';
import { useExternalApps } from '../../hooks/useExternalApps';

export function CrewSection({ vehicle, guide }: Pick<Trip, 'vehicle' | 'guide'>) {
  const { t } = useTranslation();
  const { dialNumber } = useExternalApps();
  if (!vehicle && !guide) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('trips.crew')} />
      <Card>
        {vehicle && (
          <ListItem
            leading={<IconTile icon="bus-side" />}
            title={vehicle.description}
            subtitle={t('trips.numberPlate', { numberPlate: vehicle.numberPlate })}
          />
        )}
        {vehicle && guide && <Divider />}
        {guide && (
          <ListItem
            leading={<IconTile icon="account-tie-voice-outline" />}
            title={guide.name}
            subtitle={t('trips.guide')}
            action={
              guide.phone && (
                <IconButton
                  variant="tonal"
                  icon="phone-outline"
                  label={t('common.callName', { name: guide.name })}
                  onPress={() => dialNumber(guide.phone)}
                />
              )
            }
          />
        )}
      </Card>
    </>
  );
}
