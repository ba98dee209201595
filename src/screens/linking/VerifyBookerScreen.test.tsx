import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../dev/testing/builders';
import { buildErrorResponse } from '../../../dev/testing/FakeServer';
import { fillField, pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const VERIFICATION_ROUTE = 'POST /profile/verification';

let server;

async function submitBirthDate(day, month, year) {
  await fillField('Day', day);
  await fillField('Month', month);
  await fillField('Year', year);
  await pressControl('Yes, I booked it');
}

beforeEach(async () => {
  ({ server } = await renderSignedInApp([buildTrip({ canVerifyBooker: true })]));
  await pressControl(/Did you book this trip/);
});

test('the date of birth is sent in ISO format', async () => {
  await submitBirthDate('3', '4', '1954');

  expect(server.getRequests(VERIFICATION_ROUTE)[0].body).toEqual({
    tripId: 'trip-1',
    birthDate: '1954-04-03',
  });
});

test('a date that does not exist uses up no attempt', async () => {
  await submitBirthDate('31', '2', '1954');

  expect(server.getRequests(VERIFICATION_ROUTE)).toEqual([]);
});

test('a wrong date of birth is explained', async () => {
  server.setHandler(VERIFICATION_ROUTE, () =>
    buildErrorResponse(400, 'birth_date_mismatch', 'birthDate'),
  );

  await submitBirthDate('3', '4', '1954');

  expect(screen.getByText('This is not the date of birth on the booking.')).toBeOnTheScreen();
});

test('a fellow traveller is not asked again', async () => {
  await pressControl('No, someone else booked');

  expect(screen.queryByText('Did you book this trip?')).toBeNull();
});
