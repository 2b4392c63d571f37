import type { OutboundMessage } from '@/domain/messages/types';

import { readList } from '../../core/documents';
import type { Server, Tenant } from '../../core/server';
import { findTenant, workspaces } from '../../core/tenants';
import { sign } from '../../core/tokens';
import { outboundMessages } from '../outbound/queue';

const MAX_WORKSPACES_PER_EMAIL = 10;

/** Where replies and forwarded mail reach this workspace, or null if the deployment reads none. */
export function inboxAddressOf({ providers, workspace }: Tenant): string | null {
  if (!providers.mailer || !providers.mailbox) return null;
  return providers.mailer.fromAddress.replace('@', `+${workspace.mailboxToken}@`);
}

/** The workspaces whose inbox address is among `recipients`. The sender never decides this. */
export async function findTenantsAddressed(server: Server, recipients: string): Promise<Tenant[]> {
  const tokens = [...new Set(recipients.toLowerCase().match(/(?<=\+)[0-9a-f]{24}(?=@)/g))];
  if (tokens.length === 0) return [];
  const addressed = workspaces(server).where(
    'mailboxToken',
    'in',
    tokens.slice(0, MAX_WORKSPACES_PER_EMAIL),
  );
  return (await readList(addressed)).map((workspace) => ({ ...server, workspace }));
}

/** Unguessable, and names its workspace, so that a bounce needs nothing else to find its way. */
export function messageIdOf(tenant: Tenant, message: OutboundMessage, fromAddress: string): string {
  const { workspaceId, id, attempt } = message;
  const secret = sign(tenant, 'email', workspaceId, id, String(attempt));
  return `<${secret}.${workspaceId}${fromAddress.slice(fromAddress.indexOf('@'))}>`;
}

/** The email of ours whose Message-ID comes first in `text`. */
export async function findSentEmail(server: Server, text: string) {
  const [messageId, workspaceId] = /<[0-9a-f]{32}\.([\w-]{1,64})@[\w.-]{1,255}>/.exec(text) ?? [];
  const tenant = workspaceId ? await findTenant(server, workspaceId) : null;
  if (!tenant) return null;
  const query = outboundMessages(tenant).where('providerId', '==', messageId).limit(1);
  const [seen] = (await query.get()).docs;
  return seen ? { tenant, seen } : null;
}
