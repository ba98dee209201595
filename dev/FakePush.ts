import type { Message } from '../src/api/messages';
import { BufferedEmitter } from '../src/lib/BufferedEmitter';
import type { NotificationTarget } from '../src/services/notifications';
import type { PushChannel } from '../src/services/PushChannel';

/** A push channel whose messages and taps a test scripts, also before the app has started. */
export class FakePush implements PushChannel {
  private readonly messages = new BufferedEmitter<Message>();
  private readonly taps = new BufferedEmitter<NotificationTarget>();

  readonly onMessage = this.messages.subscribe;
  readonly onOpen = this.taps.subscribe;

  async register(): Promise<string> {
    return 'fake-push-token';
  }

  deliverMessage(message: Message): void {
    this.messages.emit(message);
  }

  openMessage({ id, tripId }: Message): void {
    this.taps.emit({ notificationId: id, messageId: id, tripId: tripId ?? undefined });
  }
}
