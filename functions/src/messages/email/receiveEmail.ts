import { atomically, type Changes } from '../../core/changes';
import { doc } from '../../core/documents';
import type { Server, Tenant } from '../../core/server';
import { idFrom } from '../../core/tokens';
import { markBounced, readAddress } from '../../intake/addresses';
import { receiveMessage } from '../inbound/receive';
import { findSentEmail, findTenantsAddressed } from './addressing';
import { recordBounce } from './bounces';
import { readEmail, type ReadEmail } from './readEmail';

/** People often answer from another address than the one we wrote to. */
async function addressWeWroteTo(tenant: Tenant, email: ReadEmail): Promise<string | null> {
  const parent = await findSentEmail(tenant, email.inReplyTo);
  return parent?.tenant.workspace.id === tenant.workspace.id ? parent.seen.data().address : null;
}

async function fileEmail(
  tenant: Tenant,
  changes: Changes,
  email: ReadEmail,
  { from, providerId }: { from: string; providerId: string },
) {
  const address = await readAddress(tenant, 'email', from);
  const isKnown = address.record.contactId !== null;
  const contactEmail = isKnown ? from : ((await addressWeWroteTo(tenant, email)) ?? from);
  const contact = await receiveMessage(tenant, changes, {
    providerId,
    channel: 'email',
    address: from,
    sender: { source: 'Email', name: email.fromName, email: contactEmail },
    subject: email.subject,
    body: email.body,
    fullText: email.fullText === email.body ? null : email.fullText,
    attachmentNames: email.attachmentNames,
    isAutomatic: email.isAutomatic,
  });
  if (!contact || email.isAutomatic) return;

  const { messageId, references, subject } = email;
  if (messageId) {
    const lastEmail = { messageId, references, subject };
    changes.update(doc(tenant, 'conversations', contact.id), { lastEmail });
  }
  // They write from it, so the address works again.
  if (isKnown && address.record.hasBounced) await markBounced(tenant, changes, address, false);
}

/** Files one raw email from the mailbox. Filing it again changes nothing. */
export async function receiveEmail(server: Server, raw: Buffer) {
  const email = await readEmail(raw);
  if (email.bounce) return recordBounce(server, email.bounce);

  // Our own alerts come back when a member's mailbox forwards to the workspace.
  const from = email.fromAddress;
  if (!from || from === server.providers.mailer?.fromAddress) return;

  const providerId = idFrom(from, email.messageId ?? raw.toString('base64'));
  for (const tenant of await findTenantsAddressed(server, email.recipients)) {
    await atomically(tenant, (changes) => fileEmail(tenant, changes, email, { from, providerId }));
  }
}
