import { Refusal } from '@/domain/core/refusal';
import type { Instant } from '@/domain/core/time';

import { logActivity } from '../contacts/activities';
import type { Changes } from '../core/changes';
import { doc } from '../core/documents';
import type { Tenant } from '../core/server';
import { signalSequences } from '../sequences/signals';
import {
  changeAddress,
  readAddressByKey,
  readHolder,
  type Address,
  type AddressRecord,
} from './addresses';

async function applyOptOut(
  tenant: Tenant,
  changes: Changes,
  address: Address,
  patch: Pick<AddressRecord, 'optedOutBy'> & Partial<AddressRecord>,
  detail: string,
) {
  const { channel, record } = address;
  const isOut = patch.optedOutBy !== null;
  changeAddress(changes, address, patch);
  const holder = await readHolder(tenant, address);
  if (!holder || isOut === (record.optedOutBy !== null)) return;

  const { contact, mainKey } = holder;
  if (mainKey !== address.seen.id) {
    // A no from their second address covers the main one too, but a yes does not.
    const main = await readAddressByKey(tenant, channel, mainKey);
    if (isOut) await applyOptOut(tenant, changes, main, patch, detail);
    return;
  }
  const flag = channel === 'sms' ? { smsOptOut: isOut } : { emailOptOut: isOut };
  const what = channel === 'sms' ? 'texts' : 'email';
  changes.update(doc(tenant, 'contacts', contact.id), flag);
  logActivity(tenant, changes, {
    contactId: contact.id,
    kind: 'contact',
    title: isOut ? `Opted out of ${what}` : `Opted back in to ${what}`,
    detail,
  });
  if (isOut) {
    await signalSequences(tenant, changes, { ...contact, ...flag }, [
      { kind: 'optedOut', channel },
    ]);
  }
}

/** STOP, START and the unsubscribe page. A choice older than their latest changes nothing. */
export async function recordOwnChoice(
  tenant: Tenant,
  changes: Changes,
  address: Address,
  { isOut, at }: { isOut: boolean; at: Instant },
) {
  if (at < (address.record.decidedAt ?? 0)) return;
  const patch = { optedOutBy: isOut ? 'person' : null, decidedAt: at } as const;
  await applyOptOut(tenant, changes, address, patch, 'Their own choice');
}

/** A member can record an opt-out, and undo only one that a member recorded. */
export async function recordMembersChoice(
  tenant: Tenant,
  changes: Changes,
  address: Address,
  { isOut, memberName }: { isOut: boolean; memberName: string },
) {
  if (address.record.optedOutBy === 'person') {
    if (isOut) return;
    const how = address.channel === 'sms' ? 'by texting START' : 'on their unsubscribe page';
    throw new Refusal('failed-precondition', `Only they can undo their own opt-out, ${how}`);
  }
  const patch = { optedOutBy: isOut ? 'member' : null } as const;
  await applyOptOut(tenant, changes, address, patch, `Recorded by ${memberName}`);
}
