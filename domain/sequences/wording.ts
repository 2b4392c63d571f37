import { STAGE_LABELS } from '@/domain/contacts/types';
import { countOf, tidyLine } from '@/domain/core/text';
import { DAY, HOUR, MINUTE } from '@/domain/core/time';

import { fillMergeFields, MERGE_FIELDS } from './mergeFields';
import { offsetOf } from './schedule';
import type { Condition, Goal, Step, StepChannel, StopReason, Trigger } from './types';

export const STEP_CHANNEL_LABELS: Record<StepChannel, string> = {
  email: 'Email',
  sms: 'SMS',
  task: 'Task',
};

export const STOP_REASON_LABELS: Record<StopReason, string> = {
  replied: 'They replied',
  goal: 'They reached the goal',
  optedOut: 'They opted out of texts',
  byHand: 'Stopped by hand',
  registrationChanged: 'Their registration changed',
  contactDeleted: 'The contact was deleted',
  merged: 'The contact was merged',
  sequenceDeleted: 'The sequence was deleted',
};

const FIELD_NAMES = Object.fromEntries(
  Object.entries(MERGE_FIELDS).map(([field, { label }]) => [field, `[${label}]`]),
);

export function sequenceTitle({ title }: { title: string }): string {
  return title.trim() || 'Untitled sequence';
}

/** "At once", "After 1 hour 30 minutes", and from a day on "Day 2", since they enter on day 1. */
export function timeLabel(steps: Step[], stepId: string): string {
  const offset = offsetOf(steps, stepId);
  if (offset === 0) return 'At once';
  if (offset >= DAY) return `Day ${Math.floor(offset / DAY) + 1}`;
  const hours = Math.floor(offset / HOUR);
  const minutes = (offset % HOUR) / MINUTE;
  const parts = [hours > 0 && countOf(hours, 'hour'), minutes > 0 && countOf(minutes, 'minute')];
  return `After ${parts.filter(Boolean).join(' ')}`;
}

/** A step in one line, with each merge field by its name: "Welcome, [First name]". */
export function stepHeadline({ channel, subject, body }: Step): string {
  return tidyLine(fillMergeFields((channel === 'email' && subject) || body, FIELD_NAMES));
}

/** "3 steps over 5 days". */
export function lengthLabel(steps: Step[]): string {
  const days = Math.floor(offsetOf(steps, steps.at(-1)?.id ?? '') / DAY);
  const count = countOf(steps.length, 'step');
  return days > 0 ? `${count} over ${days + 1} days` : count;
}

export function conditionLabel(condition: Condition): string {
  const trait =
    condition.kind === 'tag'
      ? `tagged “${condition.tag}”`
      : `at the stage ${STAGE_LABELS[condition.stage]}`;
  return `Only if ${condition.has ? '' : 'not '}${trait}`;
}

/** What a contact does to meet a trigger or a goal. */
export function ruleLabel(rule: Trigger | Goal, eventTitle = 'an event'): string {
  switch (rule.kind) {
    case 'tag':
      return `Gets the tag “${rule.tag}”`;
    case 'stage':
      return `Reaches the stage ${STAGE_LABELS[rule.stage]}`;
    case 'registered':
      return `Registers for ${eventTitle}`;
    case 'attended':
      return `Attends ${eventTitle}`;
    case 'didNotAttend':
      return `Does not attend ${eventTitle}`;
    case 'bookedCall':
      return 'Books a call';
    case 'paid':
      return 'Pays';
  }
}

/** "8 AM", "Noon", "Midnight". */
export function hourLabel(hour: number): string {
  if (hour % 12 === 0) return hour === 12 ? 'Noon' : 'Midnight';
  return `${hour % 12} ${hour < 12 ? 'AM' : 'PM'}`;
}
