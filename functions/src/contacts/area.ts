import type { contactCallables } from '@/domain/contacts/callables';

import type { Area } from '../core/area';
import { deleteContact, restoreContact } from './deletion';
import { dismissDuplicate } from './duplicates';
import { removeOtherAddress } from './heldAddresses';
import { setMemberInCharge } from './memberInCharge';
import { mergeContacts, mergeTypedContact } from './merge';
import { setOptOut, setTextConsent } from './preferences';
import { purgeDeletedContacts } from './purge';
import { saveContact } from './saveContact';
import { setContactStage } from './stage';

export const contactsArea: Area<typeof contactCallables> = {
  handlers: {
    saveContact,
    setContactStage,
    setMemberInCharge,
    setTextConsent,
    setOptOut,
    removeOtherAddress,
    mergeContacts,
    mergeTypedContact,
    dismissDuplicate,
    deleteContact,
    restoreContact,
  },
  hourlyJobs: [purgeDeletedContacts],
};
