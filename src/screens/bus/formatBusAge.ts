import type { TFunction } from 'i18next';

import type { VisibleBus } from '../../lib/busStatus';

export function formatBusAge(
  t: TFunction,
  { status, ageMinutes }: VisibleBus,
  separator: string,
): string {
  const age = ageMinutes === 0 ? t('bus.updatedNow') : t('bus.updatedAgo', { minutes: ageMinutes });
  return status === 'outdated' ? age + separator + t('bus.outdated') : age;
}
