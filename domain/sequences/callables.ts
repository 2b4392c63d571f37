import { boolean, object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import {
  choiceField,
  idField,
  instantField,
  lineField,
  optionalIdField,
  phoneField,
} from '@/domain/core/fields';
import { bodyField } from '@/domain/messages/callables';
import { MAX_SUBJECT_LENGTH } from '@/domain/messages/types';

import { traitSchema } from './schema';

const aboutSequence = object({ sequenceId: idField('Choose a sequence') });
const aboutEnrollment = object({ enrollmentId: idField() });

/** With no `startsAt` it starts now. */
const enrollmentRequest = aboutSequence.shape({
  requestId: idField(),
  startsAt: instantField().nullable().default(null),
});

export const sequenceCallables = {
  /** The first time, this also activates the sequence. */
  publishSequence: { access: 'member', input: aboutSequence, output: returns() },
  setSequenceActive: {
    access: 'member',
    input: aboutSequence.shape({ active: boolean().required() }),
    output: returns(),
  },
  deleteSequence: { access: 'member', input: aboutSequence, output: returns() },
  /** Without `replaces`, it is refused as `already-exists` if the form starts another sequence. */
  linkForm: {
    access: 'member',
    input: object({
      pageId: idField('Choose a page'),
      sequenceId: optionalIdField(),
      replaces: boolean().default(true),
    }),
    output: returns(),
  },
  /** An email goes to the caller's own address, and a text to `phone`. */
  sendStepTest: {
    access: 'member',
    input: object({
      testId: idField(),
      channel: choiceField(['email', 'sms']),
      phone: phoneField(),
      subject: lineField(MAX_SUBJECT_LENGTH),
      body: bodyField(),
    }),
    output: returns(),
  },
  enrollContact: {
    access: 'member',
    input: enrollmentRequest.shape({ contactId: idField('Choose a contact') }),
    output: returns(),
  },
  enrollGroup: {
    access: 'member',
    input: enrollmentRequest.shape({ group: traitSchema }),
    output: returns(),
  },
  stopEnrollment: { access: 'member', input: aboutEnrollment, output: returns() },
  continueEnrollment: { access: 'member', input: aboutEnrollment, output: returns() },
} as const satisfies CallableList;
