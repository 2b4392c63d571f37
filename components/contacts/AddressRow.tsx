import { StyleSheet } from 'react-native';

import { Column, Icon, IconButton, MenuButton, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { isMainAddress } from '@/domain/contacts/addresses';
import type { Contact, ContactAddress } from '@/domain/contacts/types';
import {
  EMAIL_BOUNCED,
  OPTED_OUT_OF_EMAIL,
  OPTED_OUT_OF_TEXTS,
} from '@/domain/messages/reachability';
import { useFormat } from '@/hooks/core/useFormat';
import { useOtherAddress } from '@/hooks/useContactActions';
import { copyText } from '@/services/clipboard';

function troubleWith(contact: Contact, { channel }: ContactAddress): string | null {
  if (channel === 'sms') return contact.smsOptOut ? OPTED_OUT_OF_TEXTS : null;
  if (contact.emailOptOut) return OPTED_OUT_OF_EMAIL;
  return contact.emailBounced ? EMAIL_BOUNCED : null;
}

/** One of the contact's phones or emails. */
export function AddressRow({ contact, address }: { contact: Contact; address: ContactAddress }) {
  const format = useFormat();
  const { makeMain, remove } = useOtherAddress(contact, address);
  const isMain = isMainAddress(contact, address);
  const isPhone = address.channel === 'sms';
  const noun = isPhone ? 'phone' : 'email';
  const text = isPhone ? format.phone(address.value) : address.value;
  const note = isMain ? troubleWith(contact, address) : `Other ${noun}`;
  const copy = () => copyText(isPhone ? 'Phone' : 'Email', text);

  return (
    <Row gap="md">
      <Icon name={isPhone ? 'call-outline' : 'mail-outline'} size={18} color="muted" />
      <Column gap="none" style={styles.lines} fill>
        <Text>{text}</Text>
        {note !== null && (
          <Text variant="small" color={isMain ? 'danger' : 'muted'}>
            {note}
          </Text>
        )}
      </Column>
      {isMain || contact.deletedAt !== null ? (
        <IconButton icon="copy-outline" color="muted" label={`Copy ${noun}`} onPress={copy} />
      ) : (
        <MenuButton
          label={text}
          actions={[
            { label: `Use as main ${noun}`, icon: 'swap-vertical-outline', onPress: makeMain.run },
            { label: 'Copy', icon: 'copy-outline', onPress: copy },
            { label: 'Remove', icon: 'trash-outline', isDestructive: true, onPress: remove.run },
          ]}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  lines: { paddingVertical: space.xs },
});
