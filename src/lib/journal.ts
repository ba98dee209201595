import { v5 as createNameBasedUuid } from 'uuid';

import { addDays, type CalendarDate, getLocalDate } from './calendar';
import { countTripDays, type TripSchedule } from './tripStatus';

export const MAX_TEXT_LENGTH = 5000;
export const MAX_PHOTO_COUNT = 10;

const WRITING_LEAD_DAYS = 7;
// Stored ids depend on this value, so it must never change.
const ENTRY_ID_NAMESPACE = '6f1d3c52-8a0e-4b7d-9c41-2e5a7b9d0f13';

/** Two phones of one account derive the same id for the same day. */
export function buildEntryId(accountId: string, tripId: string, dayIndex: number): string {
  return createNameBasedUuid(`${accountId}/${tripId}/${dayIndex}`, ENTRY_ID_NAMESPACE);
}

export function getDayDate(trip: TripSchedule, dayIndex: number): CalendarDate {
  return addDays(trip.startDate, dayIndex - 1);
}

/** Includes `writtenDayIndexes` beyond the end, which exist if staff shortened the trip. */
export function listDayIndexes(trip: TripSchedule, writtenDayIndexes: number[] = []): number[] {
  const dayCount = Math.max(countTripDays(trip), ...writtenDayIndexes);
  return Array.from({ length: dayCount }, (_, index) => index + 1);
}

export function getOpeningDate(trip: TripSchedule): CalendarDate {
  return addDays(trip.startDate, -WRITING_LEAD_DAYS);
}

export function isJournalOpen(trip: TripSchedule, now: number): boolean {
  return getLocalDate(now, trip.timezone) >= getOpeningDate(trip);
}
