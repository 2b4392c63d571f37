import type { InputOf } from '@/domain/callables';
import { TEXT_CONSENT_LABELS } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';
import { addressOn } from '@/domain/messages/reachability';

import { atomically } from '../core/changes';
import type { Caller } from '../core/server';
import { readAddress } from '../intake/addresses';
import { recordMembersChoice } from '../intake/optOuts';
import { logActivity } from './activities';
import { readContact } from './records';

export function setTextConsent(caller: Caller, { contactId, consent }: InputOf<'setTextConsent'>) {
  return atomically(caller, async (changes) => {
    const seen = await readContact(caller, contactId);
    if (!seen.data().phone) throw new Refusal('failed-precondition', 'Add their phone first');
    if (seen.data().smsConsent === consent) return;
    changes.updateSeen(seen, { smsConsent: consent });
    logActivity(caller, changes, {
      contactId,
      kind: 'contact',
      title: `Text consent: ${TEXT_CONSENT_LABELS[consent].toLowerCase()}`,
      detail: `Recorded by ${caller.member.displayName}`,
    });
  });
}

export function setOptOut(caller: Caller, { contactId, channel, isOut }: InputOf<'setOptOut'>) {
  return atomically(caller, async (changes) => {
    const value = addressOn(channel, (await readContact(caller, contactId)).data());
    const field = channel === 'sms' ? 'phone' : 'email';
    if (!value) throw new Refusal('failed-precondition', `Add their ${field} first`);
    const choice = { isOut, memberName: caller.member.displayName };
    await recordMembersChoice(caller, changes, await readAddress(caller, channel, value), choice);
  });
}
