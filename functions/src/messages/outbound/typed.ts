import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { addressOn, currentAddressFor, whyBlocked } from '@/domain/messages/reachability';

import { readContact } from '../../contacts/records';
import { atomically, type Changes } from '../../core/changes';
import { doc, docIn, read, readData, readExisting } from '../../core/documents';
import type { Caller } from '../../core/server';
import { connected } from '../../providers/providerError';
import { deliver } from './deliver';
import { outboundMessages, queueMessage } from './queue';
import { applyOutcome } from './status';

async function defaultSubject(caller: Caller, contactId: string): Promise<string> {
  const theirs = (await readData(doc(caller, 'conversations', contactId)))?.lastEmail?.subject;
  if (!theirs) return `A message from ${caller.workspace.name}`;
  return /^re:/i.test(theirs) ? theirs : `Re: ${theirs}`;
}

/** Stages what a member wrote to one contact, or refuses with why it cannot go. */
export async function queueTypedMessage(
  caller: Caller,
  changes: Changes,
  { messageId, contactId, channel, subject, body }: InputOf<'sendMessage'>,
) {
  if ((await read(doc(caller, 'messages', messageId))).exists) return;
  const contact = (await readContact(caller, contactId)).data();
  const address = addressOn(channel, contact);
  const blocked = whyBlocked(channel, contact, caller.workspace, caller.now());
  if (blocked || !address) throw new Refusal('failed-precondition', blocked ?? 'No address');
  if (channel === 'email') connected(caller.providers.mailer, 'Email');

  queueMessage(caller, changes, {
    id: messageId,
    contactId,
    channel,
    address,
    subject: channel === 'email' ? subject || (await defaultSubject(caller, contactId)) : '',
    body,
    origin: { kind: 'typed' },
    sentByMemberId: caller.member.id,
  });
}

export function sendMessage(caller: Caller, input: InputOf<'sendMessage'>) {
  return atomically(caller, (changes) => queueTypedMessage(caller, changes, input));
}

export async function retryMessage(caller: Caller, { messageId }: InputOf<'retryMessage'>) {
  const ref = docIn(outboundMessages(caller), messageId);
  await atomically(caller, async (changes) => {
    const seen = await readExisting(ref, 'message');
    const message = seen.data();
    if (message.status !== 'failed') return;
    const contact = (await readContact(caller, message.contactId)).data();
    applyOutcome(caller, changes, seen, {
      status: 'queued',
      // A wrong address is a common reason to fail, and may have been corrected since.
      address: currentAddressFor(message, contact) ?? message.address,
      attempt: message.attempt + 1,
      tries: 0,
      providerId: null,
      sentAt: null,
      nextTryAt: caller.now(),
    });
  });
  // The trigger only sees new messages.
  const retried = await readExisting(ref, 'message');
  if (retried.data().status === 'queued') await deliver(caller, retried);
}
