import { expect, test } from './support/fixtures';

test('a refresh with nothing changed gets only 304 responses', async ({
  signedInPhone: phone,
  page,
}) => {
  await phone.pressControl(/Golden Prague/);
  await phone.getText('3 of 3 saved').waitFor();
  await phone.launchApp();
  await page.waitForLoadState('networkidle');
  const statuses = new Set();
  page.on(
    'response',
    response => response.url().includes('/api/') && statuses.add(response.status()),
  );

  await phone.launchApp();
  await page.waitForLoadState('networkidle');

  expect([...statuses]).toEqual([304]);
});
