import { randomUUID } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/testing/FakeServer';
import {
  advanceScreenTime,
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing/rendering';
import { TestDevice } from '../../../dev/testing/TestDevice';

let server;

const stallResponse = () => new Promise(() => {});

async function submitCredentials(buttonName) {
  await fillField('E-mail', 'ingrid@example.com');
  await fillField('Password', randomUUID());
  await pressControl(buttonName);
}

beforeEach(async () => {
  const device = new TestDevice();
  server = device.server;
  await device.launchApp();
  await renderApp(device);
});

test('signing in leads to Trips', async () => {
  await submitCredentials('Sign in');

  expect(screen.getByText('Lake Garda')).toBeOnTheScreen();
});

test('a missing password is named', async () => {
  await pressControl('Sign in');

  expect(screen.getByText('Enter your password.')).toBeOnTheScreen();
});

test('wrong credentials get one message for both fields', async () => {
  server.setHandler('POST /auth/login', () => buildErrorResponse(401, 'invalid_credentials'));

  await submitCredentials('Sign in');

  expect(screen.getByRole('alert')).toHaveTextContent(/The e-mail or password is not right/);
});

test('the button is busy while the server is slow', async () => {
  server.setHandler('POST /auth/login', stallResponse);

  await submitCredentials('Sign in');

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy();
});

test('a sign-in can be retried after the 15 second timeout', async () => {
  server.setNextHandler('POST /auth/login', stallResponse);
  await submitCredentials('Sign in');
  await advanceScreenTime(15_000);

  await pressControl('Retry');

  expect(screen.getByText('Lake Garda')).toBeOnTheScreen();
});

test('a new account continues with Link booking', async () => {
  server.trips = [];
  await pressControl(/First time here/);

  await submitCredentials('Create account');

  expect(screen.getByLabelText('Booking number')).toBeOnTheScreen();
});

test("a taken e-mail is the e-mail field's error", async () => {
  server.setHandler('POST /auth/register', () => buildErrorResponse(400, 'email_taken', 'email'));
  await pressControl(/First time here/);

  await submitCredentials('Create account');

  expect(screen.getByHintText(/already an account/)).toBe(screen.getByLabelText('E-mail'));
});

test('Forgot password sends the e-mail that was typed on Sign-in', async () => {
  await fillField('E-mail', 'ingrid@example.com');
  await pressControl('Forgot your password?');

  await pressControl('Send link');

  expect(server.getRequests('POST /auth/forgot')[0].body).toEqual({ email: 'ingrid@example.com' });
});
