/** A date without a time zone, as YYYY-MM-DD. Two such strings compare in calendar order. */
export type CalendarDate = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const formatCache = new Map<string, Intl.DateTimeFormat>();

/** Caches by arguments, because constructing a format is slow on Hermes. */
export function getDateTimeFormat(
  locale: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  const key = JSON.stringify([locale, options]);
  const format = formatCache.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatCache.set(key, format);
  return format;
}

/** Returns the date that a calendar in `timeZone` shows at `timestamp`. */
export function getLocalDate(timestamp: number, timeZone: string): CalendarDate {
  const options = { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' } as const;
  const [month, day, year] = getDateTimeFormat('en-US', options).format(timestamp).split(/\D+/);
  return `${year}-${month}-${day}`;
}

/** "2027-05-12T16:30" on the phone's own clock, whose zone can change while the app runs. */
export function getDeviceDateTime(timestamp: number): string {
  const offsetMs = new Date(timestamp).getTimezoneOffset() * MINUTE_MS;
  return new Date(timestamp - offsetMs).toISOString().slice(0, 16);
}

export function getDeviceDate(timestamp: number): CalendarDate {
  return getDeviceDateTime(timestamp).slice(0, 10);
}

export function addDays(date: CalendarDate, dayCount: number): CalendarDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

/** Pads "1954-3-3" to "1954-03-03". Returns null if `text` is not an existing date. */
export function parseCalendarDate(text: string): CalendarDate | null {
  const date = text.replace(/-(\d)(?!\d)/g, '-0$1');
  const isParsable = /^\d{4}-\d\d-\d\d$/.test(date) && !Number.isNaN(Date.parse(date));
  return isParsable && addDays(date, 0) === date ? date : null;
}
