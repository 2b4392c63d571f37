import type { InputOf } from '@/domain/callables';
import { newCall } from '@/domain/calls/progress';
import { NO_FORWARDING_PHONE, whyNotCallable } from '@/domain/calls/reach';
import type { Call } from '@/domain/calls/types';
import { isId } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { NO_BUSINESS_NUMBER } from '@/domain/messages/reachability';

import { atomically, type Changes } from '../core/changes';
import { doc, readData } from '../core/documents';
import { logFailure } from '../core/log';
import type { Caller, Server } from '../core/server';
import { findTenant } from '../core/tenants';
import { idFrom } from '../core/tokens';
import { admitContact } from '../intake/admitContact';
import { connected } from '../providers/providerError';
import { TELEPHONY } from '../providers/telephony';
import type { CallReport, OutgoingCall } from '../providers/voice';
import { countOutgoingCall } from './dailyLimit';
import { recordProgress } from './progress';
import { findMemberIdByPhone, ringFor } from './routing';

function referenceOf({ workspace }: Caller, callId: string): string {
  return `${workspace.id}.${callId}`;
}

/** Null if there is no such call yet. */
async function readOwnCall(caller: Caller, callId: string): Promise<Call | null> {
  const call = await readData(doc(caller, 'calls', callId));
  if (call && (call.direction !== 'out' || call.placedByMemberId !== caller.member.id)) {
    throw new Refusal('permission-denied', 'This is not your call');
  }
  return call;
}

async function logOutgoingCall(
  caller: Caller,
  changes: Changes,
  id: string,
  { from, to: dialed }: OutgoingCall,
) {
  const [logged, teammateId] = await Promise.all([
    readOwnCall(caller, id),
    findMemberIdByPhone(caller, dialed),
  ]);
  const to = teammateId ? null : dialed;
  if (logged?.to === to && logged.endedAt === null) return;
  if (logged) throw new Refusal('already-exists', 'This call was already made');

  await countOutgoingCall(caller, changes);
  const admission = to
    ? await admitContact(caller, changes, { source: 'Phone call', phone: to })
    : null;
  const call = newCall({
    id,
    workspaceId: caller.workspace.id,
    contactId: admission?.contact.id ?? null,
    contactName: admission?.contact.name ?? null,
    direction: 'out',
    from,
    to,
    placedByMemberId: caller.member.id,
    createdAt: caller.now(),
  });
  changes.create(doc(caller, 'calls', id), call);
}

function hangUpAtGateway(caller: Caller, callId: string) {
  const voice = connected(caller.providers.voice, TELEPHONY);
  const reference = referenceOf(caller, callId);
  return voice.hangUp(idFrom('hang up', reference), reference);
}

async function recordFailure(caller: Caller, callId: string) {
  await doc(caller, 'calls', callId).update({ hasFailed: true });
  await recordProgress(caller, callId, { endedAt: caller.now() });
  // Perhaps only the gateway's answer was lost, and a phone is ringing with nobody at our end.
  await hangUpAtGateway(caller, callId).catch((error: unknown) =>
    logFailure('Could not hang up a failed call', error),
  );
}

/** The record comes first, so that the gateway's events always find it. */
async function placeCall<Answer>(
  caller: Caller,
  { callId, to }: InputOf<'callThroughPhone'>,
  dial: (idempotencyKey: string, call: OutgoingCall) => Promise<Answer>,
): Promise<Answer> {
  const from = caller.workspace.centralNumber;
  const obstacle = whyNotCallable(to, caller.workspace);
  if (obstacle || !from) throw new Refusal('failed-precondition', obstacle ?? NO_BUSINESS_NUMBER);

  const call = { reference: referenceOf(caller, callId), from, to };
  await atomically(caller, (changes) => logOutgoingCall(caller, changes, callId, call));
  try {
    return await dial(idFrom('dial', call.reference), call);
  } catch (error) {
    await recordFailure(caller, callId);
    throw error;
  }
}

export function callFromApp(caller: Caller, { offer, ...input }: InputOf<'callFromApp'>) {
  const voice = connected(caller.providers.voice, TELEPHONY);
  return placeCall(caller, input, async (key, call) => ({
    answer: await voice.callFromApp(key, { ...call, offer }),
  }));
}

export async function callThroughPhone(caller: Caller, input: InputOf<'callThroughPhone'>) {
  const voice = connected(caller.providers.voice, TELEPHONY);
  const own = await readData(doc(caller, 'forwardingPhones', caller.member.id));
  if (!own) throw new Refusal('failed-precondition', NO_FORWARDING_PHONE);
  const obstacle =
    own.phone === input.to
      ? 'This is your own forwarding phone'
      : whyNotCallable(own.phone, caller.workspace);
  if (obstacle) throw new Refusal('failed-precondition', obstacle);

  const phones = [{ memberId: own.id, number: own.phone }];
  const announcement = `Your call from ${caller.workspace.name}`;
  await placeCall(caller, input, (key, call) =>
    voice.callThroughPhone(key, { ...call, ring: ringFor(phones, call.from, announcement) }),
  );
}

export async function hangUpCall(caller: Caller, { callId }: InputOf<'hangUpCall'>) {
  const call = await readOwnCall(caller, callId);
  if (!call || call.endedAt !== null) return;
  await hangUpAtGateway(caller, callId);
  await recordProgress(caller, callId, { endedAt: caller.now() });
}

export async function updateOutgoingCall(
  server: Server,
  reference: string,
  { answeredAt, endedAt }: CallReport,
) {
  const [workspaceId = '', callId = ''] = reference.split('.');
  const tenant = await findTenant(server, workspaceId);
  if (tenant && isId(callId)) await recordProgress(tenant, callId, { answeredAt, endedAt });
}
