import { buildDocument, buildTrip } from '../../../dev/testing/builders';
import {
  advanceTime,
  createSignedInDevice,
  disconnectNetwork,
} from '../../../dev/testing/TestDevice';
import { selectDownload } from './selectors';
import { renderingFailed } from './slice';

const FILE_ROUTE = 'GET /documents/*/file';
const PDF_CONTENT = '%PDF-'.padEnd(buildDocument().sizeBytes);

let device;

const listFileNames = () => [...device.disk.files.keys()].map(path => path.split('/').at(-1));

async function publishDocument(documentOverrides = {}, tripOverrides = {}) {
  device.server.trips = [
    buildTrip({ documents: [buildDocument(documentOverrides)], ...tripOverrides }),
  ];
  await device.setForeground(true);
}

beforeEach(async () => {
  device = await createSignedInDevice();
  device.server.setHandler(FILE_ROUTE, () => ({ body: PDF_CONTENT }));
});

test("a current trip's document downloads by itself", async () => {
  await publishDocument();

  expect(listFileNames()).toEqual(['voucher-1.first.pdf']);
});

test('a document over 5 MB does not download by itself', async () => {
  await publishDocument({ sizeBytes: 5_000_001 });

  expect(device.server.getRequests(FILE_ROUTE)).toEqual([]);
});

test("a past trip's document does not download by itself", async () => {
  await publishDocument({}, { endDate: '2027-05-11' });

  expect(device.server.getRequests(FILE_ROUTE)).toEqual([]);
});

test('a saved document is found after an offline relaunch', async () => {
  await publishDocument();

  await device.launchApp(disconnectNetwork);

  expect(device.store.getState().documents.fileNames).toEqual(['voucher-1.first.pdf']);
});

test('a new version replaces the saved one', async () => {
  await publishDocument();

  await publishDocument({ version: 'second' });

  expect(listFileNames()).toEqual(['voucher-1.second.pdf']);
});

test('the saved version stays if its replacement is incomplete', async () => {
  await publishDocument();
  device.server.setHandler(FILE_ROUTE, () => ({ body: '%PDF-truncated' }));

  await publishDocument({ version: 'second' });

  expect(listFileNames()).toEqual(['voucher-1.first.pdf']);
});

test('a response of the expected size in another format is not saved', async () => {
  device.server.setHandler(FILE_ROUTE, () => ({ body: '<html>'.padEnd(PDF_CONTENT.length) }));

  await publishDocument();

  expect(listFileNames()).toEqual([]);
});

test("a withdrawn document's file is removed", async () => {
  await publishDocument();

  await publishDocument({}, { documents: [] });

  expect(listFileNames()).toEqual([]);
});

test('a file that cannot be rendered is downloaded again', async () => {
  await publishDocument();

  device.store.dispatch(renderingFailed('voucher-1'));
  await device.setForeground(true);

  expect(device.server.getRequests(FILE_ROUTE)).toHaveLength(2);
});

test('a file that cannot be rendered stays until it is replaced', async () => {
  await publishDocument();
  await device.setOnline(false);

  device.store.dispatch(renderingFailed('voucher-1'));
  await advanceTime();

  expect(listFileNames()).toEqual(['voucher-1.first.pdf']);
});

test('a download is repeated with a new access token after a 401', async () => {
  device.server.setNextHandler(FILE_ROUTE, () => ({ status: 401 }));

  await publishDocument();

  expect(listFileNames()).toEqual(['voucher-1.first.pdf']);
});

test('a download fails after 15 seconds without data', async () => {
  device.server.setHandler(FILE_ROUTE, () => ({ body: new ReadableStream() }));
  await publishDocument();

  await advanceTime(15_000);

  expect(selectDownload(device.store.getState(), 'voucher-1')).toEqual({ status: 'failed' });
});
