import { actionChannel, call, put, type SagaGenerator, select, take } from 'typed-redux-saga';

import { downloadVerifiedFile } from '../../api/download';
import { buildPhotoUrl, JPEG_SIGNATURE, type PhotoSize } from '../../api/media';
import { getStoreContext } from '../context';
import { callAbortable } from '../effects';
import { selectReferencedPhotoKeys } from '../journal/selectors';
import { selectAccountDirectory } from '../session/selectors';
import { photoUploadCollection } from './collection';
import { getPhotoDirectory, getPhotoFileName, getPhotoPath } from './paths';
import { selectSavedPhotoPath } from './selectors';
import { photoDownloadFailed, photoFileRequested, photoFilesFound } from './slice';

/** Lists the saved photos into the store, and removes the files that nothing refers to. */
function* scanPhotoDirectory(): SagaGenerator<void> {
  const { files } = (yield* getStoreContext()).services;
  const accountDirectory = yield* select(selectAccountDirectory);
  const fileNames = yield* call(() => files.listFileNames(getPhotoDirectory(accountDirectory)));
  const uploads = yield* select(photoUploadCollection.selectRecords);
  const usedKeys = [
    ...(yield* select(selectReferencedPhotoKeys)),
    ...uploads.map(upload => upload.id),
  ];
  const usedNames = new Set(
    usedKeys.flatMap(key => [getPhotoFileName(key, 'full'), getPhotoFileName(key, 'thumbnail')]),
  );

  yield* put(photoFilesFound(fileNames.filter(name => usedNames.has(name))));
  for (const unusedName of fileNames.filter(name => !usedNames.has(name))) {
    yield* call(() => files.removePath(getPhotoPath(accountDirectory, unusedName)));
  }
}

function* downloadIfMissing(key: string, size: PhotoSize): SagaGenerator<void> {
  if (yield* select(selectSavedPhotoPath, key, [size, 'full'])) {
    return;
  }
  const { client, services } = yield* getStoreContext();
  const fileName = getPhotoFileName(key, size);
  const url = buildPhotoUrl(services.network.apiUrl, key, size);
  const path = getPhotoPath(yield* select(selectAccountDirectory), fileName);
  try {
    yield* callAbortable(signal =>
      downloadVerifiedFile(client, services.files, {
        url,
        path,
        signature: JPEG_SIGNATURE,
        signal,
      }),
    );
    yield* put(photoFilesFound([fileName]));
  } catch {
    yield* put(photoDownloadFailed(fileName));
  }
}

export function* watchPhotoFiles(): SagaGenerator<void> {
  const requests = yield* actionChannel<ReturnType<typeof photoFileRequested>>(
    photoFileRequested.type,
  );
  try {
    yield* scanPhotoDirectory();
    while (true) {
      const { payload } = yield* take(requests);
      yield* downloadIfMissing(payload.key, payload.size);
    }
  } finally {
    requests.close();
  }
}
