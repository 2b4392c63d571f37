import type { Call, CallFacts } from './types';

export const CALL_KIND_LABELS = {
  ringing: 'Ringing',
  incoming: 'Incoming call',
  missed: 'Missed call',
  voicemail: 'Voicemail',
  outgoing: 'Outgoing call',
  unanswered: 'Called, no answer',
  failed: 'Call failed',
};

export type CallKind = keyof typeof CALL_KIND_LABELS;

export function kindOfCall({ direction, status, hasFailed }: CallFacts): CallKind {
  if (status === 'answered') return direction === 'in' ? 'incoming' : 'outgoing';
  if (status === 'missed' && direction === 'out') return hasFailed ? 'failed' : 'unanswered';
  return status;
}

/** Who was at the other end. */
export function otherParty({ contactName, placedByMemberId }: Call): string {
  return contactName ?? (placedByMemberId ? 'A teammate' : 'Number withheld');
}

export function otherNumber({ direction, from, to }: Call): string | null {
  return direction === 'in' ? from : to;
}

/** The call in one line, as the Inbox shows it. */
export function summarizeCall(call: Call): string {
  const label = CALL_KIND_LABELS[kindOfCall(call)];
  return call.transcript ? `${label}: ${call.transcript}` : label;
}

/** "45 sec" or "19 min", which beside a date cannot be taken for a time of day. */
export function formatLength(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`;
}

/** "0:07", "12:30" or "1:02:03". */
export function formatElapsed(seconds: number): string {
  const twoDigits = (count: number) => String(Math.floor(count) % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  const start = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`;
  return `${start}:${twoDigits(seconds)}`;
}
