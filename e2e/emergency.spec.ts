import { expect, test } from './support/fixtures';

test("the dialer opens with the trip's number while offline", async ({ signedInPhone: phone }) => {
  await phone.setSwitch('Network', 'Offline');

  await phone.pressControl(/SOS/);
  await phone.pressControl('Call Bergwind Tours');

  expect(await phone.getOpenedUrl()).toBe('tel:+498999998112');
});
