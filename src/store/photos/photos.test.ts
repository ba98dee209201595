import { FakeServer } from '../../../dev/testing/FakeServer';
import { FakeTable } from '../../../dev/testing/FakeTable';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { selectJournalEntry } from '../journal/selectors';
import { addPhotos, removePhoto, removeRejectedPhoto } from '../journal/thunks';
import { signOut } from '../session/thunks';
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

test('discarding a rejected upload removes the photo from its entry', () => {
  device.store.dispatch(removeRejectedPhoto(getPhotoKeys()[0]));

  expect(getPhotoKeys()).toEqual([]);
});

test('an import that outlasts the sign-out does not reach the next account', async () => {
  await device.setOnline(true);
  device.services.photos.library.resizeImage = jpeg =>
    new Promise(resolve => setTimeout(() => resolve({ jpeg, width: 1, height: 1 }), 30_000));
  device.store.dispatch(addPhotos(DAY, 'library'));
  await advanceTime();

  await device.store.dispatch(signOut());
  await device.signIn('bob@example.com');
  await advanceTime(30_000);

  expect(device.store.getState().photoUploads).toEqual({});
});

test('a gateway error on each upload slows the refreshes that follow it', async () => {
  server.setHandler('POST /media', () => ({
    status: 502,
    headers: { 'content-type': 'text/html' },
  }));

  await device.setOnline(true);
  await advanceTime(600_000);

  // A refresh every 5 seconds would make 120 requests.
  expect(server.getRequests('GET /trips').length).toBeLessThan(60);
});
