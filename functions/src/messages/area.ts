import { Router } from 'express';

import type { messageCallables } from '@/domain/messages/callables';

import type { Area } from '../core/area';
import { unsubscribeRoutes } from './email/unsubscribe';
import { assignConversation, markConversationRead } from './inbox';
import { retryMessage, sendMessage } from './outbound/typed';
import { textEventRoutes } from './texts/textEvents';

export const messagesArea: Area<typeof messageCallables> = {
  handlers: { sendMessage, retryMessage, markConversationRead, assignConversation },
  routes: (server) => Router().use(textEventRoutes(server), unsubscribeRoutes(server)),
};
