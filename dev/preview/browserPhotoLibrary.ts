import { PHOTO_EDGE_PIXELS, PHOTO_QUALITY } from '../../src/services/photos';
import type { PhotoLibrary } from '../fakes/FakePhotos';

export const browserPhotoLibrary: PhotoLibrary = {
  chooseFiles: source =>
    new Promise(resolve => {
      const input = Object.assign(document.createElement('input'), {
        type: 'file',
        accept: 'image/*',
        multiple: source === 'library',
      });
      input.addEventListener('change', () => resolve([...(input.files ?? [])]));
      input.addEventListener('cancel', () => resolve([]));
      input.click();
    }),

  async resizeImage(file) {
    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, PHOTO_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
    const width = Math.round(bitmap.width * scale);
    const height = Math.round(bitmap.height * scale);
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d')!.drawImage(bitmap, 0, 0, width, height);
    return {
      width,
      height,
      jpeg: await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY }),
    };
  },
};
