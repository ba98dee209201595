import { defineCapture } from './defineCapture';

defineCapture('trips', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.getText('Lake Garda and Verona').waitFor();
  await captureScreen('trips-notification-prompt');
  await phone.pressControl(t('notifications.turnOn'));
  await captureScreen('trips');
  await phone.pressControl(/Lake Garda/);
  await captureScreen('trip-detail');
  await phone
    .getText('Werner Müller')
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen('trip-detail-scrolled');
  await phone.pressControl(t('common.back'));
  await phone.pressControl(t('trips.segments.history'), 'radio');
  await captureScreen('trips-history');
  await phone.setSwitch('Network', 'Offline');
  await phone.pressControl(t('trips.segments.current'), 'radio');
  await captureScreen('trips-offline');
});

defineCapture('trips before the first response', async ({ phone, demo, t, captureScreen }) => {
  let failRequests;
  const failureSignal = new Promise(resolve => (failRequests = resolve));
  await phone.page.route('**/api/v1/trips', async route => {
    await failureSignal;
    await route.fulfill({ status: 500, json: { code: 'server_error' } });
  });
  await phone.signIn(demo.logins.traveller);
  await captureScreen('trips-loading');
  failRequests();
  await phone.getText(t('trips.loadFailed')).waitFor();
  await captureScreen('trips-failed');
});

defineCapture('documents', async ({ phone, demo, t, captureScreen }) => {
  await phone.page.route('**/documents/*/file', route => route.abort(), { times: 1 });
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(/Lake Garda/);
  await phone.pressControl(new RegExp(t('documents.title')));
  await phone.getText(t('documents.saved')).nth(1).waitFor();
  await captureScreen('documents');
  await phone.pressControl(/Hotel voucher/);
  await phone.page.getByRole('img', { name: /voucher/ }).waitFor();
  await captureScreen('documents-viewer');

  await phone.setSwitch('Network', 'Offline');
  await phone.launchApp();
  await phone.pressControl(t('trips.segments.history'), 'radio');
  await phone.pressControl(/Tuscan/);
  // A past trip opens on its journal, whose first row leads to the trip.
  await phone.pressControl(/Tuscan/);
  await phone.pressControl(new RegExp(t('documents.title')));
  await phone.pressControl(/Booking confirmation/);
  await captureScreen('documents-viewer-failed');
});

defineCapture('more', async ({ phone, demo, t, captureScreen }) => {
  await phone.signIn(demo.logins.traveller);
  await phone.pressControl(t('emergency.sosLabel'));
  await captureScreen('emergency');
  await phone.pressControl(t('common.close'));
  await phone.pressControl(t('common.tabs.MoreTab'), 'tab');
  await captureScreen('more');
  await phone.getText(t('more.signOut')).evaluate(element => element.scrollIntoView());
  await captureScreen('more-scrolled');
});
