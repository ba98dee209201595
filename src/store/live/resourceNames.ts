import { messagesResource } from '../messages/resource';
import { tripsResource } from '../trips/resource';

/** These are also polled, and refreshed in the background. */
export const TIME_CRITICAL_RESOURCE_NAMES = [tripsResource.name, messagesResource.name];
