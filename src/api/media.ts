import type { ApiClient } from './client';

export type PhotoSize = 'full' | 'thumbnail';

export const JPEG_SIGNATURE = '\xff\xd8\xff';

// A photo of 1 MB needs two minutes on a 2G connection.
const UPLOAD_TIMEOUT_MS = 180_000;

export function buildPhotoUrl(apiUrl: string, key: string, size: PhotoSize): string {
  return `${apiUrl}/media/${key}?size=${size}`;
}

export async function postPhoto(client: ApiClient, key: string, file: Blob): Promise<void> {
  const data = new FormData();
  data.append('key', key);
  data.append('file', file);
  await client.sendRequest({
    method: 'POST',
    url: '/media',
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
