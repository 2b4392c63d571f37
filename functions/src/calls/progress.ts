import { isDeepStrictEqual } from 'node:util';

import { FieldValue } from 'firebase-admin/firestore';

import { afterProgress } from '@/domain/calls/progress';
import type { Call, CallProgress } from '@/domain/calls/types';
import { otherNumber, summarizeCall } from '@/domain/calls/wording';
import type { CallMessage } from '@/domain/messages/types';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readData } from '../core/documents';
import { drainDue } from '../core/dueWork';
import type { Server, Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { summaryOf } from '../messages/conversations';
import { addUnread } from '../messages/inbound/receive';

function messageFor(call: Call, contactId: string): CallMessage {
  const { contactId: _id, contactName: _name, ...facts } = call;
  return {
    id: idFrom('call', call.id),
    call: facts,
    contactId,
    direction: call.direction,
    channel: 'call',
    status: 'received',
    address: otherNumber(call) ?? '',
    subject: '',
    body: summarizeCall(call),
    providerId: null,
    createdAt: call.createdAt,
  };
}

/** A call has one place in its thread, which is reworded as its voicemail and transcript come. */
async function showInThread(tenant: Tenant, changes: Changes, call: Call, before: Call) {
  const { contactId } = call;
  if (!contactId || call.status === 'ringing') return;
  const message = messageFor(call, contactId);
  const [shown, conversation, contact] = await Promise.all([
    read(doc(tenant, 'messages', message.id)),
    read(doc(tenant, 'conversations', contactId)),
    readData(doc(tenant, 'contacts', contactId)),
  ]);
  if (!contact || !exists(conversation)) return;

  const isDeleted = contact.deletedAt !== null;
  const wasMissed = call.direction === 'in' && call.status !== 'answered';
  if (wasMissed && !shown.exists && !isDeleted) return addUnread(tenant, changes, contact, message);

  changes.set(shown.ref, message);
  if (isDeleted) return;
  const { lastMessageAt, isUnread } = conversation.data();
  if (message.createdAt >= lastMessageAt) changes.updateSeen(conversation, summaryOf(message));
  // Someone may have seen "Missed call" before the recording was ready.
  if (call.recording && !before.recording && !isUnread) {
    changes.update(conversation.ref, { isUnread: true, unreadCount: FieldValue.increment(1) });
  }
}

/** Adds news to a call's record and, once the call has an outcome, to its contact's thread. */
export function recordProgress(tenant: Tenant, callId: string, news: Partial<CallProgress>) {
  return atomically(tenant, async (changes) => {
    const seen = await read(doc(tenant, 'calls', callId));
    if (!exists(seen)) return;
    const call = afterProgress(seen.data(), news);
    if (isDeepStrictEqual(call, seen.data())) return;
    changes.setSeen(seen, call);
    await showInThread(tenant, changes, call, seen.data());
  });
}

/** A call whose end is never reported counts as missed, so that somebody calls back. */
export function endForgottenCalls(server: Server) {
  return drainDue<Call>(server, {
    collection: 'calls',
    status: 'ringing',
    dueField: 'giveUpAt',
    handle: (tenant, due) => recordProgress(tenant, due.id, { endedAt: tenant.now() }),
  });
}
