import { createSelector } from '@reduxjs/toolkit';

import type { Message } from '../../api/messages';
import type { RootState } from '../reducers';

export interface InboxMessage extends Message {
  isRead: boolean;
}

/** Newest first. A message that was read on this phone counts as read before the server knows. */
export const selectMessages = createSelector(
  [(state: RootState) => state.messages.data, (state: RootState) => state.receipts],
  (messages, receipts) =>
    (messages ?? []).map((message): InboxMessage => ({
      ...message,
      isRead: Boolean(message.readAt || receipts[message.id]?.record.isRead),
    })),
);

export const selectMessage = (
  state: RootState,
  messageId: string | undefined,
): InboxMessage | undefined => selectMessages(state).find(message => message.id === messageId);

export const selectUnreadCount = (state: RootState): number =>
  selectMessages(state).filter(message => !message.isRead).length;
