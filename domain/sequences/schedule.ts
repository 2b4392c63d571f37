import {
  addDays,
  DAY,
  dayOf,
  formatIn,
  HOUR,
  instantAt,
  MINUTE,
  type Instant,
} from '@/domain/core/time';

import type { Delay, Enrollment, SendingHours, SequenceContent, Step, StepRecord } from './types';

type Plan = Pick<SequenceContent, 'steps' | 'sendingHours'>;

const UNIT_LENGTHS = { minutes: MINUTE, hours: HOUR, days: DAY };
const LONGEST_GAP_WHEN_LATE = HOUR;
// A welcome that a pause or an outage held for longer is no longer what they are waiting for.
const ANSWER_TIME = HOUR;

/** A day is 24 hours, whatever the clocks do. */
export function lengthOf({ amount, unit }: Delay): number {
  return Math.round((amount * UNIT_LENGTHS[unit]) / MINUTE) * MINUTE;
}

/** The sum of the delays up to and including this step's. */
export function offsetOf(steps: Step[], stepId: string): number {
  const upToStep = steps.slice(0, steps.findIndex(({ id }) => id === stepId) + 1);
  return upToStep.reduce((sum, step) => sum + lengthOf(step.delay), 0);
}

export function lastMessageOf({ history }: Pick<Enrollment, 'history'>): StepRecord | undefined {
  return history.filter((record) => record.messageId !== null).at(-1);
}

/**
 * The steps that an enrollment has yet to get, however the sequence was edited since: all that it
 * was still owed, and any new ones that come after the place it has reached.
 */
export function stepsAhead(
  steps: Step[],
  { history, aheadStepIds }: Pick<Enrollment, 'history' | 'aheadStepIds'>,
): Step[] {
  const last = history.at(-1);
  if (!last) return steps;
  const isOwed = (step: Step) => aheadStepIds.includes(step.id);
  const isBehind = (step: Step) => history.some(({ stepId }) => stepId === step.id);
  const landmarks = [steps.findIndex(({ id }) => id === last.stepId), steps.findIndex(isOwed)];
  const place = landmarks.find((index) => index >= 0) ?? steps.length;
  return steps.filter((step, index) => !isBehind(step) && (isOwed(step) || index > place));
}

function nextOpening({ isOn, from, until }: SendingHours, at: Instant, zone: string): Instant {
  if (!isOn) return at;
  const hour = Number(formatIn(at, zone, 'H'));
  if (hour >= from && hour < until) return at;
  const day = addDays(dayOf(at, zone), hour < from ? 0 : 1);
  return instantAt(day, zone, `${String(from).padStart(2, '0')}:00`);
}

/** The first moment from `at` on when sending hours let this step's text go. */
export function whenTextMayGo(
  { steps, sendingHours }: Plan,
  enrollment: Enrollment,
  stepId: string,
  { at, zone }: { at: Instant; zone: string },
): Instant {
  const answersSignUp =
    enrollment.isSignUp && offsetOf(steps, stepId) === 0 && at < enrollment.createdAt + ANSWER_TIME;
  return answersSignUp ? at : nextOpening(sendingHours, at, zone);
}

/** When the first step runs for someone whom a member enrolls. */
export function whenFirstStepRuns({ steps, sendingHours }: Plan, startsAt: Instant, zone: string) {
  const [first] = steps;
  const at = startsAt + (first ? lengthOf(first.delay) : 0);
  return first?.channel === 'sms' ? nextOpening(sendingHours, at, zone) : at;
}

/** When this step runs if it is the enrollment's next. Never before `now`. */
export function whenStepRuns(
  plan: Plan,
  enrollment: Enrollment,
  step: Step,
  { now, zone }: { now: Instant; zone: string },
  lastSendAt = lastMessageOf(enrollment)?.at ?? -Infinity,
): Instant {
  const dueAt = enrollment.startsAt + offsetOf(plan.steps, step.id);
  const gap = Math.min(lengthOf(step.delay), LONGEST_GAP_WHEN_LATE);
  const at = Math.max(now, dueAt, lastSendAt + gap);
  return step.channel === 'sms' ? whenTextMayGo(plan, enrollment, step.id, { at, zone }) : at;
}

/** When each step ahead will run, if every one of them goes on time. */
export function forecast(
  plan: Plan,
  enrollment: Enrollment,
  { now, zone }: { now: Instant; zone: string },
): { step: Step; at: Instant }[] {
  let at = Math.max(now, enrollment.nextRunAt ?? now);
  let lastSendAt = lastMessageOf(enrollment)?.at;
  return stepsAhead(plan.steps, enrollment).map((step) => {
    at = whenStepRuns(plan, enrollment, step, { now: at, zone }, lastSendAt);
    if (step.channel !== 'task') lastSendAt = at;
    return { step, at };
  });
}
