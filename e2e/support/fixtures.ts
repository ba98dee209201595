import { expect, type Page, test as baseTest } from '@playwright/test';

import accounts from '../../dev/accounts.json';
import { type Login, Phone } from './Phone';

/** A copy of the demo data that belongs to one test. */
export interface Demo {
  logins: Record<keyof typeof accounts, Login>;
  trips: Record<
    string,
    { id: string; bookingNumber: string; tourId: string; trackerSecret: string }
  >;
}

interface Fixtures {
  demo: Demo;
  /** The launched app, on Sign-in. */
  phone: Phone;
  /** The app on Trips, signed in as the traveller with an ongoing trip. */
  signedInPhone: Phone;
  /** A desktop browser that is signed in to the admin as the administrator. */
  adminPage: Page;
}

export async function signInToAdmin(page: Page, { email, password }: Login) {
  await page.goto('/admin/');
  await page.locator('input[name=username]').fill(email);
  await page.locator('input[name=password]').fill(password);
  await page.keyboard.press('Enter');
  await page.waitForURL('/admin/');
}

export const test = baseTest.extend<Fixtures>({
  demo: async ({ request }, provide) => {
    const { emails, trips } = await (
      await request.post('/e2e/demo-copies', { timeout: 90_000 })
    ).json();
    const logins = Object.entries(accounts).map(([role, { password }]) => [
      role,
      { email: emails[role], password },
    ]);
    await provide({ logins: Object.fromEntries(logins), trips });
  },

  // Depends on demo, so that the operator exists when the app starts.
  phone: async ({ page, demo: _demo }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error));
    const phone = new Phone(page);
    await phone.launchApp();
    await provide(phone);
    expect(uncaughtErrors).toEqual([]);
  },

  signedInPhone: async ({ phone, demo }, provide) => {
    await phone.signIn(demo.logins.traveller);
    await expect(phone.getText('Lake Garda and Verona')).toBeVisible();
    await provide(phone);
  },

  adminPage: async ({ browser, demo }, provide) => {
    const context = await browser.newContext({ viewport: { width: 1280, height: 860 } });
    const page = await context.newPage();
    await signInToAdmin(page, demo.logins.administrator);
    await provide(page);
    await context.close();
  },
});

export { expect };
