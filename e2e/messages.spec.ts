import { expect, test } from './support/fixtures';

test('a message to a killed app notifies, and its tap opens the trip and marks it read', async ({
  signedInPhone: phone,
  page,
  adminPage,
  demo,
}) => {
  await Promise.all([phone.waitForWrite('/devices'), phone.pressControl('Yes, tell me')]);
  await phone.setSwitch('App state', 'Background');
  await page.goto('about:blank');

  await adminPage.goto(`/admin/messaging/message/add/?trip=${demo.trips.garda.id}`);
  await adminPage.getByLabel('Title').fill('The boat leaves later');
  await adminPage.locator('[name=body]').fill('We now sail at noon.');
  await adminPage.locator('[name=_continue]').click();
  // The system starts the app in the background, as it does for a background fetch.
  await phone.launchApp();
  await page.waitForFunction(
    () => window.preview.services.notifications.displayed.value.length === 1,
  );
  await phone.setSwitch('App state', 'Foreground');
  await page.evaluate(() => {
    const { notifications } = window.preview.services;
    notifications.tapNotification(notifications.displayed.value[0]);
  });

  await expect(phone.getText('Ongoing')).toBeVisible();
  await expect(phone.getText('We now sail at noon.')).toBeVisible();
  await expect
    .poll(() => adminPage.reload().then(() => adminPage.locator('.state').textContent()))
    .toBe('Read');
});

test('a cancelled tour moves to History in an open app', async ({
  signedInPhone: phone,
  page,
  adminPage,
  demo,
}) => {
  await phone.pressControl('History', 'radio');

  await adminPage.goto(`/admin/trips/tour/${demo.trips.prague.tourId}/change/`);
  await adminPage.getByLabel('Cancelled').check();
  await adminPage.locator('[name=_save]').click();

  await expect(page.getByRole('button', { name: /Golden Prague/ })).toContainText('Cancelled');
});
