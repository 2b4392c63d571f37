import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { radius, space } from '@/constants/theme';
import type { Contact } from '@/domain/contacts/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { makeStyles } from '@/hooks/core/useTheme';
import { usePossibleDuplicate } from '@/hooks/useContactActions';
import { useContact } from '@/hooks/useContacts';

import { ContactRow } from './ContactRow';

function Question({ contact, other }: { contact: Contact; other: Contact }) {
  const styles = useStyles();
  const { open } = useNavigator();
  const { merge, dismiss } = usePossibleDuplicate(contact, other);
  return (
    <Column gap="sm" style={styles.box}>
      <Row>
        <Icon name="git-merge-outline" color="amber" />
        <Text variant="label" color="amber">
          {other.deletedAt ? 'Possible duplicate of a deleted contact' : 'Possible duplicate'}
        </Text>
      </Row>
      <ContactRow contact={other} onPress={() => open('ContactDetail', { contactId: other.id })} />
      <Row>
        <Button
          kind="secondary"
          label="Not the same"
          busy={dismiss.isRunning}
          onPress={dismiss.run}
          compact
          fill
        />
        <Button label="Merge" busy={merge.isRunning} onPress={merge.run} compact fill />
      </Row>
    </Column>
  );
}

/** Asks about one at a time. Answering brings up the next. */
export function PossibleDuplicate({ contact }: { contact: Contact }) {
  const other = useContact(contact.possibleDuplicateIds[0]).value;
  return other ? <Question contact={contact} other={other} /> : null;
}

const useStyles = makeStyles((palette) => ({
  box: { padding: space.md, borderRadius: radius.card, backgroundColor: palette.tones.amber.fill },
}));
