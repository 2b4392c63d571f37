import { DAY } from '@/domain/core/time';
import type { OutboundMessage } from '@/domain/messages/types';

import { expiryAt, type Changes } from '../../core/changes';
import { docIn, privateCollection } from '../../core/documents';
import type { Tenant } from '../../core/server';
import { addToThread } from '../conversations';

/** Out of members' reach, since a test text carries someone's own phone number. */
export const TEAM_MESSAGES_PATH = 'private/team/messages';
const TEAM_MESSAGE_LIFE = 7 * DAY;

/** `id` comes from the message's cause, so that queueing it twice conflicts instead of sending. */
type NewMessage = Pick<
  OutboundMessage,
  'id' | 'contactId' | 'channel' | 'address' | 'body' | 'origin'
> &
  Partial<Pick<OutboundMessage, 'subject' | 'sentByMemberId' | 'calendarFile'>>;

/** The `messages` collection, for queries and ids that can only match outbound ones. */
export function outboundMessages(tenant: Tenant) {
  return privateCollection<OutboundMessage>(tenant, 'messages');
}

export function teamMessages(tenant: Tenant) {
  return privateCollection<OutboundMessage>(tenant, TEAM_MESSAGES_PATH);
}

export function newOutboundMessage(tenant: Tenant, message: NewMessage): OutboundMessage {
  const now = tenant.now();
  return {
    subject: '',
    sentByMemberId: null,
    calendarFile: null,
    ...message,
    workspaceId: tenant.workspace.id,
    direction: 'out',
    status: 'queued',
    reason: null,
    providerId: null,
    attempt: 1,
    tries: 0,
    claimedAt: null,
    nextTryAt: now,
    sentAt: null,
    createdAt: now,
  };
}

/** The one way out. Once this is committed, a trigger or the minute job delivers it. */
export function queueMessage(tenant: Tenant, changes: Changes, message: NewMessage) {
  addToThread(tenant, changes, newOutboundMessage(tenant, message));
}

/** The same for an alert, invitation or test, which belongs to no conversation. */
export function queueTeamMessage(
  tenant: Tenant,
  changes: Changes,
  message: Pick<NewMessage, 'id' | 'channel' | 'address' | 'subject' | 'body'>,
) {
  const queued = newOutboundMessage(tenant, {
    ...message,
    contactId: '',
    origin: { kind: 'team' },
  });
  const expiring = { ...queued, expireAt: expiryAt(tenant.now() + TEAM_MESSAGE_LIFE) };
  changes.create(docIn(teamMessages(tenant), message.id), expiring);
}
