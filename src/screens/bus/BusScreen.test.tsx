import { act, screen } from '@testing-library/react-native';

import {
  buildMeetingPoint,
  buildTrip,
  buildUpcomingTrip,
  NOW,
} from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { advanceScreenTime, pressControl, renderApp } from '../../../dev/testing/rendering';
import { createSignedInDevice } from '../../../dev/testing/TestDevice';

const POSITION_ROUTE = 'GET /trips/*/bus-position';
const TRIP = buildTrip({ meetingPoints: [buildMeetingPoint()] });

let device;

async function openBus({ trips = [TRIP], locationMode = 'precise', serviceOverrides = {} } = {}) {
  const server = new FakeServer();
  server.trips = trips;
  server.setHandler(POSITION_ROUTE, () => ({
    body: { tripId: 'trip-1', lat: 45.48, lon: 10.61, recordedAt: NOW },
  }));
  device = await createSignedInDevice(server);
  Object.assign(device.services, serviceOverrides).location.mode.setValue(locationMode);
  await renderApp(device);
  await pressControl('Bus', 'tab');
}

test.each([
  [4, 'Bus position updated 4 min ago'],
  [11, 'Bus position updated 11 min ago · may be outdated'],
  [61, 'The bus has sent no position for over an hour.'],
])('%d minutes after the last position, the screen says "%s"', async (minutes, expectedText) => {
  await openBus();

  jest.setSystemTime(Date.parse(NOW) + minutes * 60_000);
  await advanceScreenTime(10_000);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['local time', '13:00'],
  ['countdown', 'in 1 h'],
  ['direction', 'South'],
  ['distance', '590 m'],
  ['walking time', '8 min'],
  ['time to leave', '12:42'],
])("the meeting's %s is %s", async (_name, expectedText) => {
  await openBus();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the target of an upcoming trip is its departure point', async () => {
  await openBus({ trips: [buildUpcomingTrip()] });

  expect(screen.getByText('Munich bus station')).toBeOnTheScreen();
});

test('there is no time to leave beyond 5 km', async () => {
  await openBus({ trips: [buildUpcomingTrip()] });

  expect(screen.queryByText('Leave by')).toBeNull();
});

test('a late traveller can select the meeting that has just passed', async () => {
  const passedMeeting = buildMeetingPoint({
    id: 'passed',
    name: 'Castle gate',
    time: '2027-05-12T09:35:00Z',
  });
  await openBus({ trips: [buildTrip({ meetingPoints: [passedMeeting, buildMeetingPoint()] })] });

  await pressControl(/Running late/);

  expect(screen.getByText('Castle gate')).toBeOnTheScreen();
});

test('without a map, the distance is still shown', async () => {
  await openBus({ serviceOverrides: { MapView: null } });

  expect(screen.getByText('590 m')).toBeOnTheScreen();
});

test('granting the location shows the distance', async () => {
  await openBus({ locationMode: 'notAsked' });

  await act(() => pressControl('Enable location'));

  expect(screen.getByText('590 m')).toBeOnTheScreen();
});

test('after a denial, the prompt leads to the system settings', async () => {
  await openBus({ locationMode: 'denied' });

  await pressControl('Enable location');

  expect(device.services.linking.lastOpenedUrl.value).toBe('app-settings:');
});

test('the location is not watched on another tab', async () => {
  await openBus();

  await pressControl('Trips', 'tab');

  expect(device.services.location.listenerCount).toBe(0);
});

test('the position is polled once a minute while the socket is up', async () => {
  await openBus();

  await advanceScreenTime(60_000);

  expect(device.server.getRequests(POSITION_ROUTE)).toHaveLength(2);
});

test('the position is polled every ten seconds while the socket is down', async () => {
  await openBus();
  device.server.openSocket = () => Object.assign(new EventTarget(), { close() {} });
  device.server.sockets[0].close();
  await advanceScreenTime();
  device.server.requests.length = 0;

  await advanceScreenTime(60_000);

  expect(device.server.getRequests(POSITION_ROUTE)).toHaveLength(6);
});

test('offline, the banner says when the data was last checked', async () => {
  await openBus();

  await act(() => device.setOnline(false));

  expect(screen.getByRole('alert')).toHaveTextContent(/Offline · last checked \d\d:\d\d/);
});

test("the tab returns to the ongoing trip after another trip's places were viewed", async () => {
  await openBus({ trips: [TRIP, buildUpcomingTrip()] });
  await pressControl('Trips', 'tab');
  await pressControl(/Golden Prague/);
  await pressControl(/My places/);
  await pressControl('Trips', 'tab');

  await pressControl('Bus', 'tab');

  expect(screen.getByText('590 m')).toBeOnTheScreen();
});

test('the call to the guide stays when a missed meeting gives way to the next', async () => {
  const meetingPoints = [
    buildMeetingPoint({ time: '2027-05-12T09:55:00Z' }),
    buildMeetingPoint({ id: 'meeting-2', time: '2027-05-13T14:00:00Z' }),
  ];

  await openBus({
    trips: [buildTrip({ guide: { name: 'Eva', phone: '+4989123456' }, meetingPoints })],
  });

  expect(screen.getByRole('button', { name: /Call Eva/ })).toBeOnTheScreen();
});
