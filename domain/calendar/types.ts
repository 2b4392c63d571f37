import type { AboutContact } from '@/domain/contacts/types';
import type { Instant } from '@/domain/core/time';

export const CALL_DURATIONS = [15, 30, 45, 60];

export const OUTCOMES = ['completed', 'noShow', 'rescheduled', 'cancelled'] as const;
export type Outcome = (typeof OUTCOMES)[number];
export const OUTCOME_LABELS: Record<Outcome, string> = {
  completed: 'Completed',
  noShow: 'No-show',
  rescheduled: 'Rescheduled',
  cancelled: 'Cancelled',
};

export interface Slot {
  startAt: Instant;
  durationMin: number;
}

export interface SalesCall extends AboutContact, Slot {
  id: string;
  memberId: string;
  notes: string;
  outcome: 'scheduled' | Outcome;
}

export interface CalendarCollections {
  salesCalls: SalesCall;
}
