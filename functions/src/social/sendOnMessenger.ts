import type { OutboundMessage } from '@/domain/messages/types';

import type { Tenant } from '../core/server';
import { ProviderError } from '../providers/providerError';

/** Returns Meta's id for the message. */
export async function sendOnMessenger(tenant: Tenant, message: OutboundMessage): Promise<string> {
  throw new ProviderError('permanent', 'Messenger is not connected');
}
