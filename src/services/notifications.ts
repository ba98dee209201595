import type { Unsubscribe } from '../lib/Emitter';

/** What a tap on a notification opens. A reminder has no `messageId`. */
export interface NotificationTarget {
  notificationId: string;
  messageId?: string;
  tripId?: string;
}

export interface NotificationText {
  title: string;
  body: string;
  /** The name of the notification's category in Android's settings. */
  channelName: string;
}

export interface AppNotification extends NotificationText {
  target: NotificationTarget;
}

export interface ScheduledNotification extends AppNotification {
  timestamp: number;
}

export interface Notifications {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  displayNotification(notification: AppNotification): Promise<void>;
  /** Cancels the notifications that were scheduled before. */
  replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void>;
  removeDisplayedNotifications(): Promise<void>;
  /** Starts Android's foreground service, or stops it with null. Resolves to whether it runs. */
  setForegroundService(text: NotificationText | null): Promise<boolean>;
  /** The listener also receives a tap that happened before it subscribed. */
  subscribeToTaps(listener: (target: NotificationTarget) => void): Unsubscribe;
}
