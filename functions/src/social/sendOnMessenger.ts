import type { OutboundMessage } from '@/domain/messages/types';

import { doc, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import { asPage, metaOf } from './access';

/** Returns Meta's id for the message. */
export async function sendOnMessenger(tenant: Tenant, message: OutboundMessage): Promise<string> {
  const reply = { personId: message.address, text: message.body, reference: message.id };
  try {
    return await asPage(tenant, (page) => metaOf(tenant).messenger.send(page, reply));
  } catch (error) {
    // The message's echo can tell us that it went while we wait in vain for the answer.
    const echoedId = (await readData(doc(tenant, 'messages', message.id)))?.providerId;
    if (echoedId) return echoedId;
    throw error;
  }
}
