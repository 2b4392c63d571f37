import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { NO_BUSINESS_NUMBER } from '@/domain/messages/reachability';
import { whyOutOfReach } from '@/domain/workspaces/reach';

import { atomically } from '../core/changes';
import { read } from '../core/documents';
import type { Caller } from '../core/server';
import { idFrom } from '../core/tokens';
import { readAddress } from '../intake/addresses';
import { queueTeamMessage, teamMessages } from '../messages/outbound/queue';
import { connected } from '../providers/providerError';

/** A test shows in no conversation, so whatever would make it fail has to be said now. */
async function checkedPhone(caller: Caller, phone: string | null): Promise<string> {
  const refusal = (message: string) => new Refusal('invalid-argument', message, { field: 'phone' });
  if (!caller.workspace.centralNumber) throw new Refusal('failed-precondition', NO_BUSINESS_NUMBER);
  if (!phone) throw refusal('Enter your mobile number');
  const outOfReach = whyOutOfReach(phone, caller.workspace.limits);
  if (outOfReach) throw refusal(outOfReach);
  const { record } = await readAddress(caller, 'sms', phone);
  if (record.optedOutBy) throw refusal('This number has opted out of your texts');
  return phone;
}

export async function sendStepTest(caller: Caller, input: InputOf<'sendStepTest'>) {
  const { channel, body } = input;
  if (channel === 'email') connected(caller.providers.mailer, 'Email');
  const address = channel === 'sms' ? await checkedPhone(caller, input.phone) : caller.member.email;
  const subject = channel === 'email' ? `[Test] ${input.subject}` : '';
  const id = idFrom('test', input.testId);
  await atomically(caller, async (changes) => {
    if ((await read(teamMessages(caller).doc(id))).exists) return;
    queueTeamMessage(caller, changes, { id, channel, address, subject, body });
  });
}
