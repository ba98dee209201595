import { HOUR_MS, MINUTE_MS } from './calendar';
import { formatTime } from './formatting';
import { listMeetings, type Meeting, type TripWithMeetings } from './meetings';

const MEETING_LEAD_MS = 30 * MINUTE_MS;
const EVENING_HOUR = 18;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 40;

export interface Reminder {
  kind: 'eveningBefore' | 'meeting';
  tripId: string;
  meeting: Meeting;
  timestamp: number;
}

function getEveningBefore({ time, timezone }: Meeting): number {
  const [hours = 0, minutes = 0] = formatTime(time, timezone).split(':').map(Number);
  return Date.parse(time) - (24 - EVENING_HOUR + hours) * HOUR_MS - minutes * MINUTE_MS;
}

/** The earliest reminders after `now`. */
export function listReminders(trips: readonly TripWithMeetings[], now: number): Reminder[] {
  const reminders: Reminder[] = [];
  for (const trip of trips) {
    for (const meeting of listMeetings(trip)) {
      if (meeting.isDeparture) {
        reminders.push({
          kind: 'eveningBefore',
          tripId: trip.id,
          meeting,
          timestamp: getEveningBefore(meeting),
        });
      }
      reminders.push({
        kind: 'meeting',
        tripId: trip.id,
        meeting,
        timestamp: Date.parse(meeting.time) - MEETING_LEAD_MS,
      });
    }
  }
  return reminders
    .filter(reminder => reminder.timestamp > now)
    .sort((first, second) => first.timestamp - second.timestamp)
    .slice(0, MAX_REMINDER_COUNT);
}
