import type { Contact, ContactAddress, Stage, TextConsent } from '@/domain/contacts/types';
import { showDone } from '@/services/toast';

import { useAction, useHopefulEdit } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useNavigator } from './core/useNavigator';
import { useServer } from './core/useServer';

/** Small changes that show at once, and revert with a toast if the server says no. */
export function useContactEdits(contactId: string) {
  const call = useServer();
  const showHopefully = useHopefulEdit();
  const edit = (patch: Partial<Contact>, saving: Promise<unknown>) =>
    showHopefully({ collection: 'contacts', id: contactId, patch }, saving);

  return {
    setStage: useAction((stage: Stage) =>
      edit({ stage }, call('setContactStage', { contactId, stage })),
    ),
    setMemberInCharge: useAction((memberId: string | null) =>
      edit({ ownerMemberId: memberId }, call('setMemberInCharge', { contactId, memberId })),
    ),
    setTextConsent: useAction((consent: TextConsent) =>
      edit({ smsConsent: consent }, call('setTextConsent', { contactId, consent })),
    ),
    setOptOut: useAction((channel: 'sms' | 'email', isOut: boolean) =>
      edit(
        channel === 'sms' ? { smsOptOut: isOut } : { emailOptOut: isOut },
        call('setOptOut', { contactId, channel, isOut }),
      ),
    ),
  };
}

export function useContactDeletion({ id: contactId, name }: Contact) {
  const call = useServer();
  const navigator = useNavigator();
  const restore = useAction(() => call('restoreContact', { contactId }));
  const remove = useAction(async () => {
    await call('deleteContact', { contactId });
    navigator.back();
    showDone(`${name} was deleted`, { label: 'Undo', onPress: restore.run });
  });
  return { remove, restore };
}

export function useOtherAddress(contact: Contact, { channel, value }: ContactAddress) {
  const { id: contactId, name, phone, email, tags, source } = contact;
  const call = useServer();
  const isPhone = channel === 'sms';
  return {
    makeMain: useAction(() => {
      const addresses = isPhone ? { phone: value, email } : { phone, email: value };
      return call('saveContact', { contactId, name, tags, source, ...addresses });
    }),
    remove: useConfirmedAction(
      {
        title: `Remove this ${isPhone ? 'phone' : 'email'}?`,
        message: 'The next message from it will start a new contact.',
        confirmLabel: 'Remove',
        isDestructive: true,
      },
      () => call('removeOtherAddress', { contactId, channel: isPhone ? 'sms' : 'email', value }),
    ),
  };
}

export function usePossibleDuplicate(contact: Contact, other: Contact) {
  const call = useServer();
  return {
    merge: useConfirmedAction(
      {
        title: `Merge into ${contact.name}?`,
        message: `The phone, email, tags and whole history of ${other.name} move to this contact. This can't be undone.`,
        confirmLabel: 'Merge',
      },
      async () => {
        await call('mergeContacts', { contactId: other.id, survivorId: contact.id });
        showDone('Contacts merged');
      },
    ),
    dismiss: useAction(() =>
      call('dismissDuplicate', { contactId: contact.id, otherId: other.id }),
    ),
  };
}
