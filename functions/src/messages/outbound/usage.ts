import type { Timestamp } from 'firebase-admin/firestore';

import { DAY, dayOf } from '@/domain/core/time';
import { dailyCeiling } from '@/domain/messages/sending';
import type { OutboundMessage } from '@/domain/messages/types';

import { expiryAt, type Changes } from '../../core/changes';
import { withCounter } from '../../core/counter';
import { privateCollection } from '../../core/documents';
import type { Tenant } from '../../core/server';

interface Usage {
  email: number;
  sms: number;
  expireAt: Timestamp;
}

/** What the workspace has sent today, by its own clocks. */
export function usageToday(tenant: Tenant) {
  const today = dayOf(tenant.now(), tenant.workspace.timezone);
  return privateCollection<Usage>(tenant, 'usage').doc(today);
}

/** Counts the message and commits `changes` with it, unless today's limit leaves it no room. */
export async function commitWithinLimit(
  tenant: Tenant,
  { channel, origin, tries }: OutboundMessage,
  changes: Changes,
): Promise<boolean> {
  // Messenger costs the operator nothing, and a message that is tried again was already counted.
  if (channel === 'messenger' || tries > 0) {
    await changes.commit(tenant);
    return true;
  }
  const { dailyEmails, dailyTexts } = tenant.workspace.limits;
  const ceiling = dailyCeiling(origin, channel === 'sms' ? dailyTexts : dailyEmails);
  return withCounter(tenant, usageToday(tenant), (stored) => {
    const usage = stored ?? { email: 0, sms: 0, expireAt: expiryAt(tenant.now() + 3 * DAY) };
    if (usage[channel] >= ceiling) return { result: false };
    return { result: true, counts: { ...usage, [channel]: usage[channel] + 1 }, changes };
  });
}
