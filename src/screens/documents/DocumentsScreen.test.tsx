import { screen } from '@testing-library/react-native';

import { buildDocument, buildTrip } from '../../../dev/testing/builders';
import { FakeServer } from '../../../dev/testing/FakeServer';
import { pressControl, renderSignedInApp } from '../../../dev/testing/rendering';

const PDF_CONTENT = '%PDF-'.padEnd(80_000);

function createPartialStream({ isInterrupted }) {
  return new ReadableStream({
    start: controller => controller.enqueue(new TextEncoder().encode(PDF_CONTENT.slice(0, 20_000))),
    pull: controller => isInterrupted && controller.error(new Error('Connection reset')),
  });
}

async function openDocuments(createBody, documents = [buildDocument()]) {
  const server = new FakeServer();
  server.setHandler('GET /documents/*/file', () => ({ body: createBody() }));
  await renderSignedInApp([buildTrip({ documents })], server);
  await pressControl(/Lake Garda/);
  await pressControl(/Documents/);
}

test.each([
  ['an interrupted download', () => createPartialStream({ isInterrupted: true })],
  ['a Wi-Fi login page', () => '<html>Hotel login</html>'],
])('%s shows the error and no saved badge', async (_name, createBody) => {
  await openDocuments(createBody);

  expect(screen.getByText("Couldn't load document")).toBeOnTheScreen();
  expect(screen.queryByText('saved')).toBeNull();
});

test('the document opens after two failed attempts', async () => {
  let body;
  await openDocuments(() => body ?? createPartialStream({ isInterrupted: true }));

  body = '<html>';
  await pressControl('Retry');
  body = PDF_CONTENT;
  await pressControl('Retry');
  await pressControl(/Hotel voucher/);

  expect(screen.getByTestId('pdf-view')).toBeOnTheScreen();
});

test('a running download shows its progress', async () => {
  await openDocuments(() => createPartialStream({ isInterrupted: false }));

  expect(screen.getByText('25%')).toBeOnTheScreen();
});

test('a complete download has the saved badge', async () => {
  await openDocuments(() => PDF_CONTENT);

  expect(screen.getByText('saved')).toBeOnTheScreen();
});

test('a trip without documents says so', async () => {
  await openDocuments(() => PDF_CONTENT, []);

  expect(screen.getByText('No documents yet')).toBeOnTheScreen();
});
