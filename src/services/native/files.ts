import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import Share from 'react-native-share';

import type { Files } from '../files';

const PROGRESS_INTERVAL_MS = 200;
// File names are limited to 255 bytes, and a UTF-16 code unit needs up to 3.
const MAX_BASE_NAME_LENGTH = 80;

const { fs } = BlobUtil;

export function resolvePath(path: string): string {
  return `${fs.dirs.DocumentDir}/${path}`;
}

export async function createParentDirectory(path: string): Promise<void> {
  const directory = resolvePath(path.slice(0, path.lastIndexOf('/')));
  try {
    await fs.mkdir(directory);
  } catch (error) {
    // mkdir also rejects when the directory exists.
    if (!(await fs.isDir(directory))) {
      throw error;
    }
  }
}

export const nativeFiles: Files = {
  async downloadFile({ url, path, headers, signal, onProgress }) {
    await createParentDirectory(path);
    if (signal.aborted) {
      throw new Error(`The download to ${path} was aborted.`);
    }
    const task = BlobUtil.config({ path: resolvePath(path) }).fetch('GET', url, headers);
    task.progress({ interval: PROGRESS_INTERVAL_MS }, received => onProgress(Number(received)));
    signal.addEventListener('abort', () => task.cancel());
    const { status } = (await task).info();
    if (Platform.OS === 'ios') {
      await BlobUtil.ios.excludeFromBackupKey(resolvePath(path));
    }
    return status;
  },

  getUri: path => `file://${resolvePath(path)}`,

  // React Native's FormData streams a file that is described by such an object.
  getUploadPart: (path, mimeType) =>
    ({ uri: nativeFiles.getUri(path), name: 'upload', type: mimeType }) as unknown as Blob,

  getSize: async path => Number((await fs.stat(resolvePath(path))).size),

  async readPrefix(path, byteCount) {
    // The library reads whole files only, so the prefix is copied to a file of its own.
    const prefixPath = resolvePath(`${path}.prefix`);
    await fs.slice(resolvePath(path), prefixPath, 0, byteCount);
    const bytes: number[] = await fs.readFile(prefixPath, 'ascii');
    await fs.unlink(prefixPath);
    // Both platforms return signed bytes, so 0xff arrives as -1.
    return String.fromCharCode(...Uint8Array.from(bytes));
  },

  async listFileNames(directory) {
    return (await fs.isDir(resolvePath(directory))) ? fs.ls(resolvePath(directory)) : [];
  },

  async moveFile(sourcePath, destinationPath) {
    await createParentDirectory(destinationPath);
    // On iOS, mv does not overwrite.
    await nativeFiles.removePath(destinationPath);
    await fs.mv(resolvePath(sourcePath), resolvePath(destinationPath));
  },

  async sharePdf(path, title) {
    // The copy is beside the original's directory, so that sign-out removes it too.
    const sharedDirectory = path.replace(/[^/]+\/[^/]+$/, 'shared');
    const baseName = title.slice(0, MAX_BASE_NAME_LENGTH).replace(/[^\p{L}\p{N}]+/gu, '-');
    const copyPath = `${sharedDirectory}/${baseName}.pdf`;
    await nativeFiles.removePath(sharedDirectory);
    await createParentDirectory(copyPath);
    await fs.cp(resolvePath(path), resolvePath(copyPath));
    await Share.open({
      url: encodeURI(nativeFiles.getUri(copyPath)),
      type: 'application/pdf',
      title,
      subject: title,
      failOnCancel: false,
    });
  },

  async removePath(path) {
    if (await fs.exists(resolvePath(path))) {
      await fs.unlink(resolvePath(path));
    }
  },
};
