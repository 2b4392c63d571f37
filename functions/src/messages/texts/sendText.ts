import { NO_BUSINESS_NUMBER } from '@/domain/messages/reachability';
import type { OutboundMessage } from '@/domain/messages/types';

import type { Tenant } from '../../core/server';
import { idFrom } from '../../core/tokens';
import { connected, ProviderError } from '../../providers/providerError';
import { TELEPHONY } from '../../providers/telephony';

/** Which attempt of which message a gateway's status event speaks of. */
export function parseTextReference(reference: string) {
  const [workspaceId = '', messageId = '', attempt] = reference.split('.');
  return { workspaceId, messageId, attempt: Number(attempt) };
}

/** Returns the gateway's id for the text. */
export function sendText(tenant: Tenant, message: OutboundMessage): Promise<string> {
  const telephony = connected(tenant.providers.telephony, TELEPHONY);
  const from = tenant.workspace.centralNumber;
  if (!from) throw new ProviderError('permanent', NO_BUSINESS_NUMBER);
  const reference = [message.workspaceId, message.id, message.attempt].join('.');
  const text = { from, to: message.address, text: message.body, reference };
  return telephony.sendText(idFrom(reference), text);
}
