import type { Instant } from '@/domain/core/time';

/** Why a queued message cannot go now. With `until` it waits, and without it fails. */
export interface Obstacle {
  reason: string;
  until?: Instant;
  /** It is no longer wanted, which is no failure and nothing for a person to retry. */
  withdraws?: boolean;
}
