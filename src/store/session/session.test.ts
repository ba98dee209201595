import { buildErrorResponse } from '../../../dev/testing/FakeServer';
import { createSignedInDevice, disconnectNetwork } from '../../../dev/testing/TestDevice';
import { selectTrips } from '../trips/selectors';
import { signOut } from './thunks';

const ACCOUNT_SCOPE = 'v1/accounts/ingrid';

let device;

const getSessionStatus = () => device.store.getState().session.status;
const listAccountKeys = () =>
  [...device.disk.storage.keys(), ...device.disk.files.keys()].filter(key =>
    key.startsWith(ACCOUNT_SCOPE),
  );

async function expireSession() {
  device.server.endSessions();
  await device.setForeground(true);
}

beforeEach(async () => {
  device = await createSignedInDevice();
  device.disk.files.set(`${ACCOUNT_SCOPE}/other/file.pdf`, new Blob([]));
});

test('the session survives an offline relaunch', async () => {
  await device.launchApp(disconnectNetwork);

  expect(getSessionStatus()).toBe('signedIn');
});

test("sign-out removes the account's data and files", async () => {
  await device.store.dispatch(signOut());

  expect(listAccountKeys()).toEqual([]);
});

test('sign-out removes the tokens while offline', async () => {
  await device.setOnline(false);

  await device.store.dispatch(signOut());

  expect(device.disk.keychain.size).toBe(0);
});

test("an expired session keeps the account's data", async () => {
  const storedKeys = listAccountKeys();

  await expireSession();

  expect(getSessionStatus()).toBe('expired');
  expect(listAccountKeys()).toEqual(storedKeys);
});

test("another user does not see the expired account's trips", async () => {
  await expireSession();
  device.server.setHandler('GET /trips', () => buildErrorResponse(500, 'server_error'));

  await device.signIn('karl@example.com');

  expect(selectTrips(device.store.getState())).toEqual([]);
});

test('a deleted account is erased from the phone', async () => {
  device.server.setHandler('POST /auth/refresh', () => buildErrorResponse(401, 'account_deleted'));

  await expireSession();

  expect(listAccountKeys()).toEqual([]);
});

test('tokens that survived an uninstall are removed', async () => {
  device.disk.storage.clear();

  await device.launchApp();

  expect(device.disk.keychain.size).toBe(0);
});
