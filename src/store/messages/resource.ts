import { fetchMessages } from '../../api/messages';
import { createResource } from '../refresh/createResource';

export const messagesResource = createResource('messages', fetchMessages);
