import type { Contact } from '@/domain/contacts/types';
import { tidyLine, truncate } from '@/domain/core/text';
import type { Conversation, Message } from '@/domain/messages/types';

import type { Changes } from '../core/changes';
import { doc, readData } from '../core/documents';
import type { Tenant } from '../core/server';

const SNIPPET_LENGTH = 140;

export const ALL_READ = { unreadCount: 0, isUnread: false };

/** Made with its contact, so that a message can update it without reading it first. */
export function openConversation(tenant: Tenant, changes: Changes, contact: Contact) {
  changes.create(doc(tenant, 'conversations', contact.id), {
    id: contact.id,
    contactId: contact.id,
    contactName: contact.name,
    inInbox: false,
    channel: contact.phone ? 'sms' : 'email',
    snippet: '',
    lastMessageAt: 0,
    assigneeId: null,
    lastEmail: null,
    ...ALL_READ,
  });
}

/** What the Inbox shows of a conversation whose last message this is. */
export function summaryOf(message: Message) {
  const text = tidyLine(message.body.slice(0, SNIPPET_LENGTH * 4)) || message.subject;
  return {
    inInbox: true,
    channel: message.channel,
    snippet: truncate(text || 'Attachment', SNIPPET_LENGTH),
    lastMessageAt: message.createdAt,
  } satisfies Partial<Conversation>;
}

/** Puts a message that needs nobody's attention at the end of its thread. */
export function addToThread(tenant: Tenant, changes: Changes, message: Message) {
  changes.create(doc(tenant, 'messages', message.id), message);
  changes.update(doc(tenant, 'conversations', message.contactId), summaryOf(message));
}

export function hideConversation(tenant: Tenant, changes: Changes, contactId: string) {
  changes.update(doc(tenant, 'conversations', contactId), { inInbox: false });
}

export async function showConversation(tenant: Tenant, changes: Changes, contactId: string) {
  const ref = doc(tenant, 'conversations', contactId);
  if ((await readData(ref))?.lastMessageAt) changes.update(ref, { inInbox: true });
}
