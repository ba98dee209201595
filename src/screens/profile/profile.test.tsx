import { screen } from '@testing-library/react-native';

import { buildProfile } from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const CUSTOMER = {
  firstName: 'Ingrid',
  lastName: 'Bauer',
  birthDate: null,
  street: 'Lindenallee 4',
  postalCode: '01067',
  city: 'Dresden',
  country: 'Germany',
  phone: '',
  email: '',
};

let server;

const getSentFields = () =>
  server.getRequests('POST /profile/change-requests').map(request => request.body.fields);

beforeEach(async () => {
  server = new FakeServer();
  server.profile = buildProfile({ customer: CUSTOMER });
  await renderSignedInApp(undefined, server);
  await pressControl('More', 'tab');
  await pressControl(/My data/);
  await pressControl('Edit');
});

test('only changed fields are sent', async () => {
  await fillField('Town', 'Leipzig ');
  await fillField('Surname', 'Bauer ');

  await pressControl('Send changes');

  expect(getSentFields()).toEqual([{ city: 'Leipzig' }]);
});

test('an unchanged form sends nothing', async () => {
  await pressControl('Send changes');

  expect(getSentFields()).toEqual([]);
});

test('an invalid phone number is explained', async () => {
  await fillField('Phone', 'ask my son');

  await pressControl('Send changes');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter a phone number/);
});
