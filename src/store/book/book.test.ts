import { buildErrorResponse } from '../../../dev/testing/FakeServer';
import { advanceTime, createSignedInDevice } from '../../../dev/testing/TestDevice';
import { writeEntryText } from '../journal/thunks';
import { bookClosed, bookRequested } from './slice';

let server, store;

async function requestBook(status) {
  server.setHandler('GET /books/*', () => ({ body: { status } }));
  store.dispatch(bookRequested({ tripId: 'trip-1' }));
  await advanceTime();
}

beforeEach(async () => {
  ({ server, store } = await createSignedInDevice());
  server.setHandler('POST /books', ({ body }) => ({ body }));
});

test('no book is requested while an edit cannot be sent', async () => {
  server.setHandler('PUT /journal/*', () => buildErrorResponse(503, 'unavailable'));
  store.dispatch(writeEntryText({ tripId: 'trip-1', dayIndex: 1 }, 'Unsent'));

  await requestBook('ready');

  expect([store.getState().book.status, server.getRequests('POST /books')]).toEqual(['failed', []]);
});

test('a rendering failure is reported', async () => {
  await requestBook('failed');

  expect(store.getState().book.status).toBe('failed');
});

test('closing the screen ends the polling', async () => {
  await requestBook('rendering');

  store.dispatch(bookClosed());
  await advanceTime(10_000);

  expect(server.getRequests('GET /books/*')).toHaveLength(1);
});

test('one failed poll does not end the job', async () => {
  await requestBook('rendering');

  server.setNextHandler('GET /books/*', () => buildErrorResponse(503, 'unavailable'));
  await advanceTime(3_000);

  expect(store.getState().book.status).toBe('rendering');
});
