import type { Contact } from '@/domain/contacts/types';
import { addressOn, whyBlocked } from '@/domain/messages/reachability';
import { SEND_CHANNELS, type Conversation, type SendChannel } from '@/domain/messages/types';

import { useNow } from './core/useFormat';
import { useSession } from './core/useSession';
import { useDeployment } from './useDeployment';

/** Why each channel cannot reach the contact, or null where it can. */
export type ChannelBlocks = Record<SendChannel, string | null>;

export interface Recipient {
  /** Missing offline, when the device has saved only their row of the Inbox. */
  contact?: Contact;
  conversation?: Conversation | null;
}

/** Which channels can reach someone, and the one to start on. */
export function useChannelChoice({ contact, conversation }: Recipient) {
  const { workspace } = useSession();
  const now = useNow();
  const noMailServer = useDeployment()?.email === null ? 'Not connected' : null;
  const lastUsed = conversation?.channel === 'call' ? 'sms' : (conversation?.channel ?? 'sms');

  function why(channel: SendChannel) {
    if (contact) return whyBlocked(channel, contact, workspace, now);
    return channel === lastUsed ? null : 'This contact is not saved on this device';
  }

  const blocks: ChannelBlocks = {
    sms: why('sms'),
    email: why('email') ?? noMailServer,
    messenger: why('messenger'),
  };
  const candidates = [lastUsed, ...SEND_CHANNELS];
  const suggested =
    candidates.find((channel) => blocks[channel] === null) ??
    candidates.find((channel) => contact && addressOn(channel, contact)) ??
    lastUsed;
  return { blocks, suggested };
}
