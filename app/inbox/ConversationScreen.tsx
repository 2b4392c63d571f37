import { DeletedBanner } from '@/components/contacts/DeletedBanner';
import { Composer } from '@/components/inbox/Composer';
import { ConversationActions } from '@/components/inbox/ConversationActions';
import { Thread } from '@/components/inbox/Thread';
import { StoppedByReplyNote } from '@/components/sequences/StoppedByReplyNote';
import { LoadedScreen, Screen } from '@/components/ui';
import type { Routes, ScreenProps } from '@/constants/routes';
import type { Contact } from '@/domain/contacts/types';
import { useConversation, useConversationPartner } from '@/hooks/useConversation';
import { useMemberName } from '@/hooks/useMembers';

type Props = Routes['Conversation'] & { name: string; contact?: Contact };

function Conversation({ contactId, channel, name, contact }: Props) {
  const { conversation, assign } = useConversation(contactId);
  const assigneeId = conversation?.assigneeId ?? null;
  const assignee = useMemberName(assigneeId) ?? 'a teammate';
  return (
    <Screen
      title={name}
      subtitle={conversation && (assigneeId ? `Assigned to ${assignee}` : 'Unassigned')}
      actions={
        <ConversationActions
          contactId={contactId}
          hasPhone={Boolean(contact?.phone)}
          assigneeId={assigneeId}
          onAssign={assign.run}
        />
      }
      footer={
        contact?.deletedAt ? (
          <DeletedBanner contact={contact} />
        ) : (
          <>
            <StoppedByReplyNote contactId={contactId} />
            <Composer
              contactId={contactId}
              contact={contact}
              conversation={conversation}
              wanted={channel}
            />
          </>
        )
      }
    >
      <Thread contactId={contactId} contact={contact} />
    </Screen>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  const source = useConversationPartner(params.contactId);
  return (
    <LoadedScreen title="Conversation" noun="contact" source={source}>
      {(partner) => <Conversation {...params} {...partner} />}
    </LoadedScreen>
  );
}
