import { readFileSync } from 'node:fs';

import { expect, signInToAdmin, test } from './support/fixtures';

test('a traveller opens the voucher of a booking that the office imported', async ({
  phone,
  browser,
  demo,
}) => {
  const officePage = await browser.newPage({ viewport: { width: 1280, height: 860 } });
  await officePage.setContent('<h1>Voucher for Tuscany</h1>');
  const voucher = {
    name: 'voucher-BW-28102.pdf',
    mimeType: 'application/pdf',
    buffer: await officePage.pdf(),
  };
  const bookings = readFileSync('docs/bookings.csv', 'utf8').replaceAll(
    '2028',
    String(new Date().getFullYear() + 1),
  );
  await signInToAdmin(officePage, demo.logins.office);
  await officePage.getByRole('link', { name: 'Import bookings' }).click();
  await officePage.waitForLoadState();
  await officePage
    .getByLabel('Booking file')
    .setInputFiles({ name: 'bookings.csv', mimeType: 'text/csv', buffer: Buffer.from(bookings) });
  await officePage.getByRole('button', { name: 'Import' }).click();
  await officePage.getByText('Imported.').waitFor();
  await officePage.getByRole('link', { name: 'Upload documents' }).click();
  await officePage.locator('[name=document_type]').selectOption('voucher');
  await officePage.getByLabel('Title').fill('Hotel voucher');
  await officePage.getByLabel('PDF files').setInputFiles(voucher);
  await officePage.getByRole('button', { name: 'Upload', exact: true }).click();

  await phone.signIn(demo.logins.newTraveller);
  await phone.fillField('Booking number', 'BW-28102');
  await phone.fillField('Surname', 'van der Berg');
  await phone.pressControl('Link booking');
  await phone.pressControl('No, someone else booked');
  await phone.pressControl(/Tuscan hill towns.*Rosenheim/);
  await phone.pressControl(/Documents/);
  await phone.pressControl(/Hotel voucher/);

  await expect(phone.page.getByRole('img', { name: /oucher for T/ })).toBeVisible();
});
