import { act, screen } from '@testing-library/react-native';

import { NOW } from '../../../dev/testing/builders';
import { buildErrorResponse } from '../../../dev/testing/FakeServer';
import { advanceScreenTime, pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const REPORT_ROUTE = 'POST /emergency';

let device, server;

const getSentReports = () => server.getRequests(REPORT_ROUTE).map(request => request.body);

async function sendLocation(locationMode = 'precise') {
  device.services.location.mode.setValue(locationMode);
  await pressControl(/SOS/);
  await pressControl('Send my location');
}

beforeEach(async () => {
  device = await renderSignedInApp();
  server = device.server;
  server.setHandler(REPORT_ROUTE, ({ body }) => ({
    body: { ...body, createdAt: NOW, acknowledged: false },
  }));
});

test('the report carries the position and its time', async () => {
  await sendLocation();

  expect(getSentReports()).toMatchObject([
    { lat: 45.4934, lon: 10.6078, locatedAt: '2027-05-12T10:00:00.000Z' },
  ]);
});

test.each(['denied', 'locating'])(
  'with the location %s, the receipt says that none was sent',
  async locationMode => {
    await sendLocation(locationMode);

    await advanceScreenTime(10_000);

    expect(screen.getByText(/without your location/)).toBeOnTheScreen();
  },
);

test('the dialer does not wait for the report', async () => {
  await sendLocation('locating');

  await pressControl('Call Alpine Coaches');

  expect(device.services.linking.lastOpenedUrl.value).toBe('tel:+493023125042');
});

test('an acknowledgement changes the receipt', async () => {
  await sendLocation();
  server.setHandler('GET /emergency/*', () => ({
    body: { ...getSentReports()[0], createdAt: NOW, acknowledged: true },
  }));

  server.publishEvent({ type: 'resourceChanged', resource: 'emergency' });
  await advanceScreenTime();

  expect(screen.getByText('Your tour operator has seen it.')).toBeOnTheScreen();
});

describe('when every attempt fails', () => {
  beforeEach(async () => {
    server.setHandler(REPORT_ROUTE, () => buildErrorResponse(503, 'unavailable'));
    await sendLocation();
    await advanceScreenTime(14_000);
  });

  test('the same report is retried three times', () => {
    expect(getSentReports()).toEqual(Array(4).fill(getSentReports()[0]));
  });

  test('a later reconnection sends nothing', async () => {
    await act(() => device.setOnline(false));
    await act(() => device.setOnline(true));

    expect(getSentReports()).toHaveLength(4);
  });

  test('the receipt tells the traveller to call', () => {
    expect(screen.getByText('Please call, and say where you are.')).toBeOnTheScreen();
  });
});

test('a report is not sent after the app was suspended for an hour', async () => {
  await act(() => device.setOnline(false));
  await sendLocation();

  jest.setSystemTime(Date.now() + 3_600_000);
  await act(() => device.setOnline(true));

  expect(getSentReports()).toEqual([]);
});

test('a report fails when the session expires', async () => {
  server.endSessions();

  await sendLocation();

  expect(device.store.getState().emergency.status).toBe('failed');
});
