import { createAction, createReducer } from '@reduxjs/toolkit';
import { call, put, type SagaGenerator } from 'typed-redux-saga';

const taskCountChanged = createAction<number>('notificationTasks/taskCountChanged');

/** Background fetch waits for these tasks, because the system suspends the app afterwards. */
export const notificationTasksReducer = createReducer({ runningCount: 0 }, builder => {
  builder.addCase(taskCountChanged, (state, { payload }) => {
    state.runningCount += payload;
  });
});

export function runAsNotificationTask(task: SagaGenerator<void>): SagaGenerator<void> {
  // A saga of its own: a delegated generator that yields in `finally` would swallow cancellation.
  return call(function* () {
    yield* put(taskCountChanged(1));
    try {
      yield* task;
    } finally {
      yield* put(taskCountChanged(-1));
    }
  });
}
