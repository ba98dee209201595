// Only Notifee's native module is replaced, so the library's own validation runs.

const TARGET = { notificationId: 'n1', messageId: 'm1' };
const MESSAGE = {
  title: 'New time',
  body: 'Tea & cake <3\n16:30',
  channelName: 'Messages',
  target: TARGET,
};
const SERVICE_TEXT = { title: 'Connected', body: 'During your trip', channelName: 'Trip' };
const EVENT_NAME = 'app.notifee.notification-event';
const SERVICE_TASK_NAME = 'app.notifee.foreground-service-headless-task';
const TAPPED_NOTIFICATION = { data: { target: JSON.stringify(TARGET) } };

let ReactNative, Notifee, nativeModule, headlessTasks, notifications;

/** Notifee reads the platform on import, so each test loads the modules again. */
function loadAdapter(platform, initialNotification = null) {
  jest.resetModules();
  ReactNative = require('react-native');
  ReactNative.Platform.OS = platform;
  headlessTasks = {};
  jest
    .spyOn(ReactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, getTask) => {
      headlessTasks[name] = data => getTask()(data);
    });
  const mockMethod = result => jest.fn().mockResolvedValue(result);
  nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener() {},
    removeListeners() {},
    cancelAllNotificationsWithIds: mockMethod(),
    createChannel: mockMethod(),
    createTriggerNotification: mockMethod(),
    displayNotification: mockMethod(),
    getInitialNotification: mockMethod(initialNotification),
    getNotificationSettings: mockMethod({ authorizationStatus: 1, android: { alarm: 0 } }),
    getTriggerNotificationIds: mockMethod([]),
    isBatteryOptimizationEnabled: mockMethod(true),
    stopForegroundService: mockMethod(),
  };
  ReactNative.NativeModules.NotifeeApiModule = nativeModule;
  Notifee = require('@notifee/react-native');
  notifications = require('./notifications').createNativeNotifications();
}

const getDisplayedNotification = () => nativeModule.displayNotification.mock.lastCall[0];
const runServiceTask = () => headlessTasks[SERVICE_TASK_NAME]({});
const buildEvent = type => ({ type, detail: { notification: TAPPED_NOTIFICATION } });

async function scheduleReminder(timestamp = Date.now() + 60_000) {
  await notifications.replaceScheduledNotifications([{ ...MESSAGE, timestamp }]);
  return nativeModule.createTriggerNotification.mock.lastCall[1];
}

async function collectTaps() {
  await jest.advanceTimersByTimeAsync(0);
  const targets = [];
  notifications.subscribeToTaps(target => targets.push(target));
  return targets;
}

beforeEach(() => loadAdapter('android'));

describe('displayNotification', () => {
  test('escapes HTML on Android', async () => {
    await notifications.displayNotification(MESSAGE);

    expect(getDisplayedNotification().body).toBe('Tea &amp; cake &lt;3<br>16:30');
  });

  test('leaves the text unchanged on iOS', async () => {
    loadAdapter('ios');

    await notifications.displayNotification(MESSAGE);

    expect(getDisplayedNotification().body).toBe(MESSAGE.body);
  });

  test('accepts an empty body', async () => {
    await notifications.displayNotification({ ...MESSAGE, body: '' });

    expect(getDisplayedNotification().title).toBe(MESSAGE.title);
  });
});

describe('subscribeToTaps', () => {
  test('reports a tap in the foreground', async () => {
    ReactNative.DeviceEventEmitter.emit(EVENT_NAME, buildEvent(Notifee.EventType.PRESS));

    expect(await collectTaps()).toEqual([TARGET]);
  });

  test('reports a tap in the background', async () => {
    await headlessTasks[EVENT_NAME](buildEvent(Notifee.EventType.PRESS));

    expect(await collectTaps()).toEqual([TARGET]);
  });

  test('reports the tap that launched the app', async () => {
    loadAdapter('android', { notification: TAPPED_NOTIFICATION });

    expect(await collectTaps()).toEqual([TARGET]);
  });

  test('ignores a dismissal', async () => {
    await headlessTasks[EVENT_NAME](buildEvent(Notifee.EventType.DISMISSED));

    expect(await collectTaps()).toEqual([]);
  });
});

describe('replaceScheduledNotifications', () => {
  test.each(['android', 'ios'])('keeps a future timestamp on %s', async platform => {
    loadAdapter(platform);
    nativeModule.cancelTriggerNotificationsWithIds = jest.fn();
    const timestamp = Date.now() + 60_000;

    expect((await scheduleReminder(timestamp)).timestamp).toBe(timestamp);
  });

  test('moves a timestamp that has just passed into the future', async () => {
    expect((await scheduleReminder(Date.now() - 1)).timestamp).toBeGreaterThan(Date.now());
  });

  test('cancels only the obsolete triggers', async () => {
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['obsolete', TARGET.notificationId]);

    await scheduleReminder();

    expect(nativeModule.cancelAllNotificationsWithIds.mock.lastCall[0]).toEqual(['obsolete']);
  });

  test.each([
    ['SET_AND_ALLOW_WHILE_IDLE', 'DISABLED'],
    ['SET_EXACT_AND_ALLOW_WHILE_IDLE', 'ENABLED'],
  ])('uses %s when exact alarms are %s', async (expectedType, setting) => {
    const alarm = Notifee.AndroidNotificationSetting[setting];
    nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });

    expect((await scheduleReminder()).alarmManager.type).toBe(Notifee.AlarmType[expectedType]);
  });
});

describe('setForegroundService', () => {
  test('starts the service in the foreground', async () => {
    await notifications.setForegroundService(SERVICE_TEXT);

    expect(getDisplayedNotification().android.asForegroundService).toBe(true);
  });

  test('does not start a running service again', async () => {
    await notifications.setForegroundService(SERVICE_TEXT);
    runServiceTask();

    await notifications.setForegroundService(SERVICE_TEXT);

    expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  });

  test.each([
    [false, true],
    [true, false],
  ])(
    'resolves to %s in the background if battery optimisation is %s',
    async (expected, isEnabled) => {
      ReactNative.AppState.currentState = 'background';
      nativeModule.isBatteryOptimizationEnabled.mockResolvedValue(isEnabled);

      expect(await notifications.setForegroundService(SERVICE_TEXT)).toBe(expected);
    },
  );

  test('resolves to false if Android refuses the start', async () => {
    nativeModule.displayNotification.mockRejectedValue(new Error('Start not allowed.'));

    expect(await notifications.setForegroundService(SERVICE_TEXT)).toBe(false);
  });

  test('resolves to false on iOS', async () => {
    loadAdapter('ios');

    expect(await notifications.setForegroundService(SERVICE_TEXT)).toBe(false);
  });

  test('stops a running service', async () => {
    await notifications.setForegroundService(SERVICE_TEXT);
    const task = runServiceTask();

    await notifications.setForegroundService(null);
    await task;

    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('stops a service whose task starts after the stop request', async () => {
    await notifications.setForegroundService(SERVICE_TEXT);
    await notifications.setForegroundService(null);

    await runServiceTask();

    expect(nativeModule.stopForegroundService).toHaveBeenCalledTimes(1);
  });

  test('does not stop a service that never started', async () => {
    await notifications.setForegroundService(null);

    expect(nativeModule.stopForegroundService).not.toHaveBeenCalled();
  });
});
