import { expect, test } from './support/fixtures';

const DARK_THEME_TEXT_COLOR = 'rgb(238, 241, 240)';

test.beforeEach(async ({ signedInPhone: phone }) => {
  await phone.pressControl('More', 'tab');
  await phone.pressControl('Dark', 'radio');
});

test('the dark theme applies to a screen that was already open', async ({ phone, page }) => {
  await phone.pressControl('Trips', 'tab');

  await expect(page.getByRole('heading', { name: 'Trips' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});

test('the dark theme survives a restart', async ({ phone, page }) => {
  await phone.launchApp();

  await expect(page.getByRole('heading', { name: 'Trips' })).toHaveCSS(
    'color',
    DARK_THEME_TEXT_COLOR,
  );
});
