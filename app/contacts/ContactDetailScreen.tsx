import { ActionGrid } from '@/components/contacts/ActionGrid';
import { DeletedBanner } from '@/components/contacts/DeletedBanner';
import { FactsCard } from '@/components/contacts/FactsCard';
import { IdentityCard } from '@/components/contacts/IdentityCard';
import { PossibleDuplicate } from '@/components/contacts/PossibleDuplicate';
import { TimelineRow } from '@/components/contacts/TimelineRow';
import { ContactEnrollments } from '@/components/sequences/ContactEnrollments';
import { IconButton, LoadedScreen, PagedList, Screen, SectionHeading } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { Contact } from '@/domain/contacts/types';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useContactDeletion } from '@/hooks/useContactActions';
import { useContact } from '@/hooks/useContacts';
import { useTimeline } from '@/hooks/useTimeline';

function EditAndDelete({ contact }: { contact: Contact }) {
  const { open } = useNavigator();
  const { remove } = useContactDeletion(contact);
  return (
    <>
      <IconButton
        icon="create-outline"
        label="Edit contact"
        onPress={() => open('ContactForm', { contactId: contact.id })}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label="Delete contact"
        disabled={remove.isRunning}
        onPress={remove.run}
      />
    </>
  );
}

function ContactDetail({ contact }: { contact: Contact }) {
  const timeline = useTimeline(contact.id);
  const isDeleted = contact.deletedAt !== null;
  const overview = (
    <>
      <DeletedBanner contact={contact} />
      <IdentityCard contact={contact} />
      {!isDeleted && (
        <>
          <PossibleDuplicate contact={contact} />
          <ActionGrid contact={contact} />
          <FactsCard contact={contact} />
          <ContactEnrollments contactId={contact.id} />
        </>
      )}
      <SectionHeading title="Timeline" />
    </>
  );
  return (
    <Screen title={contact.name} actions={!isDeleted && <EditAndDelete contact={contact} />}>
      <PagedList
        list={timeline}
        header={overview}
        empty={{
          icon: 'time-outline',
          title: 'Nothing has happened yet',
          text: 'Messages, calls, bookings and payments will show here.',
        }}
        renderRow={(entry, previous) => <TimelineRow entry={entry} previous={previous} />}
      />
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
