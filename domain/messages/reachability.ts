import type { Contact } from '@/domain/contacts/types';
import { DAY, type Instant } from '@/domain/core/time';
import { whyOutOfReach } from '@/domain/workspaces/reach';
import type { Workspace } from '@/domain/workspaces/types';

import type { OutboundMessage, SendChannel } from './types';

export const OPTED_OUT_OF_TEXTS = 'Opted out of texts';
export const OPTED_OUT_OF_EMAIL = 'Unsubscribed from email';
export const EMAIL_BOUNCED = 'Email to this address bounced';
export const NO_BUSINESS_NUMBER = 'Choose a business number in Settings › Channels first';

const MESSENGER_WINDOW = DAY;

export function addressOn(channel: SendChannel, contact: Contact): string | null {
  return { sms: contact.phone, email: contact.email, messenger: contact.messengerId }[channel];
}

/** Where the message would go if it were written now. A guest keeps the address they signed up with. */
export function currentAddressFor(message: OutboundMessage, contact: Contact): string | null {
  return message.origin.kind === 'event' ? message.address : addressOn(message.channel, contact);
}

function whyNoText(contact: Contact, workspace: Workspace): string | null {
  if (!contact.phone) return 'No phone number';
  if (contact.smsOptOut) return OPTED_OUT_OF_TEXTS;
  if (!workspace.centralNumber) return NO_BUSINESS_NUMBER;
  return whyOutOfReach(contact.phone, workspace.limits);
}

function whyNoEmail(contact: Contact): string | null {
  if (!contact.email) return 'No email address';
  if (contact.emailOptOut) return OPTED_OUT_OF_EMAIL;
  return contact.emailBounced ? EMAIL_BOUNCED : null;
}

function whyNoMessenger(contact: Contact, now: Instant): string | null {
  if (!contact.messengerId || contact.lastMessengerAt === null) {
    return 'They have not written to you on Messenger';
  }
  const isOpen = now - contact.lastMessengerAt < MESSENGER_WINDOW;
  return isOpen ? null : 'Messenger allows replies only within 24 hours of their last message';
}

/** Why nothing can be sent to the contact on this channel, or null if it can. */
export function whyBlocked(
  channel: SendChannel,
  contact: Contact,
  workspace: Workspace,
  now: Instant,
): string | null {
  if (contact.deletedAt !== null) return 'This contact was deleted';
  if (channel === 'sms') return whyNoText(contact, workspace);
  return channel === 'email' ? whyNoEmail(contact) : whyNoMessenger(contact, now);
}

/** The same for a message that nobody typed to this one person, which also needs text consent. */
export function whyAutomaticBlocked(
  channel: SendChannel,
  contact: Contact,
  workspace: Workspace,
  now: Instant,
): string | null {
  const declined = channel === 'sms' && contact.smsConsent === 'declined';
  return whyBlocked(channel, contact, workspace, now) ?? (declined ? 'Declined texts' : null);
}
