import { buildErrorResponse, FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import {
  advanceTime,
  createSignedInDevice,
  disconnectNetwork,
} from '../../../dev/testing/TestDevice';
import { selectTripEntries } from '../journal/selectors';
import { deleteEntry, writeEntryText } from '../journal/thunks';
import { SEND_DELAY_MS } from './saga';
import { selectUnsentCount } from './selectors';

const PUT_ROUTE = 'PUT /journal/*';
const MAX_BACKOFF_MS = 60_000;

let server, journalTable, device;

const buildDay = dayIndex => ({ tripId: 'trip-1', dayIndex });
const getPhoneTexts = () =>
  selectTripEntries(device.store.getState(), 'trip-1').map(entry => entry.text);
const getServerTexts = () => journalTable.listRecords().map(entry => entry.text);

async function writeText(dayIndex, text) {
  device.store.dispatch(writeEntryText(buildDay(dayIndex), text));
  await advanceTime();
}

beforeEach(async () => {
  server = new FakeServer();
  journalTable = new FakeTable(server, '/journal');
  device = await createSignedInDevice(server);
});

test('typed text survives the end of the process', async () => {
  await device.setOnline(false);
  await writeText(1, 'In the tunnel');
  await device.setForeground(false);

  await device.launchApp(disconnectNetwork);

  expect(getPhoneTexts()).toEqual(['In the tunnel']);
});

test('a burst of edits is one request', async () => {
  for (const text of ['S', 'Su', 'Sun']) {
    await writeText(1, text);
  }

  await advanceTime(MAX_BACKOFF_MS);

  expect(server.getRequests(PUT_ROUTE).map(request => request.body.text)).toEqual(['Sun']);
});

test("typing writes only its own entry's key", async () => {
  await writeText(1, 'First day');
  await writeText(2, 'Second');
  const [, editedEntry] = selectTripEntries(device.store.getState(), 'trip-1');
  device.services.storage.writtenKeys.length = 0;

  await writeText(2, 'Second day');

  expect(device.services.storage.writtenKeys).toEqual([
    [`v1/accounts/ingrid/journal/${editedEntry.id}`],
  ]);
});

test('an edit during a request is sent after it', async () => {
  server.delayResponses(PUT_ROUTE, 5_000);
  await writeText(1, 'Sun');
  await advanceTime(SEND_DELAY_MS);

  await writeText(1, 'Sun and wind');
  await advanceTime(MAX_BACKOFF_MS);

  expect(getServerTexts()).toEqual(['Sun and wind']);
});

test('offline edits stay visible when the list arrives before the queue is sent', async () => {
  await device.setOnline(false);
  await writeText(1, 'First');
  await writeText(2, 'Second');
  server.setNextHandler(PUT_ROUTE, () => buildErrorResponse(503, 'unavailable'));
  const visibleStates = new Set();
  device.store.subscribe(() => visibleStates.add(getPhoneTexts().join()));

  await device.setOnline(true);
  await advanceTime(MAX_BACKOFF_MS);

  expect([...visibleStates]).toEqual(['First,Second']);
  expect(getServerTexts()).toEqual(['First', 'Second']);
});

test('a slow list does not undo an edit that was accepted meanwhile', async () => {
  server.delayResponses('GET /journal', 10_000);
  await device.setForeground(true);

  await writeText(1, 'Newer');
  await advanceTime(10_000);

  expect(getPhoneTexts()).toEqual(['Newer']);
});

test('a slow list does not bring back a deleted entry', async () => {
  await writeText(1, 'Deleted later');
  await advanceTime(SEND_DELAY_MS);
  server.delayResponses('GET /journal', 10_000);
  await device.setForeground(true);

  device.store.dispatch(deleteEntry(buildDay(1)));
  await advanceTime(10_000);

  expect(getPhoneTexts()).toEqual([]);
});

test("another phone's deletion arrives with a refresh", async () => {
  await writeText(1, 'Deleted elsewhere');
  await advanceTime(SEND_DELAY_MS);
  journalTable.removeRecord(journalTable.listRecords()[0].id);

  await device.setForeground(true);

  expect(getPhoneTexts()).toEqual([]);
});

test("an edit wins against the previous version although the phone's clock is behind", async () => {
  await writeText(1, 'Earlier');
  await advanceTime(SEND_DELAY_MS);
  jest.setSystemTime(Date.now() - 3_600_000);

  await writeText(1, 'Later');
  await advanceTime(SEND_DELAY_MS);

  expect(getServerTexts()).toEqual(['Later']);
});

test("timestamps follow the server's clock", async () => {
  server.setHandler('GET /trips', () => ({
    body: server.trips,
    headers: { date: 'Wed, 12 May 2027 13:00:00 GMT' },
  }));
  await device.setForeground(true);

  await writeText(1, 'Text');
  await advanceTime(SEND_DELAY_MS);

  expect(journalTable.listRecords()[0].updatedAt).toBe('2027-05-12T13:00:00.000Z');
});

test.each([429, 500, 503])('a %d is retried', async status => {
  server.setNextHandler(PUT_ROUTE, () => buildErrorResponse(status, 'temporary'));

  await writeText(1, 'Text');
  await advanceTime(MAX_BACKOFF_MS);

  expect(getServerTexts()).toEqual(['Text']);
});

test.each([400, 500])('a record that always gets a %d does not block later ones', async status => {
  const storeEntry = server.setHandler(PUT_ROUTE, request =>
    request.body.dayIndex === 1 ? buildErrorResponse(status, 'refused') : storeEntry(request),
  );

  await writeText(1, 'Refused');
  await writeText(2, 'Accepted');
  await advanceTime(SEND_DELAY_MS);

  expect(getServerTexts()).toEqual(['Accepted']);
});

describe('with two queued edits and an expired session', () => {
  beforeEach(async () => {
    await writeText(1, 'First');
    await writeText(2, 'Second');
    server.endSessions();
    await advanceTime(SEND_DELAY_MS);
    await device.launchApp();
  });

  test("the same user's edits upload after sign-in", async () => {
    await device.signIn();

    expect(getServerTexts()).toEqual(['First', 'Second']);
  });

  test('another user neither sees nor sends them', async () => {
    await device.signIn('karl@example.com');
    await advanceTime(MAX_BACKOFF_MS);

    expect([...getPhoneTexts(), ...journalTable.listRecords('karl')]).toEqual([]);
  });

  test("they upload when their author returns after another user's session", async () => {
    await device.signIn('karl@example.com');
    server.endSessions();
    await device.setForeground(true);

    await device.signIn();

    expect(getServerTexts()).toEqual(['First', 'Second']);
  });
});

test('500 full entries and a queued edit load although no value over 2 MB is readable', async () => {
  for (let dayIndex = 1; dayIndex <= 500; dayIndex++) {
    journalTable.insertRecord({
      id: `entry-${dayIndex}`,
      ...buildDay(dayIndex),
      text: 'x'.repeat(5000),
      photos: [],
    });
  }
  await device.setForeground(true);
  await writeText(1, 'Queued');

  await device.launchApp(disconnectNetwork);

  expect(getPhoneTexts()).toHaveLength(500);
  expect(selectUnsentCount(device.store.getState())).toBe(1);
});
