import {
  call,
  delay,
  put,
  race,
  type SagaGenerator,
  select,
  take,
  takeLatest,
} from 'typed-redux-saga';
import { v4 as createUuid } from 'uuid';

import { type Book, fetchBook, postBook } from '../../api/books';
import { downloadVerifiedFile, PDF_SIGNATURE } from '../../api/download';
import { getStoreContext } from '../context';
import { callWithEvents, waitUntil } from '../effects';
import type { RootState } from '../reducers';
import { selectAccountDirectory } from '../session/selectors';
import { syncRequested } from '../sync/actions';
import { selectAreQueuesIdle } from '../sync/selectors';
import { bookClosed, bookProgressed, bookRequested } from './slice';

const POLL_INTERVAL_MS = 1_000;
const MAX_POLL_COUNT = 180;
const MAX_FAILED_POLL_COUNT = 5;
const RENDERING_PROGRESS = 0.2;
const DOWNLOAD_START_PROGRESS = 0.5;

function selectHasPendingContent({ journal, photoUploads }: RootState): boolean {
  return [...Object.values(journal), ...Object.values(photoUploads)].some(
    entry => entry.status === 'pending',
  );
}

function* sendPendingContent(): SagaGenerator<void> {
  yield* put(syncRequested());
  yield* waitUntil(selectAreQueuesIdle);
  if (yield* select(selectHasPendingContent)) {
    throw new Error('The server lacks journal content that is queued on the phone.');
  }
}

function* renderBook(tripId: string): SagaGenerator<Book> {
  const { client } = yield* getStoreContext();
  yield* put(bookProgressed({ status: 'rendering', progress: RENDERING_PROGRESS }));
  const { id } = yield* call(postBook, client, { id: createUuid(), tripId });
  let failureCount = 0;
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const book = yield* call(() => fetchBook(client, id).catch(() => null));
    failureCount = book ? 0 : failureCount + 1;
    if (book?.status === 'ready') {
      return book;
    }
    if (book?.status === 'failed' || failureCount === MAX_FAILED_POLL_COUNT) {
      break;
    }
    yield* delay(POLL_INTERVAL_MS);
  }
  throw new Error(`The server did not render book ${id}.`);
}

function* downloadBook({ tripId, fileUrl: url, sizeBytes }: Book): SagaGenerator<string> {
  const { client, services } = yield* getStoreContext();
  const path = `${yield* select(selectAccountDirectory)}/books/${tripId}.pdf`;
  yield* callWithEvents(
    (signal, onProgress) =>
      downloadVerifiedFile(client, services.files, {
        url,
        path,
        signature: PDF_SIGNATURE,
        sizeBytes,
        signal,
        onProgress,
      }),
    (receivedBytes: number) => {
      const progress =
        DOWNLOAD_START_PROGRESS + ((1 - DOWNLOAD_START_PROGRESS) * receivedBytes) / sizeBytes;
      return put(bookProgressed({ status: 'downloading', progress }));
    },
  );
  return path;
}

function* createBook(tripId: string): SagaGenerator<void> {
  try {
    yield* sendPendingContent();
    const path = yield* downloadBook(yield* renderBook(tripId));
    yield* put(bookProgressed({ status: 'ready', path }));
  } catch {
    yield* put(bookProgressed({ status: 'failed' }));
  }
}

export function* watchBookRequests(): SagaGenerator<void> {
  yield* takeLatest(bookRequested, function* ({ payload }) {
    yield* race([call(createBook, payload.tripId), take(bookClosed)]);
  });
}
