import { Column, Detail, Divider, OptionRow, Pill, Row, Sheet, Text } from '@/components/ui';
import type { Destination } from '@/constants/routes';
import { mayCancel } from '@/domain/events/registration';
import type { LiveEvent, Registration } from '@/domain/events/types';
import { useFormat, useNow } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useGuestActions, useRegistration } from '@/hooks/useGuests';

import { guestPill } from './pills';

function GuestFacts({ guest }: { guest: Registration }) {
  const { email, phone, allowsTexts, answers, attendedAt } = guest;
  const format = useFormat();
  return (
    <>
      <Column gap="sm">
        {email && <Detail icon="mail-outline" text={email} />}
        {phone && (
          <Detail
            icon="call-outline"
            text={`${format.phone(phone)}${allowsTexts ? '' : ' · no texts'}`}
          />
        )}
        <Detail icon="create-outline" text={`Signed up: ${format.dateTime(guest.registeredAt)}`} />
        {attendedAt !== null && (
          <Detail
            icon="checkmark-circle-outline"
            text={`Checked in: ${format.dateTime(attendedAt)}`}
          />
        )}
      </Column>
      {answers.map(({ question, answer }, index) => (
        <Column key={index} gap="none">
          <Text variant="small" color="muted">
            {question}
          </Text>
          <Text selectable>{answer}</Text>
        </Column>
      ))}
    </>
  );
}

interface Props {
  event: LiveEvent;
  guest: Registration;
  onClose: () => void;
}

export function GuestSheet({ event, guest: asListed, onClose }: Props) {
  const guest = useRegistration(asListed.id).value ?? asListed;
  const { contactId, contactName, status, submissionId } = guest;
  const { copyTicketLink, cancel } = useGuestActions(guest);
  const { open } = useNavigator();
  const now = useNow();

  function leaveFor(...destination: Destination) {
    onClose();
    open(...destination);
  }

  return (
    <Sheet title={contactName} onClose={onClose}>
      <Row>
        <Pill {...guestPill(status)} />
      </Row>
      <GuestFacts guest={guest} />
      <Divider />
      <Column gap="none">
        <OptionRow
          icon="person-outline"
          label="Open contact"
          onPress={() => leaveFor('ContactDetail', { contactId })}
        />
        {submissionId && (
          <OptionRow
            icon="document-text-outline"
            label="Open submission"
            onPress={() => leaveFor('Submission', { submissionId })}
          />
        )}
        {status !== 'cancelled' && (
          <OptionRow
            icon="link-outline"
            label="Copy ticket link"
            disabled={copyTicketLink.isRunning}
            onPress={copyTicketLink.run}
          />
        )}
        {mayCancel({ event, registration: guest, now }) && (
          <OptionRow
            icon="close-circle-outline"
            label="Cancel registration"
            disabled={cancel.isRunning}
            onPress={cancel.run}
            isDestructive
          />
        )}
      </Column>
    </Sheet>
  );
}
