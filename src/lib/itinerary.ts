import { countDaysBetween, getLocalDate, HOUR_MS } from './calendar';
import type { TripSchedule } from './tripStatus';

// Until this hour, "tonight" is still the night that began on the previous day.
const NIGHT_END_HOUR = 5;

interface TripWithItinerary<Day> extends TripSchedule {
  destinationTimezone: string;
  itinerary: readonly (Day & { dayIndex: number })[];
}

/** The day of the trip by the calendar at the destination. */
export function getItineraryDayIndex(trip: TripWithItinerary<object>, now: number): number {
  return countDaysBetween(trip.startDate, getLocalDate(now, trip.destinationTimezone)) + 1;
}

export function findItineraryDay<Day>(
  trip: TripWithItinerary<Day>,
  dayIndex: number,
): Day | undefined {
  return trip.itinerary.find(day => day.dayIndex === dayIndex);
}

export function findTonightsHotel<Hotel>(
  trip: TripWithItinerary<{ hotel: Hotel | null }>,
  now: number,
): Hotel | undefined {
  return (
    findItineraryDay(trip, getItineraryDayIndex(trip, now - NIGHT_END_HOUR * HOUR_MS))?.hotel ??
    undefined
  );
}
