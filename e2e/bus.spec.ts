import { randomUUID } from 'node:crypto';

import { expect, test } from './support/fixtures';
import { reportBusPosition } from './support/tracker';

test('a four-minute-old position shows with its age, the distance and the walking time', async ({
  signedInPhone: phone,
  page,
  demo,
}) => {
  await phone.setSwitch('Location', 'Precise');
  await reportBusPosition(page, demo, { ageMinutes: 4.2 });

  await phone.pressControl('Bus', 'tab');

  await expect(page.getByTestId(/^marker-bus/)).toContainText('updated 4 min ago');
  await expect(phone.getText(/^(590 m|8 min)$/)).toHaveCount(2);
});

test('with the location denied, the meeting point shows with a prompt and no distance', async ({
  signedInPhone: phone,
}) => {
  await phone.setSwitch('Location', 'Denied');

  await phone.pressControl('Bus', 'tab');

  await expect(phone.getText('Piazzale Monte Baldo')).toBeVisible();
  await expect(phone.getText('Enable location')).toBeVisible();
  await expect(phone.getText(/\d k?m\b/)).toHaveCount(0);
});

test('a tracker report moves the marker without a reload', async ({
  signedInPhone: phone,
  page,
  demo,
}) => {
  const getMarkerOffset = async () => (await page.getByTestId(/^marker-bus/).boundingBox()).x;
  await reportBusPosition(page, demo);
  await phone.pressControl('Bus', 'tab');
  await expect.poll(getMarkerOffset).toBeGreaterThan(150);
  await page.route('**/bus-position', route => route.abort());

  await reportBusPosition(page, demo, { lon: 10.61 });

  await expect.poll(getMarkerOffset).toBeLessThan(100);
});

test('a 51st place is refused', async ({ signedInPhone: phone, request, demo }) => {
  const { access } = await (
    await request.post('/api/v1/auth/login', { data: demo.logins.traveller })
  ).json();
  const headers = { Authorization: `Bearer ${access}` };
  for (let index = 0; index < 50; index++) {
    const data = {
      tripId: demo.trips.prague.id,
      name: `Place ${index}`,
      lat: 50.08,
      lon: 14.42,
      updatedAt: new Date(),
    };
    await request.put(`/api/v1/pois/${randomUUID()}`, { headers, data });
  }
  await phone.launchApp();
  await phone.pressControl(/Golden Prague/);
  await phone.pressControl(/My places.*50 saved/);

  await phone.pressControl('Add place');

  await expect(phone.getText('Limit of 50 places reached')).toBeVisible();
});

test('a dropped pin becomes a saved place', async ({ signedInPhone: phone, page }) => {
  await phone.pressControl('Bus', 'tab');
  await phone.pressControl('Add place');

  await page
    .getByTestId('map')
    .filter({ visible: true })
    .click({ position: { x: 60, y: 60 } });
  await phone.fillField('Name', 'Quiet bench');
  await phone.pressControl('Save place');

  await expect(page.getByRole('button', { name: 'Navigate to Quiet bench' })).toBeAttached();
});
