import { FakePush } from '../../../dev/FakePush';
import { buildMeetingPoint, buildMessage, buildTrip } from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { runBackgroundSync } from '../background/saga';
import { writeEntryText } from '../journal/thunks';
import { selectMessages } from '../messages/selectors';
import { signOut } from '../session/thunks';
import { SEND_DELAY_MS } from '../sync/saga';
import { turnPushOff, turnPushOn } from './thunks';

let server, device;

const getDisplayedTitles = () =>
  device.services.notifications.displayed.value.map(notification => notification.title);
const getReminders = () =>
  device.services.notifications.scheduled.map(
    ({ timestamp, title }) => `${new Date(timestamp).toISOString()} ${title}`,
  );

async function sendMessage() {
  server.messages = [buildMessage()];
  server.publishEvent({ type: 'resourceChanged', resource: 'messages' });
  await advanceTime();
}

async function runThunk(thunk) {
  await device.store.dispatch(thunk);
  await advanceTime(SEND_DELAY_MS);
}

async function publishTrip(overrides) {
  server.trips = [buildTrip(overrides)];
  await device.setForeground(true);
}

beforeEach(async () => {
  server = new FakeServer();
  device = await createSignedInDevice(server);
  await runThunk(turnPushOn());
});

test('a message that arrives by socket and by background fetch notifies once', async () => {
  await sendMessage();

  await device.store.runSaga(runBackgroundSync);

  expect(getDisplayedTitles()).toEqual(['Dinner at seven']);
  expect(selectMessages(device.store.getState())).toHaveLength(1);
});

test('a message that a push channel repeats notifies once', async () => {
  const push = new FakePush();
  push.deliverMessage(buildMessage());
  push.deliverMessage(buildMessage());

  await device.launchApp(services => Object.assign(services, { createPushChannel: () => push }));

  expect(getDisplayedTitles()).toEqual(['Dinner at seven']);
});

test('a new sign-in does not notify for old messages', async () => {
  await runThunk(signOut());
  server.messages = [buildMessage()];

  await device.signIn();

  expect(getDisplayedTitles()).toEqual([]);
});

test('a displayed message is reported to the server', async () => {
  await sendMessage();

  expect(
    server.getRequests('PUT /messages/message-1/receipt').map(request => request.body),
  ).toEqual([{ read: false }]);
});

test('with notifications denied, the inbox fills without a notification', async () => {
  device.services.notifications.isAllowed.setValue(false);

  await sendMessage();

  expect([selectMessages(device.store.getState()).length, getDisplayedTitles()]).toEqual([1, []]);
});

test('turning notifications off removes the registered device', async () => {
  const { token } = server.getRequests('POST /devices')[0].body;

  await runThunk(turnPushOff());

  expect(server.getRequests(`DELETE /devices/${token}`)).toHaveLength(1);
});

describe('a background task in a new process, without React or timers,', () => {
  let journalTable;

  beforeEach(async () => {
    journalTable = new FakeTable(server, '/journal');
    device.store.dispatch(writeEntryText({ tripId: 'trip-1', dayIndex: 1 }, 'Queued'));
    await advanceTime();
    server.messages = [buildMessage()];
    device.launchApp(({ lifecycle }) => lifecycle.isInForeground.setValue(false));
  });

  test('has sent the queue when it finishes', async () => {
    await device.store.runSaga(runBackgroundSync);

    expect(journalTable.listRecords()).toMatchObject([{ text: 'Queued' }]);
  });

  test('notifies once for a new message', async () => {
    await device.store.runSaga(runBackgroundSync);
    await device.store.runSaga(runBackgroundSync);

    expect(getDisplayedTitles()).toEqual(['Dinner at seven']);
  });
});

test('a background task finishes only after its notification is displayed', async () => {
  server.messages = [buildMessage()];

  await device.store.runSaga(runBackgroundSync);

  expect(getDisplayedTitles()).toEqual(['Dinner at seven']);
});

describe('the foreground service', () => {
  test('delivers a message while the app is in the background', async () => {
    await device.setForeground(false);

    await sendMessage();

    expect(getDisplayedTitles()).toEqual(['Dinner at seven']);
  });

  test.each([
    ['2027-05-08T12:00Z', false],
    ['2027-05-09T12:00Z', true],
    ['2027-05-15T12:00Z', false],
  ])('at %s, for a trip from 10 to 14 May, runs: %s', async (instant, isExpected) => {
    jest.setSystemTime(Date.parse(instant));

    await device.setForeground(true);

    expect(device.services.notifications.isServiceRunning).toBe(isExpected);
  });
});

describe('reminders', () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-05-01T12:00Z'));
    await publishTrip({ meetingPoints: [buildMeetingPoint()] });
  });

  test('come the evening before departure and 30 minutes before each meeting, in local time', () => {
    expect(getReminders()).toEqual([
      '2027-05-09T16:00:00.000Z Your coach leaves tomorrow at 06:30',
      '2027-05-10T04:00:00.000Z Be at the bus by 06:30',
      '2027-05-12T10:30:00.000Z Be at the bus by 13:00',
    ]);
  });

  test('follow a changed meeting time', async () => {
    await publishTrip({ meetingPoints: [buildMeetingPoint({ time: '2027-05-12T12:00:00Z' })] });

    expect(getReminders().slice(2)).toEqual(['2027-05-12T11:30:00.000Z Be at the bus by 14:00']);
  });

  test.each([
    ['a cancellation', () => publishTrip({ status: 'cancelled' })],
    ['turning notifications off', () => runThunk(turnPushOff())],
    ['sign-out', () => runThunk(signOut())],
  ])('end with %s', async (_name, causeEnd) => {
    await causeEnd();

    expect(getReminders()).toEqual([]);
  });
});

test('the earlier messages of a newly linked booking do not notify', async () => {
  server.messages = [buildMessage({ sentAt: '2027-04-01T10:00:00Z' })];

  await device.setForeground(true);

  expect(getDisplayedTitles()).toEqual([]);
});

test('background fetch waits for its own refresh, not one that was already running', async () => {
  server.delayResponses('GET /messages', 2_000);
  await device.setForeground(true);
  server.messages = [buildMessage()];

  const titlesAtEnd = device.store.runSaga(runBackgroundSync).then(getDisplayedTitles);
  await advanceTime(6_000);

  expect(await titlesAtEnd).toEqual(['Dinner at seven']);
});

test("an expired session's notifications are removed when another account signs in", async () => {
  await sendMessage();
  server.endSessions();
  await device.setForeground(true);

  await device.signIn('bob@example.com');
  await advanceTime();

  expect(getDisplayedTitles()).toEqual([]);
});
