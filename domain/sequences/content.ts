import { keyOf } from './enrollment';
import type { Goal, SequenceContent, Step, Trigger } from './types';

export const MAX_STEPS = 50;
/** Of triggers, and again of goals. */
export const MAX_RULES = 20;

/** A step that goes at once to everyone, unless `fields` says otherwise. */
export function newStep(fields: Pick<Step, 'id' | 'channel'> & Partial<Step>): Step {
  return {
    delay: { amount: 0, unit: 'days' },
    subject: '',
    body: '',
    pageId: null,
    assigneeId: null,
    onlyIf: null,
    ...fields,
  };
}

export function newSequence(fields: Partial<SequenceContent>): SequenceContent {
  return {
    title: '',
    steps: [],
    triggers: [],
    goals: [],
    allowsReentry: false,
    sendingHours: { isOn: true, from: 8, until: 20 },
    ...fields,
  };
}

export function withStepAt(steps: Step[], index: number, step: Step): Step[] {
  const others = steps.filter(({ id }) => id !== step.id);
  return [...others.slice(0, index), step, ...others.slice(index)];
}

/** A template goes after whatever is already written, so that inserting one loses nothing. */
export function withTemplate(step: Step, template: Pick<Step, 'subject' | 'body'>): Step {
  const body = [step.body.trim(), template.body].filter(Boolean).join('\n\n');
  return { ...step, subject: step.subject || template.subject, body };
}

export function withoutRule<Rule extends Trigger | Goal>(rules: Rule[], rule: Rule): Rule[] {
  return rules.filter((other) => keyOf(other) !== keyOf(rule));
}

export function withRule<Rule extends Trigger | Goal>(rules: Rule[], rule: Rule): Rule[] {
  return [...withoutRule(rules, rule), rule];
}

export function hasEventTrigger({ triggers }: SequenceContent): boolean {
  return triggers.some((trigger) => 'eventId' in trigger);
}

/** "2", "1.5" or "1,5", also half typed. Nothing is zero, and anything else is null. */
export function parseDelayAmount(typed: string): number | null {
  const digits = typed.trim().replace(',', '.');
  return /^\d{0,4}(\.\d{0,2})?$/.test(digits) ? Number(`0${digits}`) : null;
}
