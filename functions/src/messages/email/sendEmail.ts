import type { OutboundMessage } from '@/domain/messages/types';
import { senderNameOf } from '@/domain/workspaces/types';
import { businessOf } from '@/site/business';
import { renderEmail } from '@/site/email';

import { atomically } from '../../core/changes';
import { doc, readData } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { markBounced, readAddress } from '../../intake/addresses';
import { NoSuchMailboxError, type OutgoingEmail } from '../../providers/mailer';
import { connected } from '../../providers/providerError';
import { inboxAddressOf, messageIdOf } from './addressing';
import { unsubscribeUrlOf } from './unsubscribe';

/** The headers that put a typed email under the contact's last one in their mail app. */
async function threadingOf(tenant: Tenant, message: OutboundMessage) {
  if (message.origin.kind !== 'typed') return {};
  const parent = (await readData(doc(tenant, 'conversations', message.contactId)))?.lastEmail;
  if (!parent) return {};
  return { inReplyTo: parent.messageId, references: [...parent.references, parent.messageId] };
}

function headersFor(unsubscribeUrl: string | null): OutgoingEmail['headers'] {
  if (!unsubscribeUrl) return { 'Auto-Submitted': 'auto-generated' };
  return {
    'List-Unsubscribe': `<${unsubscribeUrl}>`,
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

function markAddressDead(tenant: Tenant, email: string) {
  return atomically(tenant, async (changes) =>
    markBounced(tenant, changes, await readAddress(tenant, 'email', email), true),
  );
}

/** Returns the email's Message-ID. */
export async function sendEmail(tenant: Tenant, message: OutboundMessage): Promise<string> {
  const mailer = connected(tenant.providers.mailer, 'Email');
  const isForContact = message.origin.kind !== 'team';
  const unsubscribeUrl = isForContact ? unsubscribeUrlOf(tenant, message.address) : null;
  const business = businessOf(tenant.workspace, tenant.settings.publicUrl);
  const messageId = messageIdOf(tenant, message, mailer.fromAddress);

  const email: OutgoingEmail = {
    messageId,
    fromName: senderNameOf(tenant.workspace),
    to: message.address,
    replyTo: (isForContact && inboxAddressOf(tenant)) || undefined,
    subject: message.subject,
    headers: headersFor(unsubscribeUrl),
    calendarFile: message.calendarFile,
    ...renderEmail({ business, subject: message.subject, body: message.body, unsubscribeUrl }),
    ...(await threadingOf(tenant, message)),
  };
  try {
    await mailer.send(email);
  } catch (error) {
    if (error instanceof NoSuchMailboxError) await markAddressDead(tenant, message.address);
    throw error;
  }
  return messageId;
}
