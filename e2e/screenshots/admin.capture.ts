import { randomUUID } from 'node:crypto';

import { expect, signInToAdmin, test } from '../support/fixtures';

const VIEWPORTS = { desktop: { width: 1360, height: 760 }, phone: { width: 390, height: 844 } };

for (const [device, viewport] of Object.entries(VIEWPORTS)) {
  test(`admin on a ${device}`, async ({ page, request, demo }) => {
    const { access } = await (
      await request.post('/api/v1/auth/login', { data: demo.logins.traveller })
    ).json();
    const postAsTraveller = (path, data) =>
      request.post(`/api/v1${path}`, {
        data: { id: randomUUID(), ...data },
        headers: { Authorization: `Bearer ${access}` },
      });
    await postAsTraveller('/emergency', {
      tripId: demo.trips.garda.id,
      lat: 45.4934,
      lon: 10.6078,
    });
    await postAsTraveller('/profile/change-requests', { fields: { phone: '+49 171 3920045' } });

    async function capturePage(name) {
      await page.waitForLoadState('networkidle');
      await page.screenshot({ path: `screenshots/admin-${device}/${name}.png` });
      expect
        .soft(await page.evaluate(() => document.documentElement.scrollWidth), name)
        .toBeLessThanOrEqual(viewport.width);
    }

    await page.setViewportSize(viewport);
    await signInToAdmin(page, demo.logins[device === 'phone' ? 'guide' : 'office']);
    await capturePage('home');
    await page.getByRole('link', { name: 'Helga Müller, Lake Garda' }).first().click();
    await capturePage('emergency');
    await page.goto(`/admin/trips/tour/${demo.trips.garda.tourId}/change/`);
    await capturePage('tour');
    await page.getByText('· Piazzale Monte Baldo').click();
    await page.getByText('· Piazzale Monte Baldo').evaluate(element => element.scrollIntoView());
    await capturePage('meeting-point');
    await page.getByRole('link', { name: 'Message the group' }).click();
    await page.getByLabel('Title').fill('Dinner is at seven');
    await page.locator('[name=body]').fill('We meet in the lobby.');
    await capturePage('message');
    await page.locator('[name=_continue]').click();
    await capturePage('message-sent');
    if (device === 'desktop') {
      await page.goto('/admin/upload-documents/');
      await capturePage('upload');
      await page.goto('/admin/import-bookings/');
      await page.getByLabel('Booking file').setInputFiles('docs/bookings.csv');
      await page.getByText('What the import will do').waitFor();
      await capturePage('import');
    }
  });
}
