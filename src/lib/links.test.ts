import { buildDirectionsUrl, buildPhoneUrl } from './links';

test.each([
  ['+49 (0)30 23125-042', 'tel:+493023125042'],
  ['+39 045 123 456', 'tel:+39045123456'],
  ['(030) 23125/042', 'tel:03023125042'],
])('%s is dialled as %s', (phoneNumber, expectedUrl) => {
  expect(buildPhoneUrl(phoneNumber)).toBe(expectedUrl);
});

test.each([
  ['ios', 'https://maps.apple.com/?daddr=45.5,-10.6&dirflg=w'],
  ['android', 'https://www.google.com/maps/dir/?api=1&destination=45.5%2C-10.6&travelmode=walking'],
])('%s gets walking directions in its own map app', (platform, expectedUrl) => {
  expect(buildDirectionsUrl({ lat: 45.5, lon: -10.6 }, platform)).toBe(expectedUrl);
});
