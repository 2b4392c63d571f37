import { MAX_TAGS } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';

import { addressesOf, besidesMain, MAX_OTHER_ADDRESSES } from './addresses';
import { searchKeysOf } from './search';
import type { Contact, Stage, TextConsent } from './types';

// Everyone starts as a Lead, so any other stage says more.
const STAGES_BY_WEIGHT: Stage[] = ['lead', 'lost', 'qualified', 'customer'];

function weightierStage(a: Stage, b: Stage): Stage {
  return STAGES_BY_WEIGHT.indexOf(b) > STAGES_BY_WEIGHT.indexOf(a) ? b : a;
}

/** A no from either stands, and a yes only for the number that it was given for. */
function consentFor(phone: string | null, both: Contact[]): TextConsent {
  if (both.some(({ smsConsent }) => smsConsent === 'declined')) return 'declined';
  const isGiven = both.some((each) => each.phone === phone && each.smsConsent === 'given');
  return isGiven ? 'given' : 'notAsked';
}

function refuseIfOver(items: unknown[], limit: number, what: string) {
  if (items.length <= limit) return;
  throw new Refusal('out-of-range', `Together they have over ${limit} ${what}. Remove some first`);
}

/** One contact out of two. The survivor's values win, and the duplicate's fill every gap. */
export function afterMerge(survivor: Contact, duplicate: Contact): Contact {
  const both = [survivor, duplicate];
  const phone = survivor.phone ?? duplicate.phone;
  const { name, isNamed } = both.find((each) => each.isNamed) ?? survivor;
  const { messengerId, lastMessengerAt } =
    (duplicate.lastMessengerAt ?? 0) > (survivor.lastMessengerAt ?? 0) || !survivor.messengerId
      ? duplicate
      : survivor;
  const suspects = new Set(both.flatMap((each) => each.possibleDuplicateIds));

  const merged: Contact = {
    ...survivor,
    name,
    isNamed,
    phone,
    email: survivor.email ?? duplicate.email,
    messengerId,
    lastMessengerAt,
    tags: [...new Set([...survivor.tags, ...duplicate.tags])],
    stage: weightierStage(survivor.stage, duplicate.stage),
    trafficSource: survivor.trafficSource ?? duplicate.trafficSource,
    ownerMemberId: survivor.ownerMemberId ?? duplicate.ownerMemberId,
    smsConsent: consentFor(phone, both),
    possibleDuplicateIds: [...suspects].filter((id) => id !== survivor.id && id !== duplicate.id),
    createdAt: Math.min(survivor.createdAt, duplicate.createdAt),
    deletedAt: null,
  };
  const otherAddresses = besidesMain(merged, both.flatMap(addressesOf));
  refuseIfOver(merged.tags, MAX_TAGS, 'tags');
  refuseIfOver(otherAddresses, MAX_OTHER_ADDRESSES, 'other phones and emails');
  return { ...merged, otherAddresses, searchKeys: searchKeysOf({ ...merged, otherAddresses }) };
}
