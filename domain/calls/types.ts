import type { Instant } from '@/domain/core/time';

export type CallStatus = 'ringing' | 'answered' | 'missed' | 'voicemail';

/** What becomes known as a call goes on. Each is null until then. */
export interface CallProgress {
  answeredAt: Instant | null;
  answeredByMemberId: string | null;
  endedAt: Instant | null;
  /** The audio stays at the gateway, under this id. */
  recording: { id: string; seconds: number } | null;
  transcript: string | null;
}

/** Every member reads these, so one never holds a forwarding phone. */
export interface Call extends CallProgress {
  id: string;
  workspaceId: string;
  /** Null when the number was withheld, or is a member's forwarding phone. */
  contactId: string | null;
  contactName: string | null;
  direction: 'in' | 'out';
  from: string | null;
  to: string | null;
  placedByMemberId: string | null;
  status: CallStatus;
  /** Of the conversation, or of the voicemail. */
  durationSeconds: number;
  /** The gateway did not take on this outgoing call. */
  hasFailed: boolean;
  /** When to stop waiting for word of a call that is still ringing. */
  giveUpAt: Instant;
  createdAt: Instant;
}

/** A call without the fields that a rename or a merge changes, so that a copy of it stays true. */
export type CallFacts = Omit<Call, 'contactId' | 'contactName'>;

export interface CallCollections {
  calls: Call;
}

export const RING_SECONDS = 25;
export const ACCEPT_KEY = '1';
