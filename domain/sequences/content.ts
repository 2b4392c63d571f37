import type { SequenceContent, Step } from './types';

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
