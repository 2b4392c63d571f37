import { Banner } from '@/components/ui';
import { truncate } from '@/domain/core/text';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useContact } from '@/hooks/useContacts';
import type { QueuedCall } from '@/store/outbox';

const QUOTE_LENGTH = 80;

interface Props {
  call: QueuedCall<'sendMessage'>;
  onDiscard: () => void;
}

/** A message written offline can be refused long after its conversation was closed. */
export function RefusedMessageNote({ call: { input, refusal }, onDiscard }: Props) {
  const { contactId, body } = input;
  const { open } = useNavigator();
  const contact = useContact(contactId).value;
  if (contact === null) {
    const action = { label: 'Discard', onPress: onDiscard };
    return <Banner tone="red" title="Not sent" text={`${refusal}: “${body}”`} action={action} />;
  }
  return (
    <Banner
      tone="red"
      title={contact ? `Not sent to ${contact.name}` : 'Not sent'}
      text={`“${truncate(body, QUOTE_LENGTH)}”`}
      action={{ label: 'Open', onPress: () => open('Conversation', { contactId }) }}
    />
  );
}
