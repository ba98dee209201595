import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import {
  advanceScreenTime,
  fillField,
  pressControl,
  pressDialogButton,
  renderSignedInApp,
} from '../../../dev/testing/rendering';
import { selectPackingProgress } from '../../store/checklist/selectors';
import { SEND_DELAY_MS } from '../../store/sync/saga';

let device, checklistTable;

const checkItem = index => pressControl(`Item ${index}`, 'checkbox');

async function openChecklist(itemCount = 3) {
  const server = new FakeServer();
  checklistTable = new FakeTable(server, '/checklist');
  for (let index = 0; index < itemCount; index++) {
    checklistTable.insertRecord({
      id: `item-${index}`,
      tripId: 'trip-1',
      category: 'Papers',
      label: `Item ${index}`,
      checked: false,
      sortOrder: index,
    });
  }
  device = await renderSignedInApp(undefined, server);
  await pressControl(/Lake Garda/);
  await pressControl(/Checklist/);
}

async function sendChanges() {
  await advanceScreenTime(SEND_DELAY_MS);
  return checklistTable.listRecords();
}

test('the count never decreases while slow responses arrive', async () => {
  await openChecklist();
  device.server.delayResponses('PUT /checklist/*', 2_000);
  const counts = [];
  device.store.subscribe(() =>
    counts.push(selectPackingProgress(device.store.getState(), 'trip-1').checked),
  );

  for (const index of [0, 1, 2]) {
    await checkItem(index);
    await advanceScreenTime(100);
  }
  await advanceScreenTime(10_000);

  expect(counts).toEqual([...counts].sort());
  expect([counts.at(-1), checklistTable.listRecords().filter(item => item.checked).length]).toEqual(
    [3, 3],
  );
});

test('checking one of 200 items renders one row', async () => {
  await openChecklist(200);
  const getPressHandlers = () =>
    screen.UNSAFE_getAllByProps({ role: 'checkbox' }).map(row => row.props.onPress);
  const previousHandlers = [...new Set(getPressHandlers())];

  await checkItem(1);

  // Each render of a row creates a new handler.
  expect(previousHandlers.filter(handler => !getPressHandlers().includes(handler))).toHaveLength(1);
});

test('checking one of 200 items sends one request', async () => {
  await openChecklist(200);
  device.server.requests.length = 0;

  await checkItem(1);
  await sendChanges();

  expect(device.server.requests.map(request => request.route)).toEqual(['PUT /checklist/item-1']);
});

test('an item can be added to a new category', async () => {
  await openChecklist(0);

  await pressControl('Add item');
  await fillField('What to pack', ' Swimsuit ');
  await pressControl('New category', 'radio');
  await fillField('Name of the category', 'Beach');
  await pressControl('Save');

  expect(await sendChanges()).toMatchObject([{ label: 'Swimsuit', category: 'Beach' }]);
});

test('an item can be renamed', async () => {
  await openChecklist(1);

  await pressControl('Edit Item 0');
  await fillField('What to pack', 'Passport');
  await pressControl('Save');

  expect(await sendChanges()).toMatchObject([{ label: 'Passport', category: 'Papers' }]);
});

test('a label of 81 characters is refused', async () => {
  await openChecklist();

  await pressControl('Add item');
  await fillField('What to pack', 'x'.repeat(81));
  await pressControl('Save');

  expect(screen.getByText('Please use at most 80 characters.')).toBeOnTheScreen();
});

test('a deletion can be undone after it was sent', async () => {
  await openChecklist(1);
  await pressControl('Edit Item 0');
  await pressControl('Delete');
  expect(await sendChanges()).toEqual([]);

  await pressControl('Undo');

  expect(await sendChanges()).toMatchObject([{ label: 'Item 0' }]);
});

test('resetting unchecks every item', async () => {
  await openChecklist();
  await checkItem(0);
  await checkItem(1);

  await pressControl('Reset ticks');
  await pressDialogButton('Reset ticks');

  expect(screen.getByText('0/3 packed')).toBeOnTheScreen();
});

test('a 201st item is refused', async () => {
  await openChecklist(200);

  await pressControl('Add item');

  expect(screen.getByText('Limit of 200 items reached')).toBeOnTheScreen();
});

describe('with two changes made offline', () => {
  beforeEach(async () => {
    await openChecklist();
    await act(() => device.setOnline(false));
    await checkItem(0);
    await checkItem(1);
  });

  test('the banner counts them', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/Offline · 2 changes waiting/);
  });

  test('signing out warns about them', async () => {
    await pressControl('More', 'tab');

    await pressControl(/Sign out/);

    expect(screen.getByText(/2 changes have not been sent/)).toBeOnTheScreen();
  });
});
