import { Button, Row, Sheet, Text } from '@/components/ui';
import type { Duplicate } from '@/hooks/useContactForm';
import { useContact } from '@/hooks/useContacts';

import { ContactRow } from './ContactRow';

export function DuplicateSheet({ duplicate }: { duplicate: Duplicate }) {
  const holder = useContact(duplicate.holderId).value;
  const effect = holder?.deletedAt ? 'restores them and adds' : 'adds';
  const answers = (
    <Row>
      <Button kind="secondary" label="Open existing" onPress={duplicate.openExisting} fill />
      <Button label="Merge" onPress={duplicate.merge} fill />
    </Row>
  );
  return (
    <Sheet title="Merge or open existing" onClose={duplicate.dismiss} footer={answers}>
      <Text color="softText">
        {`${duplicate.problem}. Merging ${effect} everything here to their record, and nothing is lost.`}
      </Text>
      {holder && <ContactRow contact={holder} />}
    </Sheet>
  );
}
