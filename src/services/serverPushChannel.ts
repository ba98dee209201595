import { MINUTE_MS } from '../lib/calendar';
import type { PushChannel, PushChannelDependencies } from './PushChannel';

const MAX_DELIVERY_DELAY_MS = 60 * MINUTE_MS;

/**
 * Push without a vendor. The WebSocket and background fetch both refresh the inbox, so a message
 * arrives when it first appears there.
 */
export function createServerPushChannel({
  notifications,
  getInstallationId,
  getInbox,
  getInboxCheckTime,
  subscribeToInbox,
}: PushChannelDependencies): PushChannel {
  return {
    async register() {
      if (!(await notifications.requestPermission())) {
        throw new Error('The notification permission is denied.');
      }
      return getInstallationId();
    },

    onMessage(callback) {
      let knownInbox = getInbox();
      let checkTime = getInboxCheckTime();
      return subscribeToInbox(() => {
        const previousInbox = knownInbox;
        // Linking a booking adds its earlier messages, which are not news.
        const earliestSendTime = checkTime - MAX_DELIVERY_DELAY_MS;
        knownInbox = getInbox();
        checkTime = getInboxCheckTime();
        // The messages of the first fetch are old, so a new installation stays silent about them.
        if (previousInbox && knownInbox && knownInbox !== previousInbox) {
          const previousIds = new Set(previousInbox.map(message => message.id));
          const newMessages = knownInbox.filter(
            ({ id, readAt, sentAt }) =>
              !previousIds.has(id) && !readAt && Date.parse(sentAt) > earliestSendTime,
          );
          newMessages.reverse().forEach(message => callback(message));
        }
      });
    },

    onOpen: callback => notifications.subscribeToTaps(callback),
  };
}
