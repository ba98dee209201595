import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { themeChosen } from '../settings/slice';
import { restoreRequested } from './slice';

let device;

function failReads({ storage }) {
  storage.isReadable = false;
}

async function chooseDarkTheme() {
  device.store.dispatch(themeChosen('dark'));
  await advanceTime();
}

beforeEach(async () => {
  device = await createSignedInDevice();
});

test('only the changed property is written', async () => {
  await chooseDarkTheme();

  expect(device.services.storage.writtenKeys.at(-1)).toEqual(['v1/device/settings/theme']);
});

test('nothing is written after a failed read', async () => {
  await device.launchApp(failReads);

  await chooseDarkTheme();

  expect(device.services.storage.writtenKeys).toEqual([]);
});

test('a retry after a failed read restores the session', async () => {
  await device.launchApp(failReads);
  device.services.storage.isReadable = true;

  device.store.dispatch(restoreRequested());
  await advanceTime();

  expect(device.store.getState().session.status).toBe('signedIn');
});

test('a failed write is reported', async () => {
  device.services.storage.isWritable = false;

  await chooseDarkTheme();

  expect(device.store.getState().persistence.writeStatus).toBe('failed');
});

test('a failed write is repeated on foreground', async () => {
  device.services.storage.isWritable = false;
  await chooseDarkTheme();
  device.services.storage.isWritable = true;

  await device.setForeground(true);

  expect(device.disk.storage.get('v1/device/settings/theme')).toBe('"dark"');
});
