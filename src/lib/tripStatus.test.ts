import { buildTrip } from '../../dev/testing/builders';
import { getTripStatus, isCurrentTrip } from './tripStatus';

test.each([
  ['2027-05-09T21:59Z', 'booked'],
  ['2027-05-09T22:00Z', 'ongoing'],
  ['2027-05-14T21:59Z', 'ongoing'],
  ['2027-05-14T22:00Z', 'completed'],
])('at %s, a trip from 10 to 14 May in Berlin is %s', (instant, expectedStatus) => {
  expect(getTripStatus(buildTrip(), Date.parse(instant))).toBe(expectedStatus);
});

test('a cancelled trip is not current during its dates', () => {
  expect(isCurrentTrip(buildTrip({ status: 'cancelled' }), Date.now())).toBe(false);
});
