import type { Files } from '../services/files';
import { ApiError } from './ApiError';
import { type ApiClient, buildBearerHeader } from './client';
import { REQUEST_TIMEOUT_MS } from './transport';

export const PDF_SIGNATURE = '%PDF-';
export const PARTIAL_FILE_SUFFIX = '.part';

export interface VerifiedDownload {
  url: string;
  path: string;
  /** The bytes that the file must start with, one character per byte. */
  signature: string;
  sizeBytes?: number;
  signal?: AbortSignal;
  onProgress?(receivedBytes: number): void;
}

/** Fails after REQUEST_TIMEOUT_MS without data; a slow download that progresses may take longer. */
async function transferFile(
  files: Files,
  download: VerifiedDownload,
  accessToken: string,
): Promise<void> {
  const controller = new AbortController();
  const abortTransfer = () => controller.abort();
  let timeoutId = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
  download.signal?.addEventListener('abort', abortTransfer);
  try {
    const status = await files.downloadFile({
      url: download.url,
      path: download.path + PARTIAL_FILE_SUFFIX,
      headers: buildBearerHeader(accessToken),
      signal: controller.signal,
      onProgress(receivedBytes) {
        clearTimeout(timeoutId);
        timeoutId = setTimeout(abortTransfer, REQUEST_TIMEOUT_MS);
        download.onProgress?.(receivedBytes);
      },
    });
    if (status !== 200) {
      throw new ApiError('download_failed', status);
    }
  } finally {
    clearTimeout(timeoutId);
    download.signal?.removeEventListener('abort', abortTransfer);
  }
}

/** The file appears at `download.path` only when it is complete and of the expected format. */
export async function downloadVerifiedFile(
  client: ApiClient,
  files: Files,
  download: VerifiedDownload,
): Promise<void> {
  const { path, signature, sizeBytes } = download;
  const partialPath = path + PARTIAL_FILE_SUFFIX;
  try {
    await client.runWithAccessToken(accessToken => transferFile(files, download, accessToken));
    const hasExpectedSize =
      sizeBytes === undefined || (await files.getSize(partialPath)) === sizeBytes;
    if (!hasExpectedSize || (await files.readPrefix(partialPath, signature.length)) !== signature) {
      throw new ApiError('download_failed');
    }
    await files.moveFile(partialPath, path);
  } finally {
    await files.removePath(partialPath);
  }
}
