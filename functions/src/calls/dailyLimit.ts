import type { Timestamp } from 'firebase-admin/firestore';

import { Refusal } from '@/domain/core/refusal';
import { DAY, dayOf } from '@/domain/core/time';

import { expiryAt, type Changes } from '../core/changes';
import { privateCollection, read } from '../core/documents';
import type { Tenant } from '../core/server';

/** The operator pays for every call that a workspace makes. */
export const DAILY_OUTGOING_CALLS = 500;

export function callsMadeToday(tenant: Tenant) {
  const usage = privateCollection<{ count: number; expireAt: Timestamp }>(tenant, 'usage');
  return usage.doc(`calls-${dayOf(tenant.now(), tenant.workspace.timezone)}`);
}

/** Counts one more outgoing call, or refuses it past today's limit. */
export async function countOutgoingCall(tenant: Tenant, changes: Changes) {
  const seen = await read(callsMadeToday(tenant));
  const count = (seen.data()?.count ?? 0) + 1;
  if (count > DAILY_OUTGOING_CALLS) {
    const reason = `Your team has reached today's limit of ${DAILY_OUTGOING_CALLS} calls`;
    throw new Refusal('resource-exhausted', reason);
  }
  changes.setSeen(seen, { count, expireAt: expiryAt(tenant.now() + 3 * DAY) });
}
