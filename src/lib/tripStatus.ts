import { type CalendarDate, countDaysBetween, getLocalDate } from './calendar';

export type TripStatus = 'booked' | 'ongoing' | 'completed' | 'cancelled';

export interface TripSchedule {
  startDate: CalendarDate;
  endDate: CalendarDate;
  timezone: string;
  status: TripStatus;
}

/** Derives the status from the clock, because the server's value goes stale offline. */
export function getTripStatus(trip: TripSchedule, now: number): TripStatus {
  if (trip.status === 'cancelled') {
    return 'cancelled';
  }
  const today = getLocalDate(now, trip.timezone);
  if (today < trip.startDate) {
    return 'booked';
  }
  return today <= trip.endDate ? 'ongoing' : 'completed';
}

export function isCurrentTrip(trip: TripSchedule, now: number): boolean {
  return ['booked', 'ongoing'].includes(getTripStatus(trip, now));
}

export function countTripDays(trip: TripSchedule): number {
  return countDaysBetween(trip.startDate, trip.endDate) + 1;
}

/** 1 on the start date, 0 on the day before it. */
export function getCurrentDayIndex(trip: TripSchedule, now: number): number {
  return countDaysBetween(trip.startDate, getLocalDate(now, trip.timezone)) + 1;
}

/** An ongoing trip takes precedence over the trip whose screen is open. */
export function findEmergencyTrip<Trip extends TripSchedule & { id: string }>(
  trips: readonly Trip[],
  openTripId: string | undefined,
  now: number,
): Trip | undefined {
  const isOpen = (trip: Trip) => trip.id === openTripId;
  const ongoingTrips = trips.filter(trip => getTripStatus(trip, now) === 'ongoing');
  return ongoingTrips.find(isOpen) ?? ongoingTrips[0] ?? trips.find(isOpen);
}

/** `trips` must be sorted by departure. */
export function sortTripsByRelevance<Trip extends TripSchedule>(
  trips: readonly Trip[],
  now: number,
): Trip[] {
  const filterByStatus = (status: TripStatus) =>
    trips.filter(trip => getTripStatus(trip, now) === status);
  return [
    ...filterByStatus('ongoing'),
    ...filterByStatus('booked'),
    ...filterByStatus('completed').reverse(),
    ...filterByStatus('cancelled').reverse(),
  ];
}
