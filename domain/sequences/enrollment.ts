import type { Contact, Stage } from '@/domain/contacts/types';
import { MINUTE, type Instant } from '@/domain/core/time';

import { stepsAhead, whenStepRuns } from './schedule';
import type { Enrollment, Goal, LiveSequence, StopReason, Trait, Trigger } from './types';

/** How a contact comes to enter a sequence. */
export interface Entry extends Pick<
  Enrollment,
  'causeId' | 'registration' | 'isSignUp' | 'allowsTexts'
> {
  /** A member's choice of this one person, or a new registration, needs no leave to re-enter. */
  mayRepeat: boolean;
  startsAt?: Instant;
}

// A form that is sent twice must not start even a one-step sequence twice.
const SHORTEST_TIME_BETWEEN_ENTRIES = 10 * MINUTE;

const STAGES_PASSED: Record<Stage, Stage[]> = {
  lead: ['lead'],
  qualified: ['qualified'],
  customer: ['qualified', 'customer'],
  lost: ['lost'],
};

/** The same for equal triggers or goals, and different for any two others. */
export function keyOf(rule: Trigger | Goal): string {
  if (rule.kind === 'tag') return `tag:${rule.tag}`;
  if (rule.kind === 'stage') return `stage:${rule.stage}`;
  return 'eventId' in rule ? `${rule.kind}:${rule.eventId}` : rule.kind;
}

/** The fields by which queries find a live sequence. */
export function lookupsOf({ triggers, goals }: Pick<LiveSequence, 'triggers' | 'goals'>) {
  const eventIds = [...triggers, ...goals].flatMap((rule) =>
    'eventId' in rule ? rule.eventId : [],
  );
  return { triggerKeys: triggers.map(keyOf), eventIds: [...new Set(eventIds)] };
}

export function hasTrait(contact: Contact, trait: Trait): boolean {
  return trait.kind === 'tag' ? contact.tags.includes(trait.tag) : contact.stage === trait.stage;
}

/** Looks only at tags and stages. The other goals are moments, and count as they happen. */
export function hasReachedGoal(contact: Contact, goals: Goal[]): boolean {
  return goals.some(
    (goal) =>
      (goal.kind === 'tag' && hasTrait(contact, goal)) ||
      (goal.kind === 'stage' && STAGES_PASSED[contact.stage].includes(goal.stage)),
  );
}

/** Why a contact cannot enter now, to follow their name. `earlier` are theirs in this sequence. */
export function whyNotEnter(
  sequence: LiveSequence,
  earlier: Enrollment[],
  { isAtGoal, mayRepeat, now }: { isAtGoal: boolean; mayRepeat: boolean; now: Instant },
): string | null {
  if (earlier.some(({ status }) => status === 'active')) return 'is already in this sequence';
  if (isAtGoal) return 'has already reached its goal';
  const isRecent = earlier.some(({ createdAt }) => now - createdAt < SHORTEST_TIME_BETWEEN_ENTRIES);
  const isWelcome = earlier.length === 0 || mayRepeat || (sequence.allowsReentry && !isRecent);
  return isWelcome ? null : 'has been through this sequence';
}

/** With what it gets next and when, by the sequence as it is now. */
export function planned(
  enrollment: Enrollment,
  sequence: LiveSequence,
  time: { now: Instant; zone: string },
): Enrollment & { nextRunAt: Instant } {
  const ahead = stepsAhead(sequence.steps, enrollment);
  return {
    ...enrollment,
    sequenceName: sequence.title,
    version: sequence.version,
    currentStep: enrollment.history.length,
    aheadStepIds: ahead.map(({ id }) => id),
    nextRunAt: ahead[0] ? whenStepRuns(sequence, enrollment, ahead[0], time) : time.now,
  };
}

/** The next step keeps its distance from when a message really went, not when it was queued. */
export function withSendTime(enrollment: Enrollment, messageId: string, at: Instant): Enrollment {
  const history = enrollment.history.map((record) =>
    record.messageId === messageId ? { ...record, at } : record,
  );
  return { ...enrollment, history };
}

export function completed(enrollment: Enrollment, now: Instant): Enrollment {
  return { ...enrollment, status: 'completed', nextRunAt: null, endedAt: now };
}

/** One that has already ended keeps its ending, and can no longer be continued. */
export function stopped(enrollment: Enrollment, stopReason: StopReason, now: Instant): Enrollment {
  if (enrollment.status !== 'active') return { ...enrollment, mayContinue: false };
  const mayContinue = stopReason === 'replied' && enrollment.aheadStepIds.length > 0;
  return {
    ...enrollment,
    status: 'stopped',
    stopReason,
    mayContinue,
    nextRunAt: null,
    endedAt: now,
  };
}
