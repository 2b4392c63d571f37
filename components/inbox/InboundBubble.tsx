import { useState } from 'react';

import { Detail, Sheet, Text, Touchable } from '@/components/ui';
import type { Contact } from '@/domain/contacts/types';
import { addressOn } from '@/domain/messages/reachability';
import type { InboundMessage } from '@/domain/messages/types';
import { useFormat } from '@/hooks/core/useFormat';

import { Bubble } from './Bubble';
import { LinkedText } from './LinkedText';

export function InboundBubble({
  message,
  contact,
}: {
  message: InboundMessage;
  contact?: Contact;
}) {
  const { channel, address, subject, fullText, attachmentNames } = message;
  const format = useFormat();
  const [isWholeShown, setIsWholeShown] = useState(false);
  const isFromElsewhere =
    contact && channel !== 'messenger' && address !== addressOn(channel, contact);
  const facts = [
    format.time(message.createdAt),
    message.isAutomatic && 'Automatic reply',
    isFromElsewhere && `From ${channel === 'sms' ? format.phone(address) : address}`,
  ];

  return (
    <Bubble look="theirs" message={message} facts={facts}>
      {attachmentNames.map((name, index) => (
        <Detail key={index} icon="attach-outline" text={name} />
      ))}
      {fullText !== null && (
        <Touchable onPress={() => setIsWholeShown(true)}>
          <Text variant="label" color="primary">
            Show the whole email
          </Text>
        </Touchable>
      )}
      {fullText !== null && isWholeShown && (
        <Sheet title={subject || 'Email'} onClose={() => setIsWholeShown(false)}>
          <LinkedText text={fullText} color="text" />
        </Sheet>
      )}
    </Bubble>
  );
}
