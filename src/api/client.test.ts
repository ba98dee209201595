import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { buildErrorResponse, FakeServer } from '../../dev/testing/FakeServer';
import { TestDevice } from '../../dev/testing/TestDevice';
import { postLogin } from './auth';
import { createApiClient } from './client';

let server, client, tokenStore, onSessionExpired;

const requestTrips = () => client.sendRequest({ url: '/trips' });

async function storeSessionOf(email) {
  await tokenStore.writeTokens(await postLogin(client, { email, password: '' }));
}

beforeEach(async () => {
  server = new FakeServer();
  const { network, locale, keychain } = createFakeServices(server, new TestDevice().disk);
  tokenStore = keychain;
  onSessionExpired = jest.fn();
  client = createApiClient({
    network,
    locale,
    tokenStore,
    onSessionExpired,
    onServerReached() {},
    onServerUnreachable() {},
  });
  await storeSessionOf('ingrid@example.com');
});

test('five rejected requests cause one refresh and five retries', async () => {
  server.expireAccessTokens();

  await Promise.all(Array.from({ length: 5 }, requestTrips));

  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
  expect(server.getRequests('GET /trips')).toHaveLength(10);
});

test('the next request recovers from a lost refresh response', async () => {
  server.expireAccessTokens();
  server.setNextHandler('POST /auth/refresh', () => Promise.reject(new Error('Connection reset')));
  await expect(requestTrips()).rejects.toMatchObject({ code: 'network' });

  await expect(requestTrips()).resolves.toMatchObject({ status: 200 });
});

test('a 503 from the refresh keeps the session', async () => {
  server.expireAccessTokens();
  server.setNextHandler('POST /auth/refresh', () =>
    buildErrorResponse(503, 'database_unavailable'),
  );

  await expect(requestTrips()).rejects.toMatchObject({ status: 503 });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a 401 from the refresh ends the session', async () => {
  server.endSessions();

  await expect(requestTrips()).rejects.toMatchObject({ status: 401 });

  expect(onSessionExpired).toHaveBeenCalledWith('session_ended');
});

test('an unreadable keychain keeps the session', async () => {
  tokenStore.isReadable = false;

  await expect(requestTrips()).rejects.toThrow('locked');

  expect(onSessionExpired).not.toHaveBeenCalled();
});

test('a request is not repeated as another user who signed in meanwhile', async () => {
  server.setNextHandler('GET /trips', async () => {
    await storeSessionOf('karl@example.com');
    return buildErrorResponse(401, 'invalid_token');
  });

  await expect(requestTrips()).rejects.toMatchObject({ status: 401 });

  expect(server.getRequests('GET /trips').map(request => request.accountId)).toEqual(['ingrid']);
});

test("a Wi-Fi portal's page counts as no connection", async () => {
  server.setHandler('GET /trips', () => ({
    body: '<html>',
    headers: { 'content-type': 'text/html' },
  }));

  await expect(requestTrips()).rejects.toMatchObject({ code: 'network' });
});
