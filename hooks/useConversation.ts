import { useIsFocused } from '@react-navigation/native';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Contact } from '@/domain/contacts/types';
import type { Conversation } from '@/domain/messages/types';
import { showError } from '@/services/toast';

import { useAction, useHopefulEdit } from './core/useAction';
import { useDocument } from './core/useDocument';
import type { Loadable } from './core/useLive';
import { useServer } from './core/useServer';
import { useIsOnline } from './core/useStore';

function watchAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** A conversation under another screen, or in a closed app, is not being read. */
function useMarkReadWhileInView(contactId: string, conversation: Conversation | null | undefined) {
  const call = useServer();
  const isOnline = useIsOnline();
  const isOnTop = useIsFocused();
  const appState = useSyncExternalStore(watchAppState, () => AppState.currentState);
  const canMark = isOnline && isOnTop && appState !== 'background';
  const unreadCount = conversation?.unreadCount ?? 0;

  useEffect(() => {
    if (canMark && unreadCount > 0) call('markConversationRead', { contactId }).catch(showError);
  }, [call, contactId, canMark, unreadCount]);
}

/** Who a conversation is with. Until their contact is here, their row of the Inbox will do. */
export function useConversationPartner(
  contactId: string,
): Loadable<{ name: string; contact?: Contact } | null> {
  const { value: contact, ...source } = useDocument('contacts', contactId);
  const row = useDocument('conversations', contactId).value;
  const known = contact && { name: contact.name, contact };
  const canStandIn = contact === undefined && source.error === null;
  return { ...source, value: canStandIn && row ? { name: row.contactName } : known };
}

export function useConversation(contactId: string) {
  const call = useServer();
  const showHopefully = useHopefulEdit();
  const conversation = useDocument('conversations', contactId).value;
  useMarkReadWhileInView(contactId, conversation);
  const assign = useAction((assigneeId: string | null) =>
    showHopefully(
      { collection: 'conversations', id: contactId, patch: { assigneeId } },
      call('assignConversation', { contactId, assigneeId }),
    ),
  );
  return { conversation, assign };
}
