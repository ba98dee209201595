import type { PhotoSize } from '../../api/media';

export function getPhotoFileName(key: string, size: PhotoSize): string {
  return `${key}.${size}.jpg`;
}

export function getPhotoDirectory(accountDirectory: string): string {
  return `${accountDirectory}/photos`;
}

export function getPhotoPath(accountDirectory: string, fileName: string): string {
  return `${getPhotoDirectory(accountDirectory)}/${fileName}`;
}
