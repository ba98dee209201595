import type { Message } from '../../src/api/messages';
import type { Operator } from '../../src/api/operator';
import type { Profile } from '../../src/api/profile';
import type { MeetingPoint, Trip, TripDocument } from '../../src/api/trips';

export const API_URL = 'https://server.test/api/v1';

/** Every test starts at this instant: noon on day 3 of `buildTrip()`. */
export const NOW = '2027-05-12T10:00:00Z';

export function buildTrip(overrides: Partial<Trip> = {}): Trip {
  const id = overrides.id ?? 'trip-1';
  return {
    id,
    bookingNumber: 'BW-1',
    title: 'Lake Garda',
    coverUrl: null,
    startDate: '2027-05-10',
    endDate: '2027-05-14',
    timezone: 'Europe/Berlin',
    destinationTimezone: 'Europe/Rome',
    departurePoint: { name: 'Munich bus station', lat: 48.1426, lon: 11.5496 },
    departureTime: '2027-05-10T04:30:00Z',
    emergencyPhone: '+49 (0)30 23125-042',
    status: 'ongoing',
    canVerifyBooker: false,
    participants: [
      { id: `${id}-participant`, tripId: id, name: 'Ingrid Bauer', seat: '14A', isBooker: true },
    ],
    documents: [],
    meetingPoints: [],
    itinerary: [],
    vehicle: null,
    guide: null,
    ...overrides,
  };
}

export function buildUpcomingTrip(overrides: Partial<Trip> = {}): Trip {
  return buildTrip({
    id: 'trip-2',
    title: 'Golden Prague',
    startDate: '2027-06-07',
    endDate: '2027-06-10',
    departureTime: '2027-06-07T05:15:00Z',
    emergencyPhone: '+49 30 23125099',
    status: 'booked',
    ...overrides,
  });
}

export function buildMeetingPoint(overrides: Partial<MeetingPoint> = {}): MeetingPoint {
  return {
    id: 'meeting-1',
    tripId: 'trip-1',
    name: 'Harbour',
    note: '',
    lat: 45.4882,
    lon: 10.6094,
    time: '2027-05-12T11:00:00Z',
    timezone: 'Europe/Rome',
    ...overrides,
  };
}

export function buildDocument(overrides: Partial<TripDocument> = {}): TripDocument {
  const id = overrides.id ?? 'voucher-1';
  return {
    id,
    tripId: 'trip-1',
    type: 'voucher',
    title: 'Hotel voucher',
    fileUrl: `${API_URL}/documents/${id}/file`,
    sizeBytes: 80_000,
    version: 'first',
    ...overrides,
  };
}

export function buildOperator(overrides: Partial<Operator> = {}): Operator {
  return {
    name: 'Alpine Coaches',
    phone: '+49 30 23125000',
    email: 'office@example.com',
    privacyPolicyUrl: 'https://example.com/privacy',
    legalNoticeUrl: 'https://example.com/legal',
    ...overrides,
  };
}

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    accountId: 'ingrid',
    email: 'ingrid@example.com',
    deletionRequestedAt: null,
    customer: null,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    id: 'message-1',
    tripId: 'trip-1',
    title: 'Dinner at seven',
    body: 'On the terrace.',
    sentAt: NOW,
    readAt: null,
    ...overrides,
  };
}
