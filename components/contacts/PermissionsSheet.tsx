import { Field, optionsOf, Segments, Sheet, SwitchField, Text } from '@/components/ui';
import { TEXT_CONSENT_LABELS, type Contact } from '@/domain/contacts/types';
import { OPTED_OUT_OF_EMAIL, OPTED_OUT_OF_TEXTS } from '@/domain/messages/reachability';
import { useContactEdits } from '@/hooks/useContactActions';

export function PermissionsSheet({ contact, onClose }: { contact: Contact; onClose: () => void }) {
  const { setTextConsent, setOptOut } = useContactEdits(contact.id);
  return (
    <Sheet title="Consent and opt-outs" onClose={onClose}>
      {contact.phone !== null && (
        <>
          <Field
            label="Text consent"
            hint="Someone who declined gets no automatic texts. You can still write to them."
          >
            <Segments
              options={optionsOf(TEXT_CONSENT_LABELS)}
              value={contact.smsConsent}
              onChange={setTextConsent.run}
            />
          </Field>
          <SwitchField
            label={OPTED_OUT_OF_TEXTS}
            hint="Blocks every text to this number"
            value={contact.smsOptOut}
            onChange={(isOut) => setOptOut.run('sms', isOut)}
          />
        </>
      )}
      {contact.email !== null && (
        <SwitchField
          label={OPTED_OUT_OF_EMAIL}
          hint="Blocks every email to this address"
          value={contact.emailOptOut}
          onChange={(isOut) => setOptOut.run('email', isOut)}
        />
      )}
      <Text variant="small" color="muted">
        An opt-out that they made themselves can be undone only by them.
      </Text>
    </Sheet>
  );
}
