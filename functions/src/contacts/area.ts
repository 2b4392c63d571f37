import type { contactCallables } from '@/domain/contacts/callables';

import type { Area } from '../core/area';
import { deleteContact, restoreContact } from './deletion';
import { saveContact } from './saveContact';
import { setContactStage } from './stage';

export const contactsArea: Area<typeof contactCallables> = {
  handlers: { saveContact, setContactStage, deleteContact, restoreContact },
};
