import { expect, test } from './support/fixtures';

async function openVoucher(phone) {
  await phone.pressControl(/Lake Garda/);
  await phone.pressControl(/Documents/);
  await phone.pressControl(/Hotel voucher/);
}

test('a voucher opens from the cache in airplane mode', async ({ signedInPhone: phone, page }) => {
  const voucherPage = page.getByRole('img', { name: /show this voucher/ });
  await openVoucher(phone);
  await voucherPage.waitFor();
  await phone.setSwitch('Network', 'Offline');
  await phone.launchApp();

  await openVoucher(phone);

  await expect(voucherPage).toBeVisible();
});
