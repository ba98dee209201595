import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  put,
  type SagaGenerator,
  select,
  take,
  takeEvery,
} from 'typed-redux-saga';

import { downloadVerifiedFile, PARTIAL_FILE_SUFFIX, PDF_SIGNATURE } from '../../api/download';
import type { TripDocument } from '../../api/trips';
import { isCurrentTrip } from '../../lib/tripStatus';
import { getStoreContext } from '../context';
import { callWithEvents } from '../effects';
import type { RootState } from '../reducers';
import { isSuccessfulTripsRefresh } from '../trips/resource';
import { selectTrips } from '../trips/selectors';
import {
  getFileName,
  selectDocument,
  selectDocuments,
  selectDocumentsDirectory,
  selectDownload,
  selectReadableFileName,
  selectSavedFileName,
} from './selectors';
import {
  documentRequested,
  downloadFailed,
  downloadProgressed,
  downloadSucceeded,
  filesListed,
} from './slice';

const MAX_AUTOMATIC_DOWNLOAD_BYTES = 5_000_000;

/** Lists the directory into the store, after removing the files that match `shouldRemove`. */
function* scanDirectory(shouldRemove?: (fileName: string) => boolean): SagaGenerator<void> {
  const { files } = (yield* getStoreContext()).services;
  const directory = yield* select(selectDocumentsDirectory);
  const savedNames = [];
  for (const name of yield* call(() => files.listFileNames(directory))) {
    if (shouldRemove?.(name)) {
      yield* call(() => files.removePath(`${directory}/${name}`));
    } else if (!name.includes(PARTIAL_FILE_SUFFIX)) {
      savedNames.push(name);
    }
  }
  yield* put(filesListed(savedNames));
}

/** Removes superseded versions, and the files of documents that the server no longer lists. */
function* removeObsoleteFiles(): SagaGenerator<void> {
  const state: RootState = yield* select();
  const usedNames = selectDocuments(state).map(document => selectSavedFileName(state, document));
  const obsoleteNames = (state.documents.fileNames ?? []).filter(name => !usedNames.includes(name));
  if (obsoleteNames.length > 0) {
    yield* scanDirectory(name => obsoleteNames.includes(name));
  }
}

function* transferDocument(document: TripDocument): SagaGenerator<void> {
  const { client, services } = yield* getStoreContext();
  const directory = yield* select(selectDocumentsDirectory);
  yield* callWithEvents(
    (signal, onProgress) =>
      downloadVerifiedFile(client, services.files, {
        url: document.fileUrl,
        path: `${directory}/${getFileName(document)}`,
        signature: PDF_SIGNATURE,
        sizeBytes: document.sizeBytes,
        signal,
        onProgress,
      }),
    (receivedBytes: number) =>
      put(
        downloadProgressed({
          id: document.id,
          progress: Math.min(receivedBytes / document.sizeBytes, 1),
        }),
      ),
  );
}

function* downloadIfMissing(documentId: string): SagaGenerator<void> {
  const state: RootState = yield* select();
  const document = selectDocument(state, documentId);
  if (
    !document ||
    selectReadableFileName(state, document) === getFileName(document) ||
    selectDownload(state, documentId)?.status === 'downloading'
  ) {
    return;
  }
  try {
    yield* put(downloadProgressed({ id: documentId, progress: 0 }));
    yield* call(transferDocument, document);
    yield* scanDirectory();
    yield* removeObsoleteFiles();
    yield* put(downloadSucceeded(documentId));
  } catch {
    yield* put(downloadFailed(documentId));
  }
}

function* downloadCurrentDocuments(): SagaGenerator<void> {
  const currentTrips = (yield* select(selectTrips)).filter(trip => isCurrentTrip(trip, Date.now()));
  for (const document of currentTrips.flatMap(trip => trip.documents)) {
    if (document.sizeBytes <= MAX_AUTOMATIC_DOWNLOAD_BYTES) {
      yield* downloadIfMissing(document.id);
    }
  }
}

export function* watchDocuments(): SagaGenerator<void> {
  const tripRefreshes = yield* actionChannel(isSuccessfulTripsRefresh, buffers.sliding(1));
  try {
    yield* scanDirectory(name => name.includes(PARTIAL_FILE_SUFFIX));
    yield* takeEvery(documentRequested, ({ payload: id }) => downloadIfMissing(id));
    while (true) {
      yield* take(tripRefreshes);
      yield* removeObsoleteFiles();
      yield* downloadCurrentDocuments();
    }
  } finally {
    tripRefreshes.close();
  }
}
