import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import { threadQuery } from '@/domain/messages/queries';
import type { Message } from '@/domain/messages/types';
import type { QueuedCall } from '@/store/outbox';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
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

/** The ways on for a message on this device that the server would not take. */
export function useRefusedMessage(messageId: string) {
  const outbox = useOutbox('sendMessage');
  const discard = useConfirmedAction(
    { title: 'Discard this message?', confirmLabel: 'Discard', isDestructive: true },
    async () => outbox.discard(messageId),
  );
  return { retry: () => outbox.retry(messageId), discard };
}

/** For a message that the server took and could not send. */
export function useRetryMessage(messageId: string) {
  const call = useServer();
  return useAction(() => call('retryMessage', { messageId }));
}
