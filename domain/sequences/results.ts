import type { OutboundMessage } from '@/domain/messages/types';

import type { CountKey, Enrollment, SequenceStats, StepCount, StepRecord } from './types';

/** Counts are spread over this many documents, since each takes only so many writes a second. */
export const STATS_SHARDS = 4;

export type Results = (key: CountKey) => number;

export function resultsOf(shards: SequenceStats[]): Results {
  return (key) => shards.reduce((sum, { counts }) => sum + (counts[key] ?? 0), 0);
}

export function totalEntered(count: Results): number {
  return count('active') + count('completed') + count('stopped');
}

const COUNTED_AS: Record<OutboundMessage['status'], StepCount | null> = {
  queued: null,
  withdrawn: 'skipped',
  sent: 'sent',
  delivered: 'sent',
  failed: 'failed',
};

/** The count, if any, to which a step's message adds one while it has this status. */
export function countsOfMessage(stepId: string, status: OutboundMessage['status']): CountKey[] {
  const count = COUNTED_AS[status];
  return count ? [`step:${stepId}:${count}`] : [];
}

// A message counts by its own status, which its record does not know.
function countsOfRecord({ stepId, channel, skipReason, responses }: StepRecord): CountKey[] {
  if (skipReason !== null) return [`step:${stepId}:skipped`];
  if (channel === 'task') return [`step:${stepId}:sent`];
  return responses.map((response): CountKey => `step:${stepId}:${response}`);
}

/** Each count to which this enrollment adds one. */
export function countsOf({ status, stopReason, history }: Enrollment): CountKey[] {
  const reasons: CountKey[] = stopReason ? [`stopped:${stopReason}`] : [];
  return [status, ...reasons, ...history.flatMap(countsOfRecord)];
}
