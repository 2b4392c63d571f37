import { ContactFilterBar } from '@/components/contacts/ContactFilterBar';
import { ContactRow } from '@/components/contacts/ContactRow';
import { PagedList, Screen } from '@/components/ui';
import type { EmptyStateProps } from '@/components/ui/States';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useContactList } from '@/hooks/useContactList';

export function ContactListScreen() {
  const { contacts, total, filters, isFiltered, changeFilters, showEveryone } = useContactList();
  const { open } = useNavigator();
  const selectedId = useSelected('ContactDetail')?.contactId;
  const add = () => open('ContactForm', {});

  const noMatches: EmptyStateProps = {
    icon: 'search-outline',
    title: contacts.hasMore ? 'No match among the newest' : 'No contacts match',
    text: filters.search && 'Search by the start of a name, an email or a phone number.',
    action: { label: 'Show everyone', kind: 'secondary', onPress: showEveryone },
  };
  const nobodyYet: EmptyStateProps = {
    icon: 'people-outline',
    title: 'No contacts yet',
    text: 'Everyone who signs up, writes or calls appears here.',
    action: { label: 'New contact', onPress: add },
  };

  return (
    <Screen
      title="Contacts"
      subtitle={total}
      toolbar={<ContactFilterBar filters={filters} onChange={changeFilters} />}
      create={{ label: 'New contact', onPress: add }}
    >
      <PagedList
        list={contacts}
        empty={isFiltered ? noMatches : nobodyYet}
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
