import { HOUR_MS, MINUTE_MS } from './calendar';
import type { Coordinates } from './coordinates';
import { isCurrentTrip, type TripSchedule } from './tripStatus';

const SHARING_LEAD_MS = 3 * HOUR_MS;
const OUTDATED_AFTER_MS = 10 * MINUTE_MS;
const HIDDEN_AFTER_MS = HOUR_MS;

export interface VisibleBus {
  status: 'live' | 'outdated';
  coordinates: Coordinates;
  ageMinutes: number;
}

export type BusStatus =
  VisibleBus | { status: 'tooEarly' | 'notShared' | 'hidden'; coordinates?: undefined };

export function getBusStatus(
  trip: TripSchedule & { departureTime: string },
  position: (Coordinates & { recordedAt: string }) | undefined,
  now: number,
): BusStatus {
  if (now < Date.parse(trip.departureTime) - SHARING_LEAD_MS) {
    return { status: 'tooEarly' };
  }
  if (!position || !isCurrentTrip(trip, now)) {
    return { status: 'notShared' };
  }
  const ageMs = Math.max(0, now - Date.parse(position.recordedAt));
  if (ageMs > HIDDEN_AFTER_MS) {
    return { status: 'hidden' };
  }
  return {
    status: ageMs > OUTDATED_AFTER_MS ? 'outdated' : 'live',
    coordinates: position,
    ageMinutes: Math.floor(ageMs / MINUTE_MS),
  };
}
