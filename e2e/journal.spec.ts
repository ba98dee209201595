import { expect, test } from './support/fixtures';
import { Phone } from './support/Phone';

async function openJournalDay(phone, dayIndex) {
  await phone.pressControl('History', 'radio');
  await phone.pressControl(/Holland/);
  await phone.pressControl(new RegExp(`Day ${dayIndex}`));
}

async function openSecondPhone(browser, login) {
  const phone = new Phone(await (await browser.newContext()).newPage());
  await phone.launchApp();
  await phone.signIn(login);
  return phone;
}

test('a five-day trip has a row for each day', async ({ signedInPhone: phone }) => {
  await phone.pressControl('Journal', 'tab');

  await expect(phone.getText(/^Day \d · /)).toContainText([
    'Day 1',
    'Day 2',
    'Day 3',
    'Day 4',
    'Day 5',
  ]);
});

for (const network of ['Online', 'Offline']) {
  test(`text and two photos persist through a relaunch (${network})`, async ({
    signedInPhone: phone,
    page,
  }) => {
    await phone.pressControl('Journal', 'tab');
    await phone.pressControl(/Day 2.*arena/);
    await phone.setSwitch('Network', network);
    await phone.fillField('Your day', 'Gelato by the harbour 🍦');
    await phone.choosePhotos('Choose photos', ['prague', 'holland-tulips']);
    await phone.getText('5/10').waitFor();

    await phone.launchApp();
    await phone.pressControl('Journal', 'tab');
    await phone.pressControl(/Day 2/);

    await expect(page.getByLabel('Your day')).toHaveValue('Gelato by the harbour 🍦');
    await expect(page.getByRole('button', { name: /Photo [45] of 5/ }).locator('img')).toHaveCount(
      2,
    );
  });
}

test('a photo that was added offline reaches a new phone', async ({
  signedInPhone: phone,
  browser,
  demo,
}) => {
  await openJournalDay(phone, 1);
  await phone.setSwitch('Network', 'Offline');
  await phone.choosePhotos('Choose photos', ['holland-tulips']);
  await phone.getText('Waiting').waitFor();
  await Promise.all([
    phone.waitForWrite('/media'),
    phone.waitForWrite('/journal'),
    phone.setSwitch('Network', 'Online'),
  ]);

  const newPhone = await openSecondPhone(browser, demo.logins.traveller);
  await openJournalDay(newPhone, 1);

  await expect(
    newPhone.page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img'),
  ).toHaveCount(1);
});

test('texts from two phones for one day are both kept', async ({
  signedInPhone: phone,
  browser,
  demo,
}) => {
  await openJournalDay(phone, 1);
  await phone.setSwitch('Network', 'Offline');
  await phone.fillField('Your day', 'From the phone');
  const tablet = await openSecondPhone(browser, demo.logins.traveller);
  await openJournalDay(tablet, 1);
  await Promise.all([
    tablet.waitForWrite('/journal'),
    tablet.fillField('Your day', 'From the tablet'),
  ]);

  await phone.setSwitch('Network', 'Online');
  await phone.pressControl('Add to my entry');

  await expect(phone.page.getByLabel('Your day')).toHaveValue('From the tablet\n\nFrom the phone');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(`on a phone in ${timezoneId}`, () => {
    test.use({ timezoneId });

    // A second refresh can still be inside the route handler when the test ends.
    test.afterEach(({ page }) => page.unrouteAll({ behavior: 'ignoreErrors' }));

    test("the rows have the trip's own dates", async ({ phone, demo }) => {
      await phone.page.route('**/api/v1/trips', async route => {
        const [trip] = await (await route.fetch()).json();
        await route.fulfill({
          json: [{ ...trip, startDate: '2027-05-10', endDate: '2027-05-14' }],
        });
      });
      await phone.signIn(demo.logins.traveller);

      await phone.pressControl('Journal', 'tab');

      await expect(phone.getText(/^Day \d · /)).toHaveText([
        /10 May/,
        /11 May/,
        /12 May/,
        /13 May/,
        /14 May/,
      ]);
    });
  });
}
