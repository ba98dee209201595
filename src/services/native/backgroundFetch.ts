import BackgroundFetch from 'react-native-background-fetch';

const MIN_INTERVAL_MINUTES = 15;

/** Lets the system run `runTask` periodically, on Android also after the app was closed. */
export function registerBackgroundFetch(runTask: () => Promise<void>): void {
  async function handleEvent(taskId: string): Promise<void> {
    try {
      await runTask();
    } finally {
      BackgroundFetch.finish(taskId);
    }
  }

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? BackgroundFetch.finish(taskId) : handleEvent(taskId),
  );

  const options = {
    minimumFetchInterval: MIN_INTERVAL_MINUTES,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  };
  BackgroundFetch.configure(options, handleEvent, taskId => BackgroundFetch.finish(taskId))
    // Rejects on iOS while Background App Refresh is off. The app then syncs when it is opened.
    .catch(() => undefined);
}
