import { FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { selectJournalEntry } from '../journal/selectors';
import { addPhotos, removePhoto } from '../journal/thunks';
import { selectRejectedOperations } from '../sync/selectors';

const DAY = { tripId: 'trip-1', dayIndex: 1 };

let server, journalTable, device;

const getPhotoKeys = () =>
  selectJournalEntry(device.store.getState(), DAY).photos.map(photo => photo.key);
const getUploadedKeys = () =>
  server.getRequests('POST /media').map(request => request.body.get('key'));

async function pickPhotos() {
  await device.store.dispatch(addPhotos(DAY, 'library'));
  await advanceTime();
}

beforeEach(async () => {
  server = new FakeServer();
  journalTable = new FakeTable(server, '/journal');
  server.setHandler('POST /media', () => ({ status: 201 }));
  device = await createSignedInDevice(server);
  await device.setOnline(false);
  await pickPhotos();
});

test('a queued photo uploads after a relaunch that changed all file URIs', async () => {
  await device.launchApp();

  expect(getUploadedKeys()).toEqual(getPhotoKeys());
});

test('no file URI is stored', () => {
  expect([...device.disk.storage.values()].join()).not.toMatch(/blob:|file:/);
});

test.each([
  ['stalled', () => new Promise(() => {})],
  ['refused', () => ({ status: 400, body: { code: 'invalid_image' } })],
])('the entry syncs although its photo upload is %s', async (_name, handleUpload) => {
  server.setHandler('POST /media', handleUpload);

  await device.setOnline(true);

  expect(journalTable.listRecords()).toHaveLength(1);
});

test('a removed photo is not uploaded', async () => {
  device.store.dispatch(removePhoto(DAY, getPhotoKeys()[0]));

  await device.setOnline(true);

  expect(getUploadedKeys()).toEqual([]);
});

test("a removed photo's file is deleted at the next launch", async () => {
  device.store.dispatch(removePhoto(DAY, getPhotoKeys()[0]));
  await advanceTime();

  await device.launchApp();

  expect(device.disk.files.size).toBe(0);
});

test('a missing file is reported instead of retried', async () => {
  device.disk.files.clear();

  await device.setOnline(true);

  expect(selectRejectedOperations(device.store.getState())).toHaveLength(1);
});

test('an entry takes at most ten photos', async () => {
  device.services.photos.library.chooseFiles = async () =>
    Array.from({ length: 12 }, () => new Blob([]));

  await pickPhotos();

  expect(getPhotoKeys()).toHaveLength(10);
});
