import { DuplicateSheet } from '@/components/contacts/DuplicateSheet';
import { TagsField } from '@/components/contacts/TagsField';
import { FormScreen, LoadedScreen, PhoneField, TextField } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import type { Contact } from '@/domain/contacts/types';
import { useContactForm } from '@/hooks/useContactForm';
import { useContact } from '@/hooks/useContacts';

function ContactForm({ contact }: { contact: Contact | null }) {
  const { form, duplicate } = useContactForm(contact);
  return (
    <FormScreen
      title={contact ? 'Edit contact' : 'New contact'}
      form={form}
      saveLabel="Save contact"
    >
      <TextField label="Name" kind="name" {...form.field('name')} />
      <PhoneField label="Phone" {...form.field('phone')} />
      <TextField label="Email" kind="email" {...form.field('email')} />
      <TagsField label="Tags" {...form.field('tags')} />
      <TextField label="Source" placeholder="Referral, market stall…" {...form.field('source')} />
      {duplicate && <DuplicateSheet duplicate={duplicate} />}
    </FormScreen>
  );
}

export function ContactFormScreen({ route }: ScreenProps<'ContactForm'>) {
  const { contactId } = route.params;
  const source = useContact(contactId);
  if (!contactId) return <ContactForm contact={null} />;
  return (
    <LoadedScreen title="Edit contact" noun="contact" source={source}>
      {(contact) => <ContactForm contact={contact} />}
    </LoadedScreen>
  );
}
