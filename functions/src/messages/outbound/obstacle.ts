import type { Instant } from '@/domain/core/time';

/** Why a queued message cannot go now. With `until` it waits, and without it fails. */
export interface Obstacle {
  reason: string;
  until?: Instant;
}
