import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import { JPEG_SIGNATURE } from '../../api/media';
import { nativeFiles } from './files';

jest.mock('react-native-blob-util', () => ({ fs: { dirs: { DocumentDir: '/data' } }, ios: {} }));
jest.mock('react-native-share', () => ({}));

const PATH = 'account/documents/1.pdf';
const ABSOLUTE_PATH = `/data/${PATH}`;

let files, directories, task, settleTask;

const listPaths = prefix => [...files.keys()].filter(path => `${path}/`.startsWith(`${prefix}/`));

function assertAbsent(path) {
  if (files.has(path) || directories.has(path)) {
    throw new Error(`EEXIST: ${path}`);
  }
}

/** Follows iOS, where mkdir, cp and mv reject an existing destination. */
const fileSystem = {
  exists: async path => files.has(path) || directories.has(path),
  isDir: async path => directories.has(path),
  ls: async path => listPaths(path).map(filePath => filePath.slice(path.length + 1)),
  readFile: async path => [...Int8Array.from(files.get(path))],
  slice: async (path, outputPath, start, end) =>
    files.set(outputPath, files.get(path).slice(start, end)),
  async mkdir(path) {
    assertAbsent(path);
    directories.add(path);
  },
  async cp(path, outputPath) {
    assertAbsent(outputPath);
    files.set(outputPath, files.get(path));
  },
  async mv(path, outputPath) {
    await fileSystem.cp(path, outputPath);
    files.delete(path);
  },
  async unlink(path) {
    listPaths(path).forEach(filePath => files.delete(filePath));
    directories.delete(path);
  },
};

function createTask() {
  task = new Promise((resolve, reject) => {
    settleTask = status =>
      status ? resolve({ info: () => ({ status }) }) : reject(new Error('canceled'));
  });
  return Object.assign(task, { progress: jest.fn(), cancel: () => settleTask(undefined) });
}

/** Calls `handleTask` once the request has started. */
function downloadFile(handleTask, overrides) {
  const download = nativeFiles.downloadFile({
    url: 'https://tours.example/1.pdf',
    path: PATH,
    headers: {},
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  });
  setImmediate(handleTask);
  return download;
}

beforeEach(() => {
  Platform.OS = 'ios';
  files = new Map([[ABSOLUTE_PATH, [0xff, 0xd8, 0xff, 0xe0]]]);
  directories = new Set(['/data/account/documents']);
  Object.assign(BlobUtil.fs, fileSystem);
  BlobUtil.config = jest.fn(() => ({ fetch: createTask }));
  BlobUtil.ios.excludeFromBackupKey = jest.fn();
  Share.open = jest.fn();
});

describe('downloadFile', () => {
  test('resolves to the status of an error response', async () => {
    expect(await downloadFile(() => settleTask(401))).toBe(401);
  });

  test('reports the received bytes', async () => {
    const onProgress = jest.fn();
    await downloadFile(() => settleTask(200), { onProgress });
    const [, reportProgress] = task.progress.mock.lastCall;

    reportProgress(512, 2048);

    expect(onProgress).toHaveBeenCalledWith(512);
  });

  test('cancels the request when the signal aborts', async () => {
    const controller = new AbortController();

    const download = downloadFile(() => controller.abort(), { signal: controller.signal });

    await expect(download).rejects.toThrow('canceled');
  });

  test('starts no request with an aborted signal', async () => {
    await expect(downloadFile(() => {}, { signal: AbortSignal.abort() })).rejects.toThrow();

    expect(BlobUtil.config).not.toHaveBeenCalled();
  });

  test('excludes the file from the iOS backup by a path without a scheme', async () => {
    await downloadFile(() => settleTask(200));

    expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(ABSOLUTE_PATH);
  });

  test('calls no iOS API on Android', async () => {
    Platform.OS = 'android';

    await downloadFile(() => settleTask(200));

    expect(BlobUtil.ios.excludeFromBackupKey).not.toHaveBeenCalled();
  });
});

test("readPrefix converts the library's signed bytes", async () => {
  expect(await nativeFiles.readPrefix(PATH, 3)).toBe(JPEG_SIGNATURE);
});

test('readPrefix removes its temporary file', async () => {
  await nativeFiles.readPrefix(PATH, 3);

  expect([...files.keys()]).toEqual([ABSOLUTE_PATH]);
});

test('listFileNames returns no names for a missing directory', async () => {
  BlobUtil.fs.ls = () => Promise.reject(new Error('ENOENT'));

  expect(await nativeFiles.listFileNames('account/photos')).toEqual([]);
});

test('moveFile replaces an existing destination', async () => {
  files.set(`${ABSOLUTE_PATH}.part`, [1]);

  await nativeFiles.moveFile(`${PATH}.part`, PATH);

  expect([...files]).toEqual([[ABSOLUTE_PATH, [1]]]);
});

test('moveFile rejects if the destination directory cannot be created', async () => {
  BlobUtil.fs.mkdir = () => Promise.reject(new Error('ENOSPC'));

  await expect(nativeFiles.moveFile(PATH, 'account/books/1.pdf')).rejects.toThrow('ENOSPC');
});

describe('sharePdf', () => {
  test('shares a copy that is named after the title', async () => {
    await nativeFiles.sharePdf(PATH, 'Ticket: Köln/Bonn');

    expect(Share.open.mock.lastCall[0]).toMatchObject({
      url: 'file:///data/account/shared/Ticket-K%C3%B6ln-Bonn.pdf',
      type: 'application/pdf',
    });
  });

  test('removes the previous copy', async () => {
    await nativeFiles.sharePdf(PATH, 'Ticket');
    await nativeFiles.sharePdf(PATH, 'Invoice');

    expect(await nativeFiles.listFileNames('account/shared')).toEqual(['Invoice.pdf']);
  });

  test('keeps the file name within 255 bytes', async () => {
    await nativeFiles.sharePdf(PATH, 'ü'.repeat(200));

    const [fileName] = await nativeFiles.listFileNames('account/shared');
    expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(255);
  });

  test('does not treat a dismissed share sheet as an error', async () => {
    await nativeFiles.sharePdf(PATH, 'Ticket');

    expect(Share.open.mock.lastCall[0].failOnCancel).toBe(false);
  });
});
