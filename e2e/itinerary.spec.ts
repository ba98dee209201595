import { expect, test } from './support/fixtures';

test("the programme opens on today, with tonight's hotel, after an offline relaunch", async ({
  signedInPhone: phone,
}) => {
  await phone.setSwitch('Network', 'Offline');
  await phone.launchApp();

  await phone.pressControl(/Lake Garda/);
  await phone.pressControl(/Programme/);

  await expect(phone.getText('Sirmione and a boat trip')).toBeVisible();
  await expect(phone.getText('Hotel Oliveto')).toBeVisible();
});
