import { BufferedEmitter } from '../../src/lib/BufferedEmitter';
import type {
  AppNotification,
  Notifications,
  NotificationTarget,
  NotificationText,
  ScheduledNotification,
} from '../../src/services/notifications';
import { ObservableValue } from './ObservableValue';

export class FakeNotifications implements Notifications {
  readonly isAllowed = new ObservableValue(true);
  readonly displayed = new ObservableValue<AppNotification[]>([]);
  scheduled: ScheduledNotification[] = [];
  isServiceRunning = false;

  private readonly taps = new BufferedEmitter<NotificationTarget>();
  readonly subscribeToTaps = this.taps.subscribe;

  hasPermission = async (): Promise<boolean> => this.isAllowed.value;
  requestPermission = this.hasPermission;

  async displayNotification(notification: AppNotification): Promise<void> {
    this.displayed.setValue([...this.displayed.value, notification]);
  }

  async replaceScheduledNotifications(notifications: ScheduledNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  async removeDisplayedNotifications(): Promise<void> {
    this.displayed.setValue([]);
  }

  async setForegroundService(text: NotificationText | null): Promise<boolean> {
    this.isServiceRunning = text !== null;
    return this.isServiceRunning;
  }

  tapNotification(notification: AppNotification): void {
    this.displayed.setValue(this.displayed.value.filter(other => other !== notification));
    this.taps.emit(notification.target);
  }
}
