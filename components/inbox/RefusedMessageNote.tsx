import { useState } from 'react';

import { Banner, Button, Row, Sheet, Text } from '@/components/ui';
import { tidyLine, truncate } from '@/domain/core/text';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useContact } from '@/hooks/useContacts';
import { useRefusedMessage, type UnsentMessage } from '@/hooks/useThread';
import { copyText } from '@/services/clipboard';

const QUOTE_LENGTH = 80;

/** With its contact gone, the message has no conversation to be shown in. */
function StrandedMessage({ message, onClose }: { message: UnsentMessage; onClose: () => void }) {
  const { body } = message.input;
  const { discard } = useRefusedMessage(message.id);
  const answers = (
    <Row wrap>
      <Button kind="danger" label="Discard message" onPress={discard.run} fill />
      <Button label="Copy" onPress={() => copyText('Message', body)} fill />
    </Row>
  );
  return (
    <Sheet title="Not sent" onClose={onClose} footer={answers}>
      <Banner tone="grey" text="This contact has since been merged into another, or erased." />
      <Text selectable>{body}</Text>
    </Sheet>
  );
}

/** A message written offline can be refused long after its conversation was closed. */
export function RefusedMessageNote({ message }: { message: UnsentMessage }) {
  const { contactId, body } = message.input;
  const { open } = useNavigator();
  const contact = useContact(contactId).value;
  const [isShown, setIsShown] = useState(false);
  const action =
    contact === null
      ? { label: 'Show', onPress: () => setIsShown(true) }
      : { label: 'Open', onPress: () => open('Conversation', { contactId }) };
  return (
    <>
      <Banner
        tone="red"
        title={contact ? `Not sent to ${contact.name}` : 'Not sent'}
        text={`“${truncate(tidyLine(body), QUOTE_LENGTH)}”`}
        action={action}
      />
      {isShown && <StrandedMessage message={message} onClose={() => setIsShown(false)} />}
    </>
  );
}
