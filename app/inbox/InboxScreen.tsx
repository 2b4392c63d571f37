import { useState } from 'react';

import { ContactPicker } from '@/components/contacts/ContactField';
import { ConversationRow } from '@/components/inbox/ConversationRow';
import { InboxFilters } from '@/components/inbox/InboxFilters';
import { RefusedMessageNote } from '@/components/inbox/RefusedMessageNote';
import { IconButton, PagedList, Screen } from '@/components/ui';
import type { EmptyStateProps } from '@/components/ui/States';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import { useInbox, useRefusedMessages } from '@/hooks/useInbox';

export function InboxScreen() {
  const { conversations, view, isFiltered, changeView, showEverything } = useInbox();
  const refused = useRefusedMessages();
  const { workspace } = useSession();
  const { open, showSection } = useNavigator();
  const selectedId = useSelected('Conversation')?.contactId;
  const [isPicking, setIsPicking] = useState(false);
  const openConversation = (contactId: string) => open('Conversation', { contactId });

  const noMatches: EmptyStateProps = {
    icon: 'checkmark-done-outline',
    title: view.onlyUnread ? "You're all caught up" : 'No conversations match',
    action: { label: 'Show all', kind: 'secondary', onPress: showEverything },
  };
  const nothingYet: EmptyStateProps = {
    icon: 'file-tray-outline',
    title: 'No conversations yet — connect a channel',
    text: 'Texts, emails, Messenger chats and calls all arrive here.',
    action: {
      label: 'Connect a channel',
      onPress: () => showSection('settings', ['ChannelSettings']),
    },
  };

  return (
    <Screen
      title="Inbox"
      subtitle={workspace.name}
      actions={
        <IconButton
          kind="primary"
          icon="create-outline"
          label="New message"
          onPress={() => setIsPicking(true)}
        />
      }
      toolbar={<InboxFilters view={view} onChange={changeView} />}
    >
      <PagedList
        list={conversations}
        empty={isFiltered ? noMatches : nothingYet}
        header={
          refused.length > 0 &&
          refused.map((message) => <RefusedMessageNote key={message.id} message={message} />)
        }
        renderRow={(conversation) => (
          <ConversationRow
            conversation={conversation}
            selected={conversation.contactId === selectedId}
            onPress={() => openConversation(conversation.contactId)}
          />
        )}
      />
      {isPicking && (
        <ContactPicker
          title="New message to"
          onPick={openConversation}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Screen>
  );
}
