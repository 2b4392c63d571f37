import {
  Card,
  LoadedScreen,
  MenuButton,
  optionsOf,
  Screen,
  ScrollBody,
  SelectField,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { STAGE_LABELS, type Contact } from '@/domain/contacts/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useContact, useContactActions } from '@/hooks/useContacts';

function ContactDetail({ contact }: { contact: Contact }) {
  const { open } = useNavigator();
  const { setStage, remove } = useContactActions(contact);
  const menu = (
    <MenuButton
      label="Contact actions"
      actions={[
        {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => open('ContactForm', { contactId: contact.id }),
        },
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: remove.run },
      ]}
    />
  );
  return (
    <Screen title={contact.name} actions={menu}>
      <ScrollBody>
        <Card>
          <SelectField
            label="Stage"
            options={optionsOf(STAGE_LABELS)}
            value={contact.stage}
            onChange={setStage.run}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  return (
    <LoadedScreen title="Contact" noun="contact" source={useContact(route.params.contactId)}>
      {(contact) => <ContactDetail contact={contact} />}
    </LoadedScreen>
  );
}
