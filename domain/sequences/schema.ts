import { array, boolean, lazy, number, object } from 'yup';

import { STAGES } from '@/domain/contacts/types';
import {
  choiceField,
  idField,
  lineField,
  optionalIdField,
  paragraphField,
  tagField,
} from '@/domain/core/fields';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import { MAX_BODY_LENGTH, MAX_SUBJECT_LENGTH } from '@/domain/messages/types';

import { MAX_RULES, MAX_STEPS } from './content';
import { DELAY_UNITS, EVENT_TRIGGERS, STEP_CHANNELS } from './types';

const tagShape = { kind: choiceField(['tag']), tag: tagField() };
const stageShape = { kind: choiceField(['stage']), stage: choiceField(STAGES) };

export const traitSchema = lazy((trait) =>
  trait?.kind === 'tag' ? object(tagShape) : object(stageShape),
);

const conditionSchema = lazy((condition) => {
  const has = boolean().required();
  return condition?.kind === 'tag'
    ? object({ ...tagShape, has })
    : object({ ...stageShape, has })
        .nullable()
        .default(null);
});

const triggerSchema = lazy((trigger) =>
  trigger?.kind === 'tag'
    ? object(tagShape)
    : object({ kind: choiceField(EVENT_TRIGGERS), eventId: idField() }),
);

const goalSchema = lazy((goal) => {
  if (goal?.kind === 'tag') return object(tagShape);
  if (goal?.kind === 'stage') return object(stageShape);
  return goal?.kind === 'registered'
    ? object({ kind: choiceField(['registered']), eventId: idField() })
    : object({ kind: choiceField(['bookedCall', 'paid']) });
});

const hourField = () => number().integer().min(0).max(24).required();

const stepSchema = object({
  id: idField().max(64),
  channel: choiceField(STEP_CHANNELS),
  delay: object({ amount: number().min(0).required(), unit: choiceField(DELAY_UNITS) }),
  subject: lineField(MAX_SUBJECT_LENGTH),
  body: paragraphField(MAX_BODY_LENGTH.email),
  pageId: optionalIdField(),
  assigneeId: optionalIdField(),
  onlyIf: conditionSchema,
});

/** The shape of a draft. What a person may still have to put right is in `findProblems`. */
export const sequenceSchema = object({
  title: lineField(MAX_TITLE_LENGTH),
  steps: array(stepSchema)
    .max(MAX_STEPS, `Use at most ${MAX_STEPS} steps`)
    .default([])
    .test('distinct', 'Each step needs an id of its own', (steps) => {
      return new Set(steps.map((step) => step?.id)).size === steps.length;
    }),
  triggers: array(triggerSchema).max(MAX_RULES, `Use at most ${MAX_RULES} triggers`).default([]),
  goals: array(goalSchema).max(MAX_RULES, `Use at most ${MAX_RULES} goals`).default([]),
  allowsReentry: boolean().default(false),
  sendingHours: object({
    isOn: boolean().required(),
    from: hourField(),
    until: hourField(),
  }),
});
