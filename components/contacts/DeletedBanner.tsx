import { Banner } from '@/components/ui';
import { TIME_UNTIL_PURGE, type Contact } from '@/domain/contacts/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useContactDeletion } from '@/hooks/useContactActions';

export function DeletedBanner({ contact }: { contact: Contact }) {
  const format = useFormat();
  const { restore } = useContactDeletion(contact);
  if (contact.deletedAt === null) return null;
  return (
    <Banner
      tone="red"
      title="This contact was deleted"
      text={`Their history is erased for good on ${format.date(contact.deletedAt + TIME_UNTIL_PURGE)}.`}
      action={{ label: 'Restore', onPress: restore.run }}
    />
  );
}
