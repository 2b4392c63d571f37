import type { CallFacts } from '@/domain/calls/types';
import type { Instant } from '@/domain/core/time';

export const SEND_CHANNELS = ['sms', 'email', 'messenger'] as const;
export type SendChannel = (typeof SEND_CHANNELS)[number];
export type Channel = SendChannel | 'call';

export const CHANNEL_LABELS: Record<Channel, string> = {
  sms: 'SMS',
  email: 'Email',
  messenger: 'Messenger',
  call: 'Call',
};

/** Ten joined parts for a text, and Meta's limit for Messenger. */
export const MAX_BODY_LENGTH: Record<SendChannel, number> = {
  sms: 1600,
  email: 20_000,
  messenger: 1999,
};
export const MAX_SUBJECT_LENGTH = 200;

/** An automatic message is `withdrawn` if it is no longer wanted by the time it could go. */
export type MessageStatus = 'queued' | 'withdrawn' | 'sent' | 'delivered' | 'failed' | 'received';

export interface StepOrigin {
  kind: 'step';
  sequenceId: string;
  sequenceName: string;
  enrollmentId: string;
  stepId: string;
  /** The next step is due as soon as this has gone. */
  isAwaited: boolean;
  /** No step followed it when it was queued. */
  isLast: boolean;
}

export interface EventOrigin {
  kind: 'event';
  /** Shown on the bubble, such as "Reminder · Spring open day". */
  label: string;
  eventId: string;
  registrationId: string;
  /** The versions of the event and the registration that it speaks of. */
  eventVersion: number;
  registrationVersion: number;
  /** After this it would mislead, as a reminder does once the event has begun. */
  usefulUntil: Instant;
}

/** Why a message was sent. This decides its share of the daily limit and its last-moment checks. */
export type Origin =
  /** A member wrote it to one person. */
  | { kind: 'typed' }
  | StepOrigin
  /** A confirmation, reminder or change of plan for a guest. */
  | EventOrigin
  /** A member wrote it to a group. */
  | { kind: 'bulk'; label: string }
  /** The answer to HELP. */
  | { kind: 'help' }
  /** An alert, invitation or test for someone on the team. */
  | { kind: 'team' };

export interface CalendarFile {
  method: 'PUBLISH' | 'REQUEST' | 'CANCEL';
  content: string;
}

interface MessageBase {
  id: string;
  /** Also the id of the conversation. */
  contactId: string;
  /** The other side's phone, email or Messenger id. */
  address: string;
  subject: string;
  body: string;
  providerId: string | null;
  createdAt: Instant;
}

export interface InboundMessage extends MessageBase {
  direction: 'in';
  channel: SendChannel;
  status: 'received';
  /** The whole email, when `body` leaves out its quoted history. */
  fullText: string | null;
  attachmentNames: string[];
  /** An out-of-office or the like, which is no reply. */
  isAutomatic: boolean;
}

export interface OutboundMessage extends MessageBase {
  direction: 'out';
  channel: SendChannel;
  status: Exclude<MessageStatus, 'received'>;
  workspaceId: string;
  origin: Origin;
  sentByMemberId: string | null;
  calendarFile: CalendarFile | null;
  /** Why it failed or, while it is queued, why it waits. */
  reason: string | null;
  /** Rises when a person retries a failed message. */
  attempt: number;
  /** How often this attempt has been handed to the provider. */
  tries: number;
  /** Set while a sender holds it. */
  claimedAt: Instant | null;
  /** When the minute job should look at it next. Null unless it is queued. */
  nextTryAt: Instant | null;
  sentAt: Instant | null;
}

/** A call's place in the thread. It holds a copy of the call, so showing it costs no second read. */
export interface CallMessage extends MessageBase {
  direction: 'in' | 'out';
  channel: 'call';
  status: 'received';
  call: CallFacts;
}

export type Message = InboundMessage | OutboundMessage | CallMessage;

/** One for each contact, under the contact's id, across all channels. */
export interface Conversation {
  id: string;
  contactId: string;
  contactName: string;
  /** False until its first message, and while the contact is deleted. */
  inInbox: boolean;
  /** The channel of the last message. */
  channel: Channel;
  snippet: string;
  lastMessageAt: Instant;
  assigneeId: string | null;
  unreadCount: number;
  /** `unreadCount > 0`, in a form that a query can combine with its order by time. */
  isUnread: boolean;
  /** The contact's last email, which a reply is threaded under. */
  lastEmail: { messageId: string; references: string[]; subject: string } | null;
}

export function isOutbound(message: Message): message is OutboundMessage {
  return message.direction === 'out' && message.channel !== 'call';
}
