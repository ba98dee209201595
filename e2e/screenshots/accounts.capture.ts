import { randomUUID } from 'node:crypto';

import { defineCapture } from './defineCapture';

defineCapture('sign-in', async ({ phone, demo, t, captureScreen }) => {
  await phone.getText(/Bergwind Tours/).waitFor();
  await captureScreen('auth-sign-in');
  await phone.fillField(t('auth.email'), demo.logins.traveller.email);
  await phone.fillField(t('auth.password'), 'wrong');
  await phone.pressControl(t('auth.signIn'));
  await phone.getText(t('errors.invalid_credentials')).waitFor();
  await captureScreen('auth-sign-in-refused');
  await phone.pressControl(t('auth.forgotPassword'));
  await captureScreen('auth-forgot-password');
  await phone.pressControl(t('auth.sendLink'));
  await phone.getText(t('auth.resetSentTitle')).waitFor();
  await captureScreen('auth-forgot-password-sent');
});

defineCapture('first visit', async ({ phone, demo, t, captureScreen }) => {
  await phone.pressControl(t('auth.firstTime'));
  await captureScreen('auth-create-account');
  await phone.fillField(t('auth.email'), `${randomUUID()}@example.com`);
  await phone.fillField(t('auth.password'), randomUUID());
  await phone.pressControl(t('auth.createAccount'));
  await phone.getText(t('linking.intro')).waitFor();
  await phone.pressControl(t('common.back'));
  await captureScreen('trips-empty');
  await phone.pressControl(t('trips.segments.history'), 'radio');
  await captureScreen('trips-history-empty');

  await phone.pressControl(t('trips.linkBooking'));
  await phone.fillField(t('linking.bookingNumber'), demo.trips.unlinked.bookingNumber);
  await phone.fillField(t('linking.surname'), 'Miller');
  await phone.pressControl(t('linking.submit'));
  await phone.getText(t('errors.booking_not_found')).waitFor();
  await captureScreen('linking-not-found');
  await phone.fillField(t('linking.surname'), 'Schröder');
  await phone.pressControl(t('linking.submit'));
  await phone.getText(t('linking.birthDate')).waitFor();
  await captureScreen('linking-verification');
});
