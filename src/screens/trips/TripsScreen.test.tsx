import { screen } from '@testing-library/react-native';

import { buildTrip, buildUpcomingTrip } from '../../../dev/testing/builders';
import { buildErrorResponse, FakeServer } from '../../../dev/testing/FakeServer';
import {
  advanceScreenTime,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../../../dev/testing/rendering';
import { createSignedInDevice, disconnectNetwork } from '../../../dev/testing/TestDevice';

async function renderRelaunchedApp(configureServices) {
  const device = await createSignedInDevice();
  await device.launchApp(configureServices);
  await renderApp(device);
}

test("a card shows the departure time in the trip's time zone", async () => {
  await renderSignedInApp();

  expect(screen.getByText('06:30')).toBeOnTheScreen();
});

test('trips are sorted by departure', async () => {
  await renderSignedInApp([buildUpcomingTrip(), buildTrip()]);

  const titles = screen.getAllByText(/Garda|Prague/).map(element => element.props.children);

  expect(titles).toEqual(['Lake Garda', 'Golden Prague']);
});

test('stored trips render before any response arrives', async () => {
  await renderRelaunchedApp(({ network }) => {
    network.httpAdapter = () => new Promise(() => {});
  });

  expect(screen.getByText('Lake Garda')).toBeOnTheScreen();
});

test('an unreachable server shows the offline banner', async () => {
  await renderRelaunchedApp(disconnectNetwork);

  expect(screen.getByRole('alert')).toHaveTextContent(/Offline/);
});

test('a trip stops being current at midnight in its time zone while offline', async () => {
  jest.setSystemTime(Date.parse('2027-05-14T21:59Z'));
  await renderRelaunchedApp(disconnectNetwork);
  expect(screen.getByText('Day 5 of 5')).toBeOnTheScreen();

  await advanceScreenTime(60_000);

  expect(screen.getByText('No booked trips yet')).toBeOnTheScreen();
});

test('a cancelled trip is in History with a badge', async () => {
  await renderSignedInApp([buildUpcomingTrip({ status: 'cancelled' })]);

  await pressControl('History', 'radio');

  expect(screen.getByRole('button', { name: /Golden Prague/ })).toHaveTextContent(/Cancelled/);
});

test('a failed first load can be retried', async () => {
  const server = new FakeServer();
  const listTrips = server.setHandler('GET /trips', () => buildErrorResponse(500, 'server_error'));
  await renderSignedInApp([buildTrip()], server);
  server.setHandler('GET /trips', listTrips);

  await pressControl('Retry');

  expect(screen.getByText('Lake Garda')).toBeOnTheScreen();
});

test("texts follow the phone's language", async () => {
  await renderRelaunchedApp(({ locale }) => locale.language.setValue('de'));

  expect(screen.getByText('Tag 3 von 5')).toBeOnTheScreen();
});
