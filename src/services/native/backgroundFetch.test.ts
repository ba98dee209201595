import BackgroundFetch from 'react-native-background-fetch';

import { registerBackgroundFetch } from './backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

const runForever = () => new Promise(() => {});

function registerTask(runTask) {
  jest.clearAllMocks();
  registerBackgroundFetch(runTask);
  const [options, handleEvent, handleTimeout] = BackgroundFetch.configure.mock.lastCall;
  const [handleHeadlessEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return { options, handleEvent, handleTimeout, handleHeadlessEvent };
}

test('fetching is configured to continue after termination and reboot', () => {
  expect(registerTask(runForever).options).toMatchObject({
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  });
});

test('an event is not finished while its task runs', async () => {
  registerTask(runForever).handleEvent('fetch');
  await jest.advanceTimersByTimeAsync(0);

  expect(BackgroundFetch.finish).not.toHaveBeenCalled();
});

test('an event is finished when its task resolves', async () => {
  await registerTask(async () => {}).handleEvent('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('an event is finished when its task rejects', async () => {
  const { handleEvent } = registerTask(() => Promise.reject(new Error('Sync failed.')));

  await expect(handleEvent('fetch')).rejects.toThrow('Sync failed.');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a timeout finishes the running event', () => {
  const { handleEvent, handleTimeout } = registerTask(runForever);
  handleEvent('fetch');

  handleTimeout('fetch');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});

test('a headless event runs the task', async () => {
  const runTask = jest.fn();

  await registerTask(runTask).handleHeadlessEvent({ taskId: 'fetch', timeout: false });

  expect(runTask).toHaveBeenCalledTimes(1);
});

test('a headless timeout finishes the event without waiting for the task', async () => {
  await registerTask(runForever).handleHeadlessEvent({ taskId: 'fetch', timeout: true });

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('fetch');
});
