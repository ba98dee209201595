import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useExternalApps } from '../../hooks/useExternalApps';
import { getDistanceMeters } from '../../lib/coordinates';
import { isRunningLate } from '../../lib/meetings';
import type { BusViewModel } from './useBusViewModel';

/** Offers a call to the guide once the traveller cannot reach the meeting point in time. */
export function LateCallButton({ viewModel }: { viewModel: BusViewModel }) {
  const { trip, target, alternativeTarget, location, now } = viewModel;
  const { t } = useTranslation();
  const { dialNumber } = useExternalApps();
  const { guide } = trip;
  if (!guide?.phone) {
    return null;
  }
  const isLate = [target, alternativeTarget].some(
    meeting =>
      meeting &&
      isRunningLate(
        meeting,
        location.position && getDistanceMeters(location.position, meeting),
        now,
      ),
  );
  return isLate ? (
    <Button
      variant="danger"
      icon="phone"
      label={t('bus.callGuide', { name: guide.name })}
      onPress={() => dialNumber(guide.phone)}
    />
  ) : null;
}
