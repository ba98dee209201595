import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { nativePhotos } from './photos';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(async () => ({ path: '/cache/out.jpg', width: 2000, height: 1500 })),
}));
jest.mock('react-native-blob-util', () => ({
  fs: {
    dirs: { DocumentDir: '/data' },
    mkdir: jest.fn(),
    mv: jest.fn(),
    unlink: jest.fn(async () => {}),
  },
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-share', () => ({}));

const importPhoto = () => nativePhotos.importPhoto('file:///cache/in%201.jpg', 'photos/1.jpg');

beforeEach(() => jest.clearAllMocks());

describe('pickPhotos', () => {
  test('opens no picker for a maxCount of 0, which the library treats as unlimited', async () => {
    await nativePhotos.pickPhotos('library', 0);

    expect(launchImageLibrary).not.toHaveBeenCalled();
  });

  test('truncates the result of a picker that ignores selectionLimit', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{ uri: 'a' }, { uri: 'b' }, { uri: 'c' }] });

    expect(await nativePhotos.pickPhotos('library', 2)).toEqual(['a', 'b']);
  });

  test('skips assets without a URI', async () => {
    launchImageLibrary.mockResolvedValue({ assets: [{}, { uri: 'b' }] });

    expect(await nativePhotos.pickPhotos('library', 2)).toEqual(['b']);
  });

  test('resolves to no URIs when the picker is cancelled', async () => {
    launchImageLibrary.mockResolvedValue({ didCancel: true });

    expect(await nativePhotos.pickPhotos('library', 2)).toEqual([]);
  });

  test('rejects when camera access is denied', async () => {
    launchCamera.mockResolvedValue({ errorCode: 'permission' });

    await expect(nativePhotos.pickPhotos('camera', 1)).rejects.toThrow('permission');
  });
});

describe('importPhoto', () => {
  test('passes the JPEG quality as a percentage', async () => {
    await importPhoto();

    expect(ImageResizer.createResizedImage.mock.lastCall.slice(3, 5)).toEqual(['JPEG', 80]);
  });

  test('strips the metadata', async () => {
    await importPhoto();

    const keepMetadata = ImageResizer.createResizedImage.mock.lastCall[7];
    expect(keepMetadata).toBe(false);
  });

  test('resolves to the dimensions of the resized image', async () => {
    expect(await importPhoto()).toEqual({ width: 2000, height: 1500 });
  });

  test('moves the resized image from the cache to the documents directory', async () => {
    await importPhoto();

    expect(BlobUtil.fs.mv).toHaveBeenCalledWith('/cache/out.jpg', '/data/photos/1.jpg');
  });

  test("removes the picker's file by its decoded path", async () => {
    await importPhoto();

    expect(BlobUtil.fs.unlink).toHaveBeenCalledWith('/cache/in 1.jpg');
  });

  test("succeeds if the picker's file cannot be removed", async () => {
    BlobUtil.fs.unlink.mockRejectedValueOnce(new Error('EACCES'));

    await expect(importPhoto()).resolves.toBeDefined();
  });
});
