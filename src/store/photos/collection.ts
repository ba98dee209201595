import { ApiError } from '../../api/ApiError';
import { postPhoto } from '../../api/media';
import { createCollection } from '../sync/createCollection';
import type { SyncRecord } from '../sync/types';
import { getPhotoFileName, getPhotoPath } from './paths';

/** One record per photo that awaits its upload. The id is the photo's key. */
export const photoUploadCollection = createCollection<SyncRecord>({
  name: 'photoUploads',
  queueName: 'photos',
  async sendEntry({ record }, { client, files, accountDirectory }) {
    const path = getPhotoPath(accountDirectory, getPhotoFileName(record.id, 'full'));
    // The HTTP client would report a missing file as a network error, which is retried forever.
    await files.getSize(path).catch(() => Promise.reject(new ApiError('invalid_image', 400)));
    await postPhoto(client, record.id, files.getUploadPart(path, 'image/jpeg'));
    return null;
  },
});
