import { type CalendarDate, getDateTimeFormat, getDeviceDateTime, getLocalDate } from './calendar';
import type { Coordinates } from './coordinates';
import type { Language } from './language';

const LOCALES: Record<Language, string> = { en: 'en-GB', de: 'de-DE' };

const DATE_STYLES = {
  /** Wed */
  weekday: { weekday: 'short' },
  /** 12 May */
  dayMonth: { day: 'numeric', month: 'long' },
  /** 12 Jan */
  shortDayMonth: { day: 'numeric', month: 'short' },
  /** Wed 12 May */
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  /** 12 May 2027 */
  full: { day: 'numeric', month: 'long', year: 'numeric' },
} as const;

export function formatDate(
  date: CalendarDate,
  style: keyof typeof DATE_STYLES,
  language: Language,
): string {
  const options = { ...DATE_STYLES[style], timeZone: 'UTC' };
  return getDateTimeFormat(LOCALES[language], options).format(Date.parse(date));
}

/** "12 – 16 May", or "28 May – 2 June" across months. */
export function formatDateRange(
  start: CalendarDate,
  end: CalendarDate,
  language: Language,
): string {
  const endText = formatDate(end, 'dayMonth', language);
  if (start === end) {
    return endText;
  }
  const startText = formatDate(start, 'dayMonth', language);
  const isSameMonth = start.slice(0, 7) === end.slice(0, 7);
  return `${isSameMonth ? startText.split(/\s/)[0] : startText} – ${endText}`;
}

export function formatDateRangeWithYear(
  start: CalendarDate,
  end: CalendarDate,
  language: Language,
): string {
  return `${formatDateRange(start, end, language)} ${end.slice(0, 4)}`;
}

/** The 24-hour time that a clock in `timeZone` shows at the ISO 8601 `instant`. */
export function formatTime(instant: string, timeZone: string): string {
  const options = { timeZone, hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  return getDateTimeFormat('en-GB', options).format(Date.parse(instant));
}

export function formatDeviceTime(timestamp: number): string {
  return getDeviceDateTime(timestamp).slice(11);
}

/** "Wed 12 May, 06:30" in `timeZone`. */
export function formatDateTime(instant: string, timeZone: string, language: Language): string {
  const date = getLocalDate(Date.parse(instant), timeZone);
  return `${formatDate(date, 'weekdayDayMonth', language)}, ${formatTime(instant, timeZone)}`;
}

export function formatNumber(value: number, language: Language): string {
  return value.toLocaleString(LOCALES[language], { maximumFractionDigits: 1 });
}

export function formatFileSize(sizeBytes: number, language: Language): string {
  const kilobytes = Math.ceil(sizeBytes / 1000);
  return kilobytes < 1000 ? `${kilobytes} KB` : `${formatNumber(kilobytes / 1000, language)} MB`;
}

/** The first letters of the first and last word of `name`. */
export function formatInitials(name: string): string {
  const [firstWord = '', ...otherWords] = name.trim().split(/\s+/);
  return [firstWord, otherWords.at(-1) ?? ''].map(([letter = '']) => letter.toUpperCase()).join('');
}

/** Five decimals, about one metre. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
