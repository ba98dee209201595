import { expect, test } from './support/fixtures';

test('a changed phone number appears as a pending request', async ({ signedInPhone: phone }) => {
  await phone.pressControl('More', 'tab');
  await phone.pressControl(/My data/);
  await phone.pressControl('Edit');

  await phone.fillField('Phone', '+49 171 3920045');
  await phone.pressControl('Send changes');

  await expect(phone.getText('+49 171 3920045')).toBeVisible();
  await expect(phone.getText('Pending')).toBeVisible();
});

test('the phone erases its copy when staff complete a deletion request', async ({
  phone,
  page,
  adminPage,
  demo,
}) => {
  await phone.signIn(demo.logins.newTraveller);
  await phone.pressControl('Back');
  await phone.pressControl('More', 'tab');
  await phone.pressControl(/Request data deletion/);
  await phone.pressControl('Request data deletion');
  await phone.pressDialogButton('Request deletion');
  await phone.getText('Your request is pending').waitFor();

  await adminPage.goto(`/admin/privacy/deletionrequest/?q=${demo.logins.newTraveller.email}`);
  await adminPage.getByRole('link', { name: /ago/ }).click();
  await adminPage.getByRole('button', { name: /Delete the traveller/ }).click();

  await expect
    .poll(() =>
      page.evaluate(() => Object.keys(localStorage).filter(key => key.includes('/accounts/'))),
    )
    .toEqual([]);
});
