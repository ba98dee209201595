import { expect, test } from './support/fixtures';

test('the book contains text that was typed a moment before', async ({
  signedInPhone: phone,
  page,
}) => {
  await phone.pressControl('Journal', 'tab');
  await phone.pressControl(/Day 3/);
  await phone.fillField('Your day', 'Café at #1 *pier*');
  await phone.pressControl('Done');

  await phone.pressControl('Save as PDF');

  await expect(page.getByRole('img', { name: /Café at #1 \*pier\*/ })).toBeAttached();
});
