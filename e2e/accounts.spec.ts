import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';

async function submitBooking(phone, bookingNumber, surname) {
  await phone.fillField('Booking number', bookingNumber);
  await phone.fillField('Surname', surname);
  await phone.pressControl('Link booking');
}

test('a linked booking appears with its seat and departure time', async ({ phone, demo }) => {
  await phone.signIn(demo.logins.newTraveller);

  await submitBooking(phone, demo.trips.unlinked.bookingNumber, 'Schroeder');

  await expect(phone.page.getByRole('button', { name: /Golden Prague/ })).toContainText(
    /07:15.*12A/,
  );
});

test('a wrong surname links nothing', async ({ phone, demo }) => {
  await phone.signIn(demo.logins.newTraveller);

  await submitBooking(phone, demo.trips.unlinked.bookingNumber, 'Miller');

  await expect(phone.getText('Booking not found')).toBeVisible();
  await phone.launchApp();
  await expect(phone.getText('No booked trips yet')).toBeVisible();
});

test('a self-registered booker gets the confirmation with the date of birth', async ({
  phone,
  demo,
}) => {
  await phone.pressControl(/First time here/);
  await phone.fillField('E-mail', `${randomUUID()}@example.com`);
  await phone.fillField('Password', randomUUID());
  await phone.pressControl('Create account');
  await submitBooking(phone, demo.trips.unlinked.bookingNumber, 'Schröder');

  await phone.fillField('Day', '21');
  await phone.fillField('Month', '11');
  await phone.fillField('Year', '1949');
  await phone.pressControl('Yes, I booked it');

  await phone.pressControl(/Golden Prague/);
  await phone.pressControl(/Documents/);
  await expect(phone.getText('Booking confirmation')).toBeVisible();
});

test('the mailed link replaces a forgotten password', async ({ phone, page, demo, request }) => {
  const login = { email: demo.logins.traveller.email, password: randomUUID() };
  await phone.pressControl('Forgot your password?');
  await phone.fillField('E-mail', login.email);
  await phone.pressControl('Send link');
  await phone.getText('Check your e-mail').waitFor();
  const [mailBody] = await (
    await request.get('/e2e/mail', { params: { recipient: login.email } })
  ).json();

  await page.goto(mailBody.match(/http\S+/)[0]);
  await page.getByLabel('New password').fill(login.password);
  await page.getByLabel('Repeat the password').fill(login.password);
  await phone.pressControl('Save password');
  await phone.getText('Your password is saved').waitFor();

  await phone.launchApp();
  await phone.signIn(login);
  await expect(phone.getText('Lake Garda and Verona')).toBeVisible();
});

test('signing out returns to Sign-in', async ({ signedInPhone: phone }) => {
  await phone.pressControl('More', 'tab');

  await phone.pressControl(/Sign out/);
  await phone.pressDialogButton('Sign out');

  await expect(phone.getText('Forgot your password?')).toBeVisible();
});
