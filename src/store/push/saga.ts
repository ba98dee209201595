import { call, put, type SagaGenerator, select } from 'typed-redux-saga';

import type { Message } from '../../api/messages';
import { createI18n } from '../../i18n/createI18n';
import type { NotificationTarget } from '../../services/notifications';
import { getStoreContext } from '../context';
import { putThunk, watchEvents } from '../effects';
import { receiptCollection } from '../messages/receipts';
import type { RootState } from '../reducers';
import { syncRequested } from '../sync/actions';
import { saveRecord } from '../sync/thunks';
import { messageReceived } from './history';
import { notificationTapped } from './slice';
import { runAsNotificationTask } from './tasks';

function* notifyOnce({ id, tripId, title, body }: Message): SagaGenerator<void> {
  const { locale, notifications } = (yield* getStoreContext()).services;
  const { notificationHistory, settings }: RootState = yield* select();
  if (notificationHistory.receivedMessageIds.includes(id)) {
    return;
  }
  if (settings.pushEnabled && (yield* call(() => notifications.hasPermission()))) {
    const channelName = createI18n(locale.getLanguage()).t('messages.title');
    const target = { notificationId: id, messageId: id, tripId: tripId ?? undefined };
    yield* call(() => notifications.displayNotification({ title, body, channelName, target }));
    // The receipt keeps the server from mailing the message. It must not replace a read receipt.
    if (yield* select((state: RootState) => !state.receipts[id])) {
      yield* putThunk(saveRecord(receiptCollection, { id, isRead: false }));
      yield* put(syncRequested());
    }
  }
  yield* put(messageReceived(id));
}

export function* watchPushMessages(): SagaGenerator<void> {
  const { pushChannel } = yield* getStoreContext();
  yield* watchEvents(pushChannel.onMessage, (message: Message) =>
    runAsNotificationTask(notifyOnce(message)),
  );
}

export function* watchNotificationTaps(): SagaGenerator<void> {
  const { pushChannel } = yield* getStoreContext();
  yield* watchEvents(pushChannel.onOpen, (target: NotificationTarget) =>
    put(notificationTapped(target)),
  );
}
