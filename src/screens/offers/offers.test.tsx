import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const OFFER = {
  id: 'offer-1',
  title: 'Dolomites',
  images: [],
  priceText: 'from €649',
  validTo: '2027-06-30',
};

async function openOffers(offer = OFFER) {
  const server = new FakeServer();
  server.setHandler('GET /offers', () => ({ body: [offer] }));
  const device = await renderSignedInApp(undefined, server);
  await pressControl('Offers', 'tab');
  return device;
}

async function sendEnquiry() {
  await pressControl(/Dolomites/);
  await pressControl('Request');
  await pressControl('One traveller more');
  await fillField('Note (optional)', 'Ground floor');
  await pressControl('Send request');
}

test('a stored offer is hidden after its last day', async () => {
  await openOffers({ ...OFFER, validTo: '2027-05-10' });

  expect(screen.getByText('No offers just now')).toBeOnTheScreen();
});

test('an enquiry carries the number of travellers and the note', async () => {
  const { server } = await openOffers();

  await sendEnquiry();

  expect(server.getRequests('POST /offers/offer-1/enquiries')[0].body).toMatchObject({
    travellerCount: 3,
    note: 'Ground floor',
  });
});

test.each([
  [true, 'Requested · we will get in touch'],
  [false, 'Requested · it will be sent once you are online'],
])('with online=%s, the offer then says "%s"', async (isOnline, expectedText) => {
  const device = await openOffers();
  await act(() => device.setOnline(isOnline));

  await sendEnquiry();

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
