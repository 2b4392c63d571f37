import type { Contact } from '@/domain/contacts/types';
import { tidyLine, truncate } from '@/domain/core/text';
import type { Message } from '@/domain/messages/types';

import type { Changes } from '../../core/changes';
import { doc, readData } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { idFrom } from '../../core/tokens';
import { readOwners } from '../../workspaces/members';
import { queueTeamMessage } from '../outbound/queue';

const QUOTE_LENGTH = 500;

async function whoShouldHear(tenant: Tenant, assigneeId: string | null) {
  const assignee = assigneeId ? await readData(doc(tenant, 'members', assigneeId)) : null;
  const members = assignee?.status === 'active' ? [assignee] : await readOwners(tenant);
  return members.filter((member) => member.replyAlerts);
}

/** Emails the assignee, or else the Owner, so that a reply is heard with the app closed. */
export async function alertTeam(
  tenant: Tenant,
  changes: Changes,
  {
    contact,
    message,
    assigneeId,
  }: { contact: Contact; message: Message; assigneeId: string | null },
) {
  if (!tenant.providers.mailer) return;
  const headline = `${contact.name} ${message.channel === 'call' ? 'called' : 'wrote to'} you`;
  const quote = truncate(message.body || message.subject || 'Attachment', QUOTE_LENGTH);
  for (const member of await whoShouldHear(tenant, assigneeId)) {
    queueTeamMessage(tenant, changes, {
      id: idFrom('alert', message.id, member.id),
      channel: 'email',
      address: member.email,
      subject: headline,
      body: [
        // In a paragraph of their own, a stranger's words could be drawn as one of our buttons.
        `${headline}:\n“${tidyLine(quote)}”`,
        'Open the Inbox in Tendril to answer. You can switch these emails off in Settings › Profile.',
      ].join('\n\n'),
    });
  }
}
