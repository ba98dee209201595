import { act, screen } from '@testing-library/react-native';

import { pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

let device;

beforeEach(async () => {
  device = await renderSignedInApp();
  await pressControl(/Lake Garda/);
});

test("the departure is shown in the trip's time zone", () => {
  expect(screen.getByText(/Mon,? 10 May, 06:30/)).toBeOnTheScreen();
});

test('a participant is shown with the seat', () => {
  expect(screen.getByText('Seat 14A')).toBeOnTheScreen();
});

test('Route hands the departure point to the map app', async () => {
  await pressControl('Route');

  expect(device.services.linking.lastOpenedUrl.value).toContain('48.1426,11.5496');
});

test('a trip that a refresh removes says so', async () => {
  device.server.trips = [];

  await act(() => device.setForeground(true));

  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});
