import { useTranslation } from 'react-i18next';

import { countDaysBetween, getLocalDate, MINUTE_MS } from '../lib/calendar';
import { formatNumber } from '../lib/formatting';
import type { Meeting } from '../lib/meetings';
import { useLanguage } from './useLanguage';

const MAX_COUNTDOWN_MINUTES = 12 * 60;

interface TravelTexts {
  formatDistance(meters: number): string;
  formatDuration(minutes: number): string;
  formatCountdown(meeting: Meeting, now: number): string;
}

export function useTravelTexts(): TravelTexts {
  const { t } = useTranslation();
  const language = useLanguage();

  function formatDistance(meters: number): string {
    const roundedMeters = Math.round(meters / 10) * 10;
    const kilometers = meters < 10_000 ? meters / 1000 : Math.round(meters / 1000);
    return roundedMeters < 1000 ? `${roundedMeters} m` : `${formatNumber(kilometers, language)} km`;
  }

  function formatDuration(totalMinutes: number): string {
    const parts = { hours: Math.floor(totalMinutes / 60), minutes: totalMinutes % 60 };
    if (parts.hours === 0) {
      return t('bus.minutes', parts);
    }
    return t(parts.minutes === 0 ? 'bus.hours' : 'bus.hoursAndMinutes', parts);
  }

  function formatCountdown({ time, timezone }: Meeting, now: number): string {
    const minutes = Math.ceil((Date.parse(time) - now) / MINUTE_MS);
    const dayCount = countDaysBetween(
      getLocalDate(now, timezone),
      getLocalDate(Date.parse(time), timezone),
    );
    if (minutes > MAX_COUNTDOWN_MINUTES && dayCount > 0) {
      return t('bus.inDays', { count: dayCount });
    }
    if (minutes === 0) {
      return t('bus.now');
    }
    return t(minutes > 0 ? 'bus.inDuration' : 'bus.durationAgo', {
      duration: formatDuration(Math.abs(minutes)),
    });
  }

  return { formatDistance, formatDuration, formatCountdown };
}
