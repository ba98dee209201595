import type { Message } from '../api/messages';
import type { Unsubscribe } from '../lib/Emitter';
import type { Notifications, NotificationTarget } from './notifications';

export interface PushChannel {
  /** Resolves to the device's token. Rejects if the traveller refuses notifications. */
  register(): Promise<string>;
  onMessage(callback: (message: Message) => void): Unsubscribe;
  onOpen(callback: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PushChannelDependencies {
  notifications: Notifications;
  getInstallationId(): string;
  /** Null until the account's inbox has been fetched once on this phone. */
  getInbox(): Message[] | null;
  /** The server's time at the last fetch of the inbox, in milliseconds. */
  getInboxCheckTime(): number;
  /** Calls `listener` at least on each change of the inbox. */
  subscribeToInbox(listener: () => void): Unsubscribe;
}
