import { getCompassDirection, getDistanceMeters, getWalkingMinutes } from './coordinates';

test('Munich is 504 km from Berlin', () => {
  expect(
    getDistanceMeters({ lat: 48.1372, lon: 11.5755 }, { lat: 52.52, lon: 13.405 }) / 1000,
  ).toBeCloseTo(504, 0);
});

test.each([
  [78, 1],
  [79, 2],
  [650, 9],
])('%d m take %d min on foot', (meters, expectedMinutes) => {
  expect(getWalkingMinutes(meters)).toBe(expectedMinutes);
});

test.each([
  [1, 0, 'north'],
  [1, 1, 'northEast'],
  [-1, 0, 'south'],
  [0, -1, 'west'],
  [1, -1, 'northWest'],
])('an offset of %d, %d is %s', (lat, lon, expectedDirection) => {
  expect(getCompassDirection({ lat: 0, lon: 0 }, { lat, lon })).toBe(expectedDirection);
});
