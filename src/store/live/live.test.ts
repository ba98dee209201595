import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { selectTrips } from '../trips/selectors';

let device, server;

const listOpenSockets = () =>
  server.sockets.filter(socket => socket.isAuthenticated && !socket.isClosed);

beforeEach(async () => {
  device = await createSignedInDevice();
  server = device.server;
});

test('an event makes the app fetch the named resource', async () => {
  server.trips = [];

  server.publishEvent({ type: 'resourceChanged', resource: 'trips' });
  await advanceTime();

  expect(selectTrips(device.store.getState())).toEqual([]);
});

test('a closed socket reconnects with a renewed token', async () => {
  server.expireAccessTokens();

  listOpenSockets()[0].close();
  await advanceTime(2_000);

  expect(listOpenSockets()).toHaveLength(1);
});

test('a socket without heartbeats is replaced', async () => {
  await advanceTime(100_000);

  expect(server.sockets.map(socket => socket.isClosed)).toEqual([true, false]);
});

test('reconnection attempts back off', async () => {
  await device.setOnline(false);

  await advanceTime(60_000);

  expect(server.sockets.length).toBeLessThanOrEqual(7);
});

test('the socket closes in the background', async () => {
  await device.setForeground(false);

  expect(listOpenSockets()).toEqual([]);
});

test('a new session has exactly one socket', async () => {
  server.endSessions();
  await device.setForeground(true);

  await device.signIn();
  await advanceTime(60_000);

  expect(listOpenSockets()).toHaveLength(1);
});
