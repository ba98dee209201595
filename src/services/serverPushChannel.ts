import type { PushChannel, PushChannelDependencies } from './PushChannel';

/**
 * Push without a vendor. The WebSocket and background fetch both refresh the inbox, so a message
 * arrives when it first appears there.
 */
export function createServerPushChannel({
  notifications,
  getInstallationId,
  getInbox,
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
      return subscribeToInbox(() => {
        const previousInbox = knownInbox;
        knownInbox = getInbox();
        // The messages of the first fetch are old, so a new installation stays silent about them.
        if (previousInbox && knownInbox && knownInbox !== previousInbox) {
          const previousIds = new Set(previousInbox.map(message => message.id));
          const newMessages = knownInbox.filter(
            message => !previousIds.has(message.id) && !message.readAt,
          );
          newMessages.reverse().forEach(message => callback(message));
        }
      });
    },

    onOpen: callback => notifications.subscribeToTaps(callback),
  };
}
