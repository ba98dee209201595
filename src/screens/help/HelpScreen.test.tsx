import { act, screen } from '@testing-library/react-native';

import { FakeServer } from '../../../dev/testing/FakeServer';
import { fillField, pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const ARTICLES = [
  { id: '1', language: 'en', topic: 'places', title: 'Article on places', body: 'Save a café.' },
  { id: '2', language: 'en', topic: 'bus', title: 'Article on the bus', body: '1. Tap Navigate.' },
  { id: '3', language: 'de', topic: 'bus', title: 'Article in German', body: 'Zum Café.' },
];

beforeEach(async () => {
  const server = new FakeServer();
  server.setHandler('GET /help', () => ({ body: ARTICLES }));
  const device = await renderSignedInApp(undefined, server);
  await act(() => device.setOnline(false));
  await pressControl('More', 'tab');
  await pressControl(/Help/);
});

test('offline search ignores case and accents', async () => {
  await fillField('Search help', 'CAFE');

  expect(screen.getByText(/^Article on/)).toHaveTextContent('Article on places');
});

test('articles in another language are not listed', () => {
  expect(screen.queryByText('Article in German')).toBeNull();
});

test('an article opens offline', async () => {
  await pressControl(/Article on the bus/);

  expect(screen.getByText(/Tap Navigate/)).toBeOnTheScreen();
});
