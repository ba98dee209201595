import { expect, test } from './support/fixtures';

test("the dialer opens with the trip's number while offline", async ({ signedInPhone: phone }) => {
  await phone.setSwitch('Network', 'Offline');

  await phone.pressControl(/SOS/);
  await phone.pressControl('Call Bergwind Tours');

  expect(await phone.getOpenedUrl()).toBe('tel:+498999998112');
});

test('the receipt changes when staff acknowledge the report', async ({
  signedInPhone: phone,
  adminPage,
  demo,
}) => {
  await phone.pressControl(/SOS/);
  await phone.pressControl('Send my location');
  await phone.getText(/Location sent at/).waitFor();

  await adminPage.goto(`/admin/emergencies/emergencyreport/?q=${demo.trips.garda.bookingNumber}`);
  await adminPage.getByRole('link', { name: 'Helga Müller' }).click();
  await adminPage.getByRole('button', { name: 'Acknowledge' }).click();

  await expect(phone.getText('Your tour operator has seen it.')).toBeVisible();
});
