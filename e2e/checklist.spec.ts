import { expect, test } from './support/fixtures';

for (const network of ['Online', 'Offline']) {
  test(`one added and three checked items give 3/31 (${network})`, async ({
    signedInPhone: phone,
  }) => {
    await phone.pressControl(/Golden Prague/);
    await phone.getText('0/30 packed').waitFor();
    await phone.setSwitch('Network', network);
    await phone.pressControl(/Checklist/);

    await phone.pressControl('Add item');
    await phone.fillField('What to pack', 'Travel adapter');
    await phone.pressControl('Save');
    for (const label of ['Passport or ID card', 'Health insurance card', 'Neck pillow']) {
      await phone.pressControl(label, 'checkbox');
    }

    await expect(phone.getText('3/31 packed')).toBeVisible();
  });
}
