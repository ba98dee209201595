import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  type Event,
  EventType,
  type Notification,
  type NotificationSettings,
  TriggerType,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { BufferedEmitter } from '../../lib/BufferedEmitter';
import { lightColors } from '../../theme/colors';
import type {
  AppNotification,
  Notifications,
  NotificationTarget,
  NotificationText,
  ScheduledNotification,
} from '../notifications';
import { nativeLifecycle } from './system';

const MIN_TRIGGER_DELAY_MS = 5_000;
const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  pressAction: { id: 'default' },
};

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function buildNotification(
  channelId: string,
  { title, body, channelName, target }: AppNotification,
): Promise<Notification> {
  await notifee.createChannel({
    id: channelId,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  return {
    id: target.notificationId,
    title: escapeText(title),
    body: escapeText(body),
    data: { target: JSON.stringify(target) },
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      // Notifee throws on a BIGTEXT style with an empty text.
      style: body ? { type: AndroidStyle.BIGTEXT, text: escapeText(body) } : undefined,
    },
    ios: { sound: 'default' },
  };
}

/** On Android, Notifee parses texts as HTML. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>')
    : text;
}

/** The app does not request SCHEDULE_EXACT_ALARM, but some phones allow exact alarms without it. */
async function chooseAlarmType(): Promise<AlarmType> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm === AndroidNotificationSetting.ENABLED
    ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

async function replaceScheduledNotifications(reminders: ScheduledNotification[]): Promise<void> {
  // Only obsolete ids are cancelled: Android deletes asynchronously, which could remove new triggers.
  const currentIds = new Set(reminders.map(({ target }) => target.notificationId));
  const scheduledIds = await notifee.getTriggerNotificationIds();
  await notifee.cancelTriggerNotifications(scheduledIds.filter(id => !currentIds.has(id)));

  const alarmManager = { type: await chooseAlarmType() };
  for (const { timestamp, ...reminder } of reminders) {
    const notification = await buildNotification('reminders', reminder);
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      // Notifee throws on a timestamp that has passed since the caller computed it.
      timestamp: Math.max(timestamp, Date.now() + MIN_TRIGGER_DELAY_MS),
      alarmManager,
    });
  }
}

async function displayServiceNotification(text: NotificationText): Promise<void> {
  const channelId = await notifee.createChannel({
    id: 'service',
    name: text.channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'service',
    title: escapeText(text.title),
    body: escapeText(text.body),
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
    },
  });
}

/** Android keeps the service running until the promise of the registered task resolves. */
function registerForegroundService(): Notifications['setForegroundService'] {
  let isRequested = false;
  let resolveTask: (() => void) | undefined;

  async function startService(text: NotificationText): Promise<void> {
    // Android refuses a background start, unless the app is exempt from battery optimisation.
    if (nativeLifecycle.isForeground() || !(await notifee.isBatteryOptimizationEnabled())) {
      isRequested = true;
      // Rejects if the app has left the foreground in the meantime. The next call retries.
      await displayServiceNotification(text).catch(() => {
        isRequested = false;
      });
    }
  }

  async function stopService(): Promise<void> {
    isRequested = false;
    // Stopping a stopped service starts it briefly, which can crash the app.
    if (resolveTask) {
      resolveTask();
      resolveTask = undefined;
      await notifee.stopForegroundService();
    }
  }

  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        resolveTask = resolve;
        // The task starts after displayNotification has resolved, so a stop request can precede it.
        if (!isRequested) {
          stopService();
        }
      }),
  );

  return async text => {
    if (!text) {
      await stopService();
    } else if (Platform.OS === 'android' && !resolveTask) {
      await startService(text);
    }
    return isRequested;
  };
}

/** Must run when the bundle loads, because it registers handlers that work without a UI. */
export function createNativeNotifications(): Notifications {
  const taps = new BufferedEmitter<NotificationTarget>();

  function reportTap(notification: Notification | undefined): void {
    if (typeof notification?.data?.target === 'string') {
      taps.emit(JSON.parse(notification.data.target));
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    }
  }

  // One tap can arrive through several of these; the store ignores the repetitions.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee.getInitialNotification().then(initial => reportTap(initial?.notification));

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    removeDisplayedNotifications: () => notifee.cancelDisplayedNotifications(),
    replaceScheduledNotifications,
    setForegroundService: registerForegroundService(),
    subscribeToTaps: taps.subscribe,

    async displayNotification(notification) {
      await notifee.displayNotification(await buildNotification('messages', notification));
    },
  };
}
