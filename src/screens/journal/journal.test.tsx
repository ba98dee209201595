import { act, screen } from '@testing-library/react-native';

import { buildTrip, buildUpcomingTrip } from '../../../dev/testing/builders';
import { buildErrorResponse, FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import {
  advanceScreenTime,
  fillField,
  pressControl,
  pressDialogButton,
  renderSignedInApp,
} from '../../../dev/testing/rendering';
import { SEND_DELAY_MS } from '../../store/sync/saga';

const CONFLICT_COPY = { id: 'copy-1', text: 'From the tablet', photos: [] };

let device, journalTable;

const getEditorText = () => screen.getByLabelText('Your day').props.value;

async function openJournal({ trip = buildTrip(), entry = {} } = {}) {
  const server = new FakeServer();
  journalTable = new FakeTable(server, '/journal');
  journalTable.insertRecord({
    id: 'entry-1',
    tripId: 'trip-1',
    dayIndex: 1,
    text: 'Stored text',
    photos: [],
    ...entry,
  });
  device = await renderSignedInApp([trip], server);
  await pressControl('Journal', 'tab');
}

async function openFirstDay(entry) {
  await openJournal({ entry });
  await pressControl(/Day 1/);
}

test('an upcoming trip says when writing opens', async () => {
  await openJournal({ trip: buildUpcomingTrip() });

  expect(screen.getByRole('alert')).toHaveTextContent(/Writing opens on 31 May/);
});

test("History opens a past trip's journal for editing", async () => {
  await openJournal({ trip: buildTrip({ endDate: '2027-05-11' }) });
  await pressControl('Trips', 'tab');
  await pressControl('History', 'radio');
  await pressControl(/Lake Garda/);
  await pressControl(/Day 1/);

  await fillField('Your day', 'Added at home');
  await advanceScreenTime(SEND_DELAY_MS);

  expect(journalTable.listRecords()[0].text).toBe('Added at home');
});

test('an emoji counts as one character', async () => {
  await openFirstDay();

  await fillField('Your day', '😀'.repeat(5000));

  expect(screen.getByText('5,000/5,000')).toBeOnTheScreen();
});

test('input beyond the limit is refused and the text is kept', async () => {
  await openFirstDay();

  await fillField('Your day', 'x'.repeat(5001));

  expect(screen.getByRole('alert')).toHaveTextContent(/a day holds 5,000 characters/);
  expect(getEditorText()).toBe('Stored text');
});

test('text that could not be stored is not called saved', async () => {
  await openFirstDay();
  device.services.storage.isWritable = false;

  await fillField('Your day', 'Disk full');
  await advanceScreenTime(1_000);

  expect(screen.queryByText(/· saved/)).toBeNull();
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering the deletion dialog with %s leaves %d entries', async (answer, expectedCount) => {
  await openFirstDay();

  await pressControl('Delete');
  await pressDialogButton(answer);
  await advanceScreenTime(SEND_DELAY_MS);

  expect(journalTable.listRecords()).toHaveLength(expectedCount);
});

test('a conflict copy can be added to the entry', async () => {
  await openFirstDay({ conflictCopies: [CONFLICT_COPY] });

  await pressControl('Add to my entry');

  expect(getEditorText()).toBe('Stored text\n\nFrom the tablet');
});

test('a discarded conflict copy is reported to the server', async () => {
  await openFirstDay({ conflictCopies: [CONFLICT_COPY] });

  await pressControl('Discard');
  await pressDialogButton('Discard');
  await advanceScreenTime(SEND_DELAY_MS);

  expect(device.server.getRequests('PUT /journal/*')[0].body.resolvedConflictIds).toEqual([
    'copy-1',
  ]);
});

test('a photo that is added offline is marked as waiting', async () => {
  await openFirstDay();
  await act(() => device.setOnline(false));

  await pressControl('Take a photo');

  expect(screen.getByText('Waiting')).toBeOnTheScreen();
});

test('the viewer removes a photo', async () => {
  await openFirstDay({ photos: [{ key: 'first' }, { key: 'second' }] });
  await pressControl('Photo 2 of 2');

  await pressControl('Remove photo');
  await pressDialogButton('Remove photo');
  await advanceScreenTime(SEND_DELAY_MS);

  expect(journalTable.listRecords()[0].photos).toEqual([{ key: 'first' }]);
});

test('a rejected entry is shown with its text and the reason', async () => {
  await openFirstDay();
  device.server.setHandler('PUT /journal/*', () => buildErrorResponse(400, 'day_out_of_range'));
  await fillField('Your day', 'Keep this text');
  await advanceScreenTime(SEND_DELAY_MS);

  await pressControl(/1 change not sent/);

  expect(screen.getByText('Keep this text')).toBeOnTheScreen();
  expect(screen.getByText('This day is no longer part of the trip.')).toBeOnTheScreen();
});

test('a reopened entry is not labelled as saved while writes fail', async () => {
  await openJournal();
  await pressControl(/Day 1/);
  device.services.storage.isWritable = false;
  await fillField('Your day', 'Unsaved');
  await advanceScreenTime(1_000);
  await pressControl('Done');

  await pressControl(/Day 1/);

  expect(screen.queryByText(/· saved/i)).toBeNull();
});
