import { LinkRow } from '@/components/ui';
import type { AboutContact } from '@/domain/contacts/types';
import { useNavigator } from '@/hooks/core/useNavigator';

export function ContactLink({ contactId, contactName }: AboutContact) {
  const { open } = useNavigator();
  return (
    <LinkRow
      icon="person-outline"
      title={contactName}
      detail="Open contact"
      onPress={() => open('ContactDetail', { contactId })}
    />
  );
}
