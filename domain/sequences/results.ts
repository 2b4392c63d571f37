import type { CountKey, Enrollment, SequenceStats, StepRecord } from './types';

/** Counts are spread over this many documents, since each takes only so many writes a second. */
export const STATS_SHARDS = 4;

export type Results = (key: CountKey) => number;

export function resultsOf(shards: SequenceStats[]): Results {
  return (key) => shards.reduce((sum, { counts }) => sum + (counts[key] ?? 0), 0);
}

export function totalEntered(count: Results): number {
  return count('active') + count('completed') + count('stopped');
}

// A message counts as sent or failed by its own status, which its record does not know.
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
