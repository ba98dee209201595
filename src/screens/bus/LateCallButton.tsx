import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useExternalApps } from '../../hooks/useExternalApps';
import { getDistanceMeters } from '../../lib/coordinates';
import { isRunningLate } from '../../lib/meetings';
import type { BusScene } from './useBusScene';

/** Offers a call to the guide once the traveller cannot reach the meeting point in time. */
export function LateCallButton({ scene: { trip, target, location, now } }: { scene: BusScene }) {
  const { t } = useTranslation();
  const { dialNumber } = useExternalApps();
  const { guide } = trip;
  if (!guide?.phone || !target) {
    return null;
  }
  const distanceMeters = location.position && getDistanceMeters(location.position, target);
  return isRunningLate(target, distanceMeters, now) ? (
    <Button
      variant="danger"
      icon="phone"
      label={t('bus.callGuide', { name: guide.name })}
      onPress={() => dialNumber(guide.phone)}
    />
  ) : null;
}
