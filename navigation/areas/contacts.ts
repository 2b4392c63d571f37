import { ContactDetailScreen } from '@/app/contacts/ContactDetailScreen';
import { ContactFormScreen } from '@/app/contacts/ContactFormScreen';
import { ContactListScreen } from '@/app/contacts/ContactListScreen';
import { ConversationScreen } from '@/app/inbox/ConversationScreen';
import { InboxScreen } from '@/app/inbox/InboxScreen';

import type { NavigationArea } from '../area';

export const contactsNavigation = {
  lists: { inbox: InboxScreen, contacts: ContactListScreen },
  screens: {
    Conversation: { component: ConversationScreen },
    ContactDetail: { component: ContactDetailScreen },
    ContactForm: { component: ContactFormScreen },
  },
} satisfies NavigationArea;
