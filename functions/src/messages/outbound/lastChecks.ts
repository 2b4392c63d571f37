import type { Contact } from '@/domain/contacts/types';
import { addDays, dayOf, instantAt, type Instant } from '@/domain/core/time';
import {
  currentAddressFor,
  OPTED_OUT_OF_TEXTS,
  whyAutomaticBlocked,
  whyBlocked,
} from '@/domain/messages/reachability';
import { DAILY_AUTOMATIC_PER_ADDRESS, isAutomatic } from '@/domain/messages/sending';
import type { OutboundMessage } from '@/domain/messages/types';
import { whyOutOfReach } from '@/domain/workspaces/reach';

import { doc, readData } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { findGuestMessageObstacle } from '../../events/guestMessageObstacle';
import { flagsOf, readAddress, type Address } from '../../intake/addresses';
import { findStepObstacle } from '../../sequences/stepMessages';
import type { Obstacle } from './obstacle';

const ADDRESS_CHANGED = 'Their details changed before this went';

/** When a message held back by a daily limit goes. A text waits for the morning. */
export function nextDayFor(tenant: Tenant, { channel }: OutboundMessage): Instant {
  const { timezone } = tenant.workspace;
  const tomorrow = addDays(dayOf(tenant.now(), timezone), 1);
  return instantAt(tomorrow, timezone, channel === 'sms' ? '08:00' : '00:00');
}

export function automaticSendsToday(tenant: Tenant, { record }: Address) {
  const day = dayOf(tenant.now(), tenant.workspace.timezone);
  return record.automaticSends?.day === day ? record.automaticSends : { day, count: 0 };
}

function whyRefused(
  tenant: Tenant,
  message: OutboundMessage,
  address: Address,
  contact: Contact | null,
): string | null {
  const { channel, origin } = message;
  if (origin.kind === 'team') {
    if (channel !== 'sms') return null;
    if (address.record.optedOutBy) return OPTED_OUT_OF_TEXTS;
    return whyOutOfReach(message.address, tenant.workspace.limits);
  }
  if (!contact) return 'This contact was deleted';
  const isStillTheirs =
    address.record.contactId === contact.id ||
    message.address === currentAddressFor(message, contact);
  if (!isStillTheirs) return ADDRESS_CHANGED;
  // An opt-out belongs to the address, which need not be the contact's main one.
  const recipient = {
    ...contact,
    ...flagsOf([address]),
    phone: message.address,
    email: message.address,
  };
  const check = isAutomatic(origin) && origin.kind !== 'help' ? whyAutomaticBlocked : whyBlocked;
  return check(channel, recipient, tenant.workspace, tenant.now());
}

function findOriginObstacle(tenant: Tenant, message: OutboundMessage) {
  const { origin } = message;
  if (origin.kind === 'step') return findStepObstacle(tenant, message, origin);
  return origin.kind === 'event' ? findGuestMessageObstacle(tenant, origin) : null;
}

function findFloodObstacle(
  tenant: Tenant,
  message: OutboundMessage,
  address: Address,
): Obstacle | null {
  const isOverCap = automaticSendsToday(tenant, address).count >= DAILY_AUTOMATIC_PER_ADDRESS;
  if (!isOverCap || !isAutomatic(message.origin) || message.tries > 0) return null;
  const reason = `They already got ${DAILY_AUTOMATIC_PER_ADDRESS} automatic messages today`;
  return message.origin.kind === 'help'
    ? { reason }
    : { reason, until: nextDayFor(tenant, message) };
}

/** Looks at how things stand now, since much can change between queueing and sending. */
export async function runLastChecks(tenant: Tenant, message: OutboundMessage) {
  const [address, contact, originObstacle] = await Promise.all([
    readAddress(tenant, message.channel, message.address),
    message.contactId ? readData(doc(tenant, 'contacts', message.contactId)) : null,
    findOriginObstacle(tenant, message),
  ]);
  const reason = whyRefused(tenant, message, address, contact);
  // A step that cannot go is skipped, unless a person is retrying it or a retry would get it there.
  const withdraws =
    message.origin.kind === 'step' && message.attempt === 1 && reason !== ADDRESS_CHANGED;
  const obstacle: Obstacle | null = reason
    ? { reason, withdraws }
    : (originObstacle ?? findFloodObstacle(tenant, message, address));
  return { address, obstacle };
}
