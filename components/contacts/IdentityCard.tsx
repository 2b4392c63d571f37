import { useState } from 'react';
import { StyleSheet } from 'react-native';

import {
  Avatar,
  Card,
  Column,
  Divider,
  Icon,
  optionsOf,
  PickerSheet,
  Pill,
  Row,
  Text,
  Touchable,
} from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { size, space } from '@/constants/theme';
import { addressesOf } from '@/domain/contacts/addresses';
import { STAGE_LABELS, type Contact } from '@/domain/contacts/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useContactEdits } from '@/hooks/useContactActions';

import { AddressRow } from './AddressRow';
import { stagePill } from './ContactRow';

function StagePicker({ contact: { id, stage, deletedAt } }: { contact: Contact }) {
  const { setStage } = useContactEdits(id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Stage: ${STAGE_LABELS[stage]}`}
        disabled={deletedAt !== null}
        onPress={() => setIsOpen(true)}
      >
        <Pill {...stagePill(stage)} trailingIcon="chevron-down" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title="Stage"
          options={optionsOf(STAGE_LABELS)}
          value={stage}
          onPick={setStage.run}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function IdentityCard({ contact }: { contact: Contact }) {
  const format = useFormat();
  const addresses = addressesOf(contact).filter(({ channel }) => channel !== 'messenger');
  return (
    <Card style={styles.card}>
      <Row gap="md">
        <Avatar name={contact.name} size={52} />
        <Column gap="none" fill>
          <Text variant="heading">{contact.name}</Text>
          <Text variant="small" color="muted">
            {`Added ${format.date(contact.createdAt)}`}
          </Text>
        </Column>
      </Row>
      <Row gap="xs" wrap>
        <StagePicker contact={contact} />
        {contact.tags.map((tag) => (
          <Pill key={tag} label={tag} tone="grey" plain />
        ))}
      </Row>
      <Divider />
      <Column gap="none">
        {addresses.map((address) => (
          <AddressRow key={address.value} contact={contact} address={address} />
        ))}
        {contact.messengerId !== null && (
          <Row gap="md" style={styles.messenger}>
            <Icon name={CHANNEL_ICONS.messenger} size={18} color="muted" />
            <Text>Writes on Messenger</Text>
          </Row>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs + 2, paddingBottom: space.xs + 2 },
  messenger: { minHeight: size.touch },
});
