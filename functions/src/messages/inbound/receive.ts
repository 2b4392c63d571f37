import { FieldValue } from 'firebase-admin/firestore';

import type { Arrival } from '@/domain/contacts/arrival';
import type { Contact } from '@/domain/contacts/types';
import { truncate } from '@/domain/core/text';
import { MAX_BODY_LENGTH, type InboundMessage, type Message } from '@/domain/messages/types';

import type { Changes } from '../../core/changes';
import { doc, exists, read } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { idFrom } from '../../core/tokens';
import { admitContact } from '../../intake/admitContact';
import { signalSequences } from '../../sequences/signals';
import { addToThread, summaryOf } from '../conversations';
import { alertTeam } from './replyAlert';

type Incoming = Pick<InboundMessage, 'channel' | 'address' | 'body'> &
  Partial<
    Pick<InboundMessage, 'subject' | 'fullText' | 'attachmentNames' | 'isAutomatic' | 'createdAt'>
  > & {
    /** Tells a repeat from a new message. */
    providerId: string;
    sender: Arrival;
    /** STOP, START and HELP speak to the system, so they do not count as a reply. */
    isKeyword?: boolean;
  };

/** Puts a message in its thread as unread, and tells the team if the thread was all read. */
export async function addUnread(
  tenant: Tenant,
  changes: Changes,
  contact: Contact,
  message: Message,
) {
  const seen = await read(doc(tenant, 'conversations', contact.id));
  const before = seen.data();
  const isLatest = message.createdAt >= (before?.lastMessageAt ?? 0);
  const patch = {
    ...(isLatest ? summaryOf(message) : {}),
    unreadCount: FieldValue.increment(1),
    isUnread: true,
  };
  changes.create(doc(tenant, 'messages', message.id), message);
  changes.update(seen.ref, patch);
  if (before?.isUnread) return;

  // Of two messages that arrive at once, only one finds the thread all read.
  if (exists(seen)) changes.requireUnchanged(seen);
  await alertTeam(tenant, changes, { contact, message, assigneeId: before?.assigneeId ?? null });
}

/** Stages a message from outside, on any channel. Returns its contact, or null for a repeat. */
export async function receiveMessage(
  tenant: Tenant,
  changes: Changes,
  { sender, isKeyword = false, ...incoming }: Incoming,
): Promise<Contact | null> {
  const id = idFrom(incoming.channel, incoming.providerId);
  if ((await read(doc(tenant, 'messages', id))).exists) return null;

  const { contact } = await admitContact(tenant, changes, sender);
  const message: InboundMessage = {
    subject: '',
    fullText: null,
    attachmentNames: [],
    isAutomatic: false,
    ...incoming,
    id,
    contactId: contact.id,
    direction: 'in',
    status: 'received',
    body: truncate(incoming.body, MAX_BODY_LENGTH.email),
    createdAt: Math.min(incoming.createdAt ?? Infinity, tenant.now()),
  };
  if (message.isAutomatic) {
    addToThread(tenant, changes, message);
    return contact;
  }
  await addUnread(tenant, changes, contact, message);
  if (!isKeyword) await signalSequences(tenant, changes, contact, [{ kind: 'replied' }]);
  return contact;
}
