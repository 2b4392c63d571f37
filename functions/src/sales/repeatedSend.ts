import { withoutLink, type LinkMessage } from '@/domain/sales/linkMessage';
import { ALREADY_SENT, refuseUnlessSame } from '@/domain/sales/repeats';

import { doc, readData } from '../core/documents';
import type { Tenant } from '../core/server';

/** Refuses if an earlier try queued this message in other words or on another channel. */
export async function refuseIfReworded(tenant: Tenant, messageId: string, asked: LinkMessage) {
  const first = await readData(doc(tenant, 'messages', messageId));
  if (!first) return;
  const { channel, body } = asked;
  // A text has no subject, and an email that lacks one is given one.
  const subject = channel === 'email' && asked.subject ? asked.subject : first.subject;
  const sent = { ...first, body: withoutLink(first.body) };
  refuseUnlessSame(sent, { channel, subject, body }, ALREADY_SENT);
}
