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
import { SEND_DELAY_MS } from '../../store/sync/saga';

const CASTLE = {
  id: '1',
  name: 'Castello Scaligero',
  locality: 'Sirmione',
  category: 'sight',
  lat: 45.4924,
  lon: 10.6084,
};

let device, poiTable;

async function sendChanges() {
  await advanceScreenTime(SEND_DELAY_MS);
  return poiTable.listRecords();
}

beforeEach(async () => {
  const server = new FakeServer();
  server.setHandler('GET /places', () => ({ body: [CASTLE] }));
  poiTable = new FakeTable(server, '/pois');
  poiTable.insertRecord({
    id: 'poi-1',
    tripId: 'trip-1',
    name: 'Bakery',
    note: '',
    lat: 45.49,
    lon: 10.6,
  });
  device = await renderSignedInApp(undefined, server);
  device.services.location.mode.setValue('precise');
  await pressControl('Bus', 'tab');
});

test('a search result can be saved', async () => {
  await pressControl('Add place');
  await fillField('Search for a place', 'caste');
  await advanceScreenTime(300);

  await pressControl(/Castello Scaligero/);
  await pressControl('Save place');

  expect((await sendChanges())[1]).toMatchObject({
    name: CASTLE.name,
    lat: CASTLE.lat,
    lon: CASTLE.lon,
  });
});

test('the current position can be saved offline', async () => {
  await act(() => device.setOnline(false));
  await pressControl('Add place');

  await pressControl('Where I am');
  await fillField('Name', 'Bench');
  await pressControl('Save place');

  expect(screen.getByRole('button', { name: 'Navigate to Bench' })).toBeOnTheScreen();
});

test('a place needs a location', async () => {
  await pressControl('Add place');
  await fillField('Name', 'Nowhere');

  await pressControl('Save place');

  expect(screen.getByText('Choose where the place is.')).toBeOnTheScreen();
});

test('closing with unsaved input asks first', async () => {
  await pressControl('Add place');
  await fillField('Name', 'Half typed');

  await act(() => pressControl('Close'));

  expect(screen.getByText('Discard what you entered?')).toBeOnTheScreen();
});

test('a place can be renamed', async () => {
  await pressControl(/^Bakery/);

  await fillField('Name', 'Best bakery');
  await pressControl('Save place');

  expect(await sendChanges()).toMatchObject([{ name: 'Best bakery', lat: 45.49 }]);
});

test('a place can be deleted', async () => {
  await pressControl(/^Bakery/);

  await pressControl('Delete');
  await pressDialogButton('Delete');

  expect(await sendChanges()).toEqual([]);
});
