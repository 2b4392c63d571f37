import { HOUR, MINUTE } from '@/domain/core/time';

import type { Origin, OutboundMessage } from './types';

type Status = OutboundMessage['status'];

// A carrier can fail a text that it accepted, but "delivered" is the last word.
const STATUS_ORDER: Status[] = ['queued', 'withdrawn', 'sent', 'failed', 'delivered'];

/** Providers report out of order, so a status only ever moves forward. */
export function isForward(from: Status, to: Status): boolean {
  return STATUS_ORDER.indexOf(to) > STATUS_ORDER.indexOf(from);
}

/** With the waits below, a provider gets about a day to come back. */
export const MAX_TRIES = 30;

export function waitAfterTry(tries: number): number {
  return Math.min(MINUTE * 2 ** (tries - 1), HOUR);
}

// Campaigns stop first and confirmations next, so that there is always room for a typed reply.
const SHARE_OF_LIMIT: Record<Origin['kind'], number> = {
  step: 0.8,
  bulk: 0.8,
  event: 0.95,
  help: 0.95,
  team: 0.95,
  typed: 1,
};

/** How high the day's count may be taken by messages of this origin. */
export function dailyCeiling(origin: Origin, dailyLimit: number): number {
  return Math.floor(dailyLimit * SHARE_OF_LIMIT[origin.kind]);
}

/** Stops a form from being used to flood a stranger. */
export const DAILY_AUTOMATIC_PER_ADDRESS = 10;

/** Sent to a contact without anyone typing it to them alone. */
export function isAutomatic(origin: Origin): boolean {
  return origin.kind !== 'typed' && origin.kind !== 'team';
}

/** What the bubble of an automatic message says about its cause. */
export function originLabel(origin: Origin): string | null {
  if (origin.kind === 'step') return `Sequence · ${origin.sequenceName}`;
  if (origin.kind === 'help') return 'Automatic answer';
  return 'label' in origin ? origin.label : null;
}
