import ImageResizer from '@bam.tech/react-native-image-resizer';
import BlobUtil from 'react-native-blob-util';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';

import { PHOTO_EDGE_PIXELS, PHOTO_QUALITY, type Photos } from '../photos';
import { createParentDirectory, resolvePath } from './files';

export const nativePhotos: Photos = {
  async pickPhotos(source, maxCount) {
    // A selectionLimit of 0 would mean "unlimited".
    if (maxCount < 1) {
      return [];
    }
    const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
    const { assets = [], errorCode } = await launchPicker({
      mediaType: 'photo',
      selectionLimit: maxCount,
      presentationStyle: source === 'camera' ? 'fullScreen' : 'pageSheet',
    });
    if (errorCode) {
      throw new Error(`The ${source} picker failed with code ${errorCode}.`);
    }
    // Older Android pickers ignore selectionLimit.
    return assets.flatMap(asset => asset.uri ?? []).slice(0, maxCount);
  },

  async importPhoto(uri, path) {
    const qualityPercent = PHOTO_QUALITY * 100;
    // The resizer applies the EXIF orientation itself.
    const rotation = 0;
    const outputPath = null;
    const keepMetadata = false;
    const resized = await ImageResizer.createResizedImage(
      uri,
      PHOTO_EDGE_PIXELS,
      PHOTO_EDGE_PIXELS,
      'JPEG',
      qualityPercent,
      rotation,
      outputPath,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    await createParentDirectory(path);
    await BlobUtil.fs.mv(resized.path, resolvePath(path));
    // The picker's copy is in a cache directory, which the system clears if this fails.
    await BlobUtil.fs.unlink(decodeURI(uri.replace('file://', ''))).catch(() => undefined);
    return { width: resized.width, height: resized.height };
  },
};
