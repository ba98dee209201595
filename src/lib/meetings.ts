import { MINUTE_MS } from './calendar';
import { type Coordinates, getWalkingMinutes } from './coordinates';

export const MAX_WALKING_METERS = 5_000;

const ARRIVAL_RADIUS_METERS = 50;
const LATE_ARRIVAL_WINDOW_MS = 30 * MINUTE_MS;
const WALKING_MARGIN_MINUTES = 10;

/** A place and time at which the traveller must be at the coach. */
export interface Meeting extends Coordinates {
  id: string;
  name: string;
  note: string;
  time: string;
  timezone: string;
  isDeparture?: boolean;
}

export interface TripWithMeetings {
  id: string;
  timezone: string;
  departureTime: string;
  departurePoint: Coordinates & { name: string };
  meetingPoints: readonly Meeting[];
}

/** The departure, then the meeting points after it in the order of their times. */
export function listMeetings({
  id,
  timezone,
  departureTime,
  departurePoint,
  meetingPoints,
}: TripWithMeetings): Meeting[] {
  const departure = {
    ...departurePoint,
    id,
    note: '',
    time: departureTime,
    timezone,
    isDeparture: true,
  };
  const laterMeetings = meetingPoints.filter(
    meeting => Date.parse(meeting.time) > Date.parse(departureTime),
  );
  return [
    departure,
    ...laterMeetings.sort((first, second) => Date.parse(first.time) - Date.parse(second.time)),
  ];
}

/** A meeting is upcoming until its minute has ended. */
export function hasMeetingPassed(meeting: Meeting, now: number): boolean {
  return now >= Date.parse(meeting.time) + MINUTE_MS;
}

export function findNextMeeting(trip: TripWithMeetings, now: number): Meeting | undefined {
  return listMeetings(trip).find(meeting => !hasMeetingPassed(meeting, now));
}

/** The latest meeting that a late traveller may still be walking to. */
export function findRecentMeeting(trip: TripWithMeetings, now: number): Meeting | undefined {
  return listMeetings(trip)
    .filter(
      meeting =>
        hasMeetingPassed(meeting, now) && now - Date.parse(meeting.time) <= LATE_ARRIVAL_WINDOW_MS,
    )
    .at(-1);
}

/** In milliseconds. Null beyond walking distance. */
export function getLeaveByTime(meeting: Meeting, distanceMeters: number): number | null {
  if (distanceMeters > MAX_WALKING_METERS) {
    return null;
  }
  return (
    Date.parse(meeting.time) -
    (getWalkingMinutes(distanceMeters) + WALKING_MARGIN_MINUTES) * MINUTE_MS
  );
}

/** Without a known distance, the traveller is late once the meeting time has come. */
export function isRunningLate(
  meeting: Meeting,
  distanceMeters: number | undefined,
  now: number,
): boolean {
  const remainingMs = Date.parse(meeting.time) - now;
  if (distanceMeters === undefined) {
    return remainingMs <= 0;
  }
  // A traveller who is far from a past meeting point has left it on the coach.
  if (hasMeetingPassed(meeting, now) && distanceMeters > MAX_WALKING_METERS) {
    return false;
  }
  // Nobody walks farther than MAX_WALKING_METERS, so a longer way does not warn any earlier.
  const walkingMs = getWalkingMinutes(Math.min(distanceMeters, MAX_WALKING_METERS)) * MINUTE_MS;
  return distanceMeters > ARRIVAL_RADIUS_METERS && walkingMs > remainingMs;
}
