import { screen } from '@testing-library/react-native';

import { buildMeetingPoint, buildTrip } from '../../../dev/testing/builders';
import { advanceScreenTime, pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const HOTEL = {
  name: 'Hotel Oliveto',
  address: 'Via del Lago 8',
  phone: '+39 045 000108',
  lat: 45.5468,
  lon: 10.7205,
};
const TRIP = buildTrip({
  guide: { name: 'Anna Keller', phone: '+49 171 3920011' },
  meetingPoints: [buildMeetingPoint()],
  itinerary: [
    { dayIndex: 3, title: 'Sirmione', description: '', hotel: HOTEL },
    { dayIndex: 4, title: 'Monte Baldo', description: '', hotel: null },
  ],
});

let device;

const getOpenedUrl = () => device.services.linking.lastOpenedUrl.value;

async function openBusAt(instant) {
  jest.setSystemTime(Date.parse(instant));
  device.services.location.mode.setValue('precise');
  await pressControl('Bus', 'tab');
  await advanceScreenTime();
}

beforeEach(async () => {
  device = await renderSignedInApp([TRIP]);
});

test("another day does not list today's meeting", async () => {
  await pressControl(/Lake Garda/);
  await pressControl(/Programme/);

  await pressControl(/13 May/, 'radio');

  expect(screen.getByText('Monte Baldo')).toBeOnTheScreen();
  expect(screen.queryByText(/Harbour/)).toBeNull();
});

test('the hotel can be called', async () => {
  await pressControl(/Lake Garda/);
  await pressControl(/Programme/);

  await pressControl('Call Hotel Oliveto');

  expect(getOpenedUrl()).toBe('tel:+39045000108');
});

test('the guide can be called from Trip detail', async () => {
  await pressControl(/Lake Garda/);

  await pressControl('Call Anna Keller');

  expect(getOpenedUrl()).toBe('tel:+491713920011');
});

test('an empty journal day shows its itinerary title', async () => {
  await pressControl('Journal', 'tab');

  expect(screen.getByRole('button', { name: /Day 4/ })).toHaveTextContent(/Monte Baldo/);
});

test("tonight's hotel is still on the map after midnight", async () => {
  await openBusAt('2027-05-12T23:00Z');

  expect(screen.getByTestId('marker-hotel', { includeHiddenElements: true })).toBeOnTheScreen();
});

test.each([
  ['10:51', 0],
  ['10:53', 1],
])(
  'at %s, 8 minutes from a meeting at 11:00, Bus has %d call buttons',
  async (time, expectedCount) => {
    await openBusAt(`2027-05-12T${time}Z`);

    expect(screen.queryAllByRole('button', { name: /Call Anna Keller/ })).toHaveLength(
      expectedCount,
    );
  },
);
