import notifee, {
  AlarmType,
  AndroidImportance,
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
} from '../notifications';
import { nativeLifecycle } from './system';

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightColors.primary,
  pressAction: { id: 'default' },
};

let resolveServiceTask: (() => void) | undefined;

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
      style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) },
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

async function startService({ title, body, channelName }: NotificationText): Promise<boolean> {
  // Android refuses a start from the background, unless the app is exempt from battery optimisation.
  if (!nativeLifecycle.isForeground() && (await notifee.isBatteryOptimizationEnabled())) {
    return false;
  }
  const channelId = await notifee.createChannel({
    id: 'service',
    name: channelName,
    importance: AndroidImportance.LOW,
  });
  await notifee.displayNotification({
    id: 'service',
    title,
    body,
    android: {
      ...ANDROID_DEFAULTS,
      channelId,
      asForegroundService: true,
      autoCancel: false,
      ongoing: true,
    },
  });
  return true;
}

async function stopService(): Promise<void> {
  // Stopping a stopped service starts it briefly, which can crash the app.
  if (resolveServiceTask) {
    resolveServiceTask();
    resolveServiceTask = undefined;
    await notifee.stopForegroundService();
  }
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

  notifee.registerForegroundService(
    () =>
      new Promise(resolve => {
        resolveServiceTask = resolve;
      }),
  );

  return {
    hasPermission: () => notifee.getNotificationSettings().then(isAuthorized),
    requestPermission: () => notifee.requestPermission().then(isAuthorized),
    removeDisplayedNotifications: () => notifee.cancelDisplayedNotifications(),
    subscribeToTaps: taps.subscribe,

    async displayNotification(notification) {
      await notifee.displayNotification(await buildNotification('messages', notification));
    },

    async replaceScheduledNotifications(notifications) {
      await notifee.cancelTriggerNotifications();
      for (const { timestamp, ...notification } of notifications) {
        // An inexact alarm needs no permission.
        const alarmManager = { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE };
        await notifee.createTriggerNotification(
          await buildNotification('reminders', notification),
          { type: TriggerType.TIMESTAMP, timestamp, alarmManager },
        );
      }
    },

    async setForegroundService(text) {
      if (Platform.OS === 'android' && text) {
        return Boolean(resolveServiceTask) || startService(text);
      }
      await stopService();
      return false;
    },
  };
}
