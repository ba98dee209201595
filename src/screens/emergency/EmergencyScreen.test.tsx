import { act, screen, within } from '@testing-library/react-native';

import { buildTrip, buildUpcomingTrip } from '../../../dev/testing/builders';
import { pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const ONGOING_TRIP_URL = 'tel:+493023125042';

let device;

const getOpenedUrl = () => device.services.linking.lastOpenedUrl.value;

async function callOperator() {
  await pressControl(/SOS/);
  await pressControl('Call Alpine Coaches');
}

beforeEach(async () => {
  device = await renderSignedInApp([buildTrip(), buildUpcomingTrip()]);
});

test("the trip's number is dialled while offline", async () => {
  await act(() => device.setOnline(false));

  await callOperator();

  expect(getOpenedUrl()).toBe(ONGOING_TRIP_URL);
});

test("another trip's screen dials the ongoing trip's number", async () => {
  await pressControl(/Golden Prague/);

  await callOperator();

  expect(getOpenedUrl()).toBe(ONGOING_TRIP_URL);
});

test('Sign-in offers the call after the session expires', async () => {
  device.server.endSessions();
  await act(() => device.setForeground(true));
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();

  await callOperator();

  expect(getOpenedUrl()).toBe(ONGOING_TRIP_URL);
});

test('the general emergency number is offered', async () => {
  await pressControl(/SOS/);

  await pressControl(/Call 112/);

  expect(getOpenedUrl()).toBe('tel:112');
});

test('a device without a dialer shows the number', async () => {
  device.services.linking.hasHandlerApp = false;

  await callOperator();

  expect(
    within(screen.getByTestId('system-dialog')).getByText('+49 (0)30 23125-042'),
  ).toBeOnTheScreen();
});
