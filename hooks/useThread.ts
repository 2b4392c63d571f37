import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { threadQuery } from '@/domain/messages/queries';
import type { Message } from '@/domain/messages/types';
import type { QueuedCall } from '@/store/outbox';

import { useAction } from './core/useAction';
import { useList } from './core/useList';
import { useOutbox } from './core/useOutbox';
import { useServer } from './core/useServer';

export type UnsentMessage = QueuedCall<'sendMessage'>;

/**
 * What this device wrote to the contact and the thread does not have yet, oldest first. The outbox
 * lets go of a message a moment before the thread hears of it, so it is held here in between.
 */
function useUnsent(contactId: string, stored: Message[] = []): UnsentMessage[] {
  const waiting = useOutbox('sendMessage').calls.filter(({ lane }) => lane === contactId);
  const [shown, setShown] = useState(waiting);
  const handedOver = shown.filter(
    ({ id, refusal }) => refusal === null && !waiting.some((call) => call.id === id),
  );
  const unsent = [...handedOver, ...waiting].filter(
    ({ id }) => !stored.some((message) => message.id === id),
  );
  if (!shallowEqual(unsent, shown)) setShown(unsent);
  return unsent;
}

export function useThread(contactId: string) {
  const messages = useList(threadQuery(contactId));
  return { messages, unsent: useUnsent(contactId, messages.value) };
}

export function useRetryMessage(messageId: string) {
  const call = useServer();
  return useAction(() => call('retryMessage', { messageId }));
}
