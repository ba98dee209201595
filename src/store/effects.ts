import type { Action } from '@reduxjs/toolkit';
import { buffers, channel as createChannel, eventChannel } from 'redux-saga';
import { call, putResolve, type SagaGenerator, select, take, takeEvery } from 'typed-redux-saga';

import type { Unsubscribe } from '../lib/Emitter';
import type { AppThunk } from './context';
import type { RootState } from './reducers';

/** Runs `handleEvent` for each event of a service, in order, until the saga is cancelled. */
export function* watchEvents<Event>(
  subscribe: (listener: (event: Event) => void) => Unsubscribe,
  handleEvent: (event: Event) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  const channel = eventChannel<{ event: Event }>(
    emit => subscribe(event => emit({ event })),
    buffers.expanding(),
  );
  try {
    while (true) {
      const { event } = yield* take(channel);
      yield* handleEvent(event);
    }
  } finally {
    channel.close();
  }
}

/** Calls `run` with a signal that aborts when the saga is cancelled. */
export function* callAbortable<Result>(
  run: (signal: AbortSignal) => Promise<Result>,
): SagaGenerator<Result> {
  const controller = new AbortController();
  try {
    return (yield* call(run, controller.signal)) as Result;
  } finally {
    controller.abort();
  }
}

export function* waitUntil(isSatisfied: (state: RootState) => boolean): SagaGenerator<void> {
  while (!(yield* select(isSatisfied))) {
    yield* take('*');
  }
}

/** Like `callAbortable`, and runs `handleEvent` for each event that `run` emits meanwhile. */
export function* callWithEvents<Event>(
  run: (signal: AbortSignal, emit: (event: Event) => void) => Promise<void>,
  handleEvent: (event: Event) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  const channel = createChannel<{ event: Event }>();
  yield* takeEvery(channel, ({ event }: { event: Event }) => handleEvent(event));
  try {
    yield* callAbortable(signal => run(signal, event => channel.put({ event })));
  } finally {
    channel.close();
  }
}

/** Dispatches `thunk` and waits for it. The types of `putResolve` accept plain actions only. */
export function putThunk(thunk: AppThunk<unknown>): SagaGenerator<unknown> {
  return putResolve(thunk as unknown as Action);
}
