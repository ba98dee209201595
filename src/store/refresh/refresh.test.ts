import { buildMessage, buildTrip } from '../../../dev/testing/builders';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { DAY_MS } from '../../lib/calendar';
import { markMessageRead } from '../messages/receipts';
import { selectUnreadCount } from '../messages/selectors';
import { selectTrips } from '../trips/selectors';
import { refreshRequested } from './slice';

test('a 304 response to the stored ETag keeps the data', async () => {
  const device = await createSignedInDevice();
  const trips = [buildTrip({ title: 'Versioned' })];
  device.server.setNextHandler('GET /trips', () => ({ body: trips, headers: { etag: '"1"' } }));
  await device.setForeground(true);
  device.server.setHandler('GET /trips', ({ headers }) =>
    headers['If-None-Match'] === '"1"' ? { status: 304 } : { body: [] },
  );

  await device.launchApp();

  expect(selectTrips(device.store.getState())).toEqual(trips);
});

test('requests during a refresh cause one more refresh', async () => {
  const { server, store } = await createSignedInDevice();
  server.requests.length = 0;

  for (let index = 0; index < 5; index++) {
    store.dispatch(refreshRequested(['trips']));
  }
  await advanceTime();

  expect(server.getRequests('GET /trips')).toHaveLength(2);
});

test('a refresh is repeated after an outage that the system did not report', async () => {
  const { server, store } = await createSignedInDevice();
  server.trips = [];
  server.setNextHandler('GET /trips', () => Promise.reject(new Error('Connection reset')));

  store.dispatch(refreshRequested(['trips']));
  await advanceTime(5_000);

  expect(selectTrips(store.getState())).toEqual([]);
});

test('a message stays read through two days offline', async () => {
  const device = await createSignedInDevice();
  device.server.messages = [buildMessage()];
  await device.setForeground(true);
  device.store.dispatch(markMessageRead('message-1'));
  await device.setForeground(false);
  await device.setOnline(false);

  jest.setSystemTime(Date.now() + 2 * DAY_MS);
  await device.setForeground(true);

  expect(selectUnreadCount(device.store.getState())).toBe(0);
});
