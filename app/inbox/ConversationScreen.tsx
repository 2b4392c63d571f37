import { DeletedBanner } from '@/components/contacts/DeletedBanner';
import { Composer } from '@/components/inbox/Composer';
import { ConversationActions } from '@/components/inbox/ConversationActions';
import { Thread } from '@/components/inbox/Thread';
import { StoppedByReplyNote } from '@/components/sequences/StoppedByReplyNote';
import { LoadedScreen, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { Contact } from '@/domain/contacts/types';
import type { SendChannel } from '@/domain/messages/types';
import { useContact } from '@/hooks/useContacts';
import { useConversation } from '@/hooks/useConversation';
import { useMemberName } from '@/hooks/useMembers';

function Conversation({ contact, wanted }: { contact: Contact; wanted?: SendChannel }) {
  const { conversation, assign } = useConversation(contact.id);
  const assigneeId = conversation?.assigneeId ?? null;
  const assignee = useMemberName(assigneeId) ?? 'a teammate';
  return (
    <Screen
      title={contact.name}
      subtitle={conversation && (assigneeId ? `Assigned to ${assignee}` : 'Unassigned')}
      actions={
        <ConversationActions contact={contact} assigneeId={assigneeId} onAssign={assign.run} />
      }
      footer={
        contact.deletedAt === null ? (
          <>
            <StoppedByReplyNote contactId={contact.id} />
            <Composer contact={contact} conversation={conversation} wanted={wanted} />
          </>
        ) : (
          <DeletedBanner contact={contact} />
        )
      }
    >
      <Thread contact={contact} />
    </Screen>
  );
}

export function ConversationScreen({ route: { params } }: ScreenProps<'Conversation'>) {
  return (
    <LoadedScreen title="Conversation" noun="contact" source={useContact(params.contactId)}>
      {(contact) => <Conversation contact={contact} wanted={params.channel} />}
    </LoadedScreen>
  );
}
