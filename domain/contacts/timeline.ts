import type { Instant } from '@/domain/core/time';
import type { Message } from '@/domain/messages/types';

import type { Activity } from './types';

export type TimelineEntry = Message | Activity;

interface LoadedPart<Row> {
  /** Newest first. */
  rows: Row[];
  hasMore: boolean;
}

/**
 * Makes one list of several that are each loaded only in part. It ends where the first of them
 * does, since past that point a row that is not loaded yet could be missing from the middle.
 */
export function interleave<Row extends { createdAt: Instant }>(parts: LoadedPart<Row>[]): Row[] {
  const ends = parts.map(({ rows, hasMore }) => (hasMore ? (rows.at(-1)?.createdAt ?? 0) : 0));
  const completeSince = Math.max(...ends);
  return parts
    .flatMap(({ rows }) => rows)
    .filter(({ createdAt }) => createdAt >= completeSince)
    .sort((a, b) => b.createdAt - a.createdAt);
}
