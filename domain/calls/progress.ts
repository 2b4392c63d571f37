import { MINUTE, SECOND } from '@/domain/core/time';

import type { Call, CallProgress, CallStatus } from './types';

// Longer than the ringing, the greeting and the longest voicemail together.
const LONGEST_WAIT = 5 * MINUTE;

type CallStart = Omit<
  Call,
  keyof CallProgress | 'status' | 'durationSeconds' | 'hasFailed' | 'giveUpAt'
>;

export function newCall(start: CallStart): Call {
  return {
    ...start,
    status: 'ringing',
    durationSeconds: 0,
    hasFailed: false,
    giveUpAt: start.createdAt + LONGEST_WAIT,
    answeredAt: null,
    answeredByMemberId: null,
    endedAt: null,
    recording: null,
    transcript: null,
  };
}

function statusOf({ answeredAt, recording, endedAt }: CallProgress): CallStatus {
  if (answeredAt !== null) return 'answered';
  if (recording) return 'voicemail';
  return endedAt === null ? 'ringing' : 'missed';
}

function durationOf({ answeredAt, recording, endedAt }: CallProgress): number {
  if (answeredAt === null) return recording?.seconds ?? 0;
  return endedAt === null ? 0 : Math.max(0, Math.round((endedAt - answeredAt) / SECOND));
}

/** News only ever adds to what is known, so it may come twice and in any order. */
export function afterProgress(call: Call, news: Partial<CallProgress>): Call {
  const known: CallProgress = {
    answeredAt: news.answeredAt ?? call.answeredAt,
    answeredByMemberId: news.answeredByMemberId ?? call.answeredByMemberId,
    endedAt: news.endedAt ?? call.endedAt,
    recording: news.recording ?? call.recording,
    transcript: news.transcript ?? call.transcript,
  };
  return { ...call, ...known, status: statusOf(known), durationSeconds: durationOf(known) };
}
