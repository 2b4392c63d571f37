import { ContactDetailScreen } from '@/app/contacts/ContactDetailScreen';
import { ContactFormScreen } from '@/app/contacts/ContactFormScreen';
import { ContactListScreen } from '@/app/contacts/ContactListScreen';

import type { NavigationArea } from '../area';

export const contactsNavigation: NavigationArea = {
  lists: { contacts: ContactListScreen },
  screens: {
    ContactDetail: { component: ContactDetailScreen },
    ContactForm: { component: ContactFormScreen },
  },
};
