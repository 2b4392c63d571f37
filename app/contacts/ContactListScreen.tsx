import { ContactRow } from '@/components/contacts/ContactRow';
import { PagedList, Screen, SearchField } from '@/components/ui';
import { countOf } from '@/domain/core/text';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useContactList } from '@/hooks/useContacts';

export function ContactListScreen() {
  const { contacts, count, search, setSearch } = useContactList();
  const { open } = useNavigator();
  const selectedId = useSelected('ContactDetail')?.contactId;
  const add = () => open('ContactForm', {});

  return (
    <Screen
      title="Contacts"
      subtitle={count === undefined ? null : countOf(count, 'contact')}
      toolbar={<SearchField label="Search contacts" value={search} onChange={setSearch} />}
      create={{ label: 'New contact', onPress: add }}
    >
      <PagedList
        list={contacts}
        empty={
          search
            ? { icon: 'search-outline', title: 'No contacts match' }
            : {
                icon: 'people-outline',
                title: 'No contacts yet',
                text: 'Everyone who signs up, writes or calls appears here.',
                action: { label: 'Add a contact', onPress: add },
              }
        }
        renderRow={(contact) => (
          <ContactRow
            contact={contact}
            selected={contact.id === selectedId}
            onPress={() => open('ContactDetail', { contactId: contact.id })}
          />
        )}
      />
    </Screen>
  );
}
