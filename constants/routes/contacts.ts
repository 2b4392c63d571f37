import type { SendChannel } from '@/domain/messages/types';

export type ContactRoutes = {
  Conversation: { contactId: string; channel?: SendChannel };
  ContactDetail: { contactId: string };
  ContactForm: { contactId?: string };
};
