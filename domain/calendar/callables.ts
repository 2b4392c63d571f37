import { number, object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { choiceField, idField, instantField, paragraphField } from '@/domain/core/fields';

import { CALL_DURATIONS, OUTCOMES } from './types';

const CHOOSE_DURATION = 'Choose 15, 30, 45 or 60 minutes';

const notes = paragraphField(2000);
const aboutCall = { salesCallId: idField() };

export const bookingSchema = object({
  contactId: idField('Choose a contact'),
  memberId: idField('Choose a member'),
  startAt: instantField(),
  durationMin: number().required(CHOOSE_DURATION).oneOf(CALL_DURATIONS, CHOOSE_DURATION),
  notes,
});

export const outcomeSchema = object({ outcome: choiceField(OUTCOMES), notes });

export const calendarCallables = {
  bookSalesCall: { access: 'member', input: bookingSchema.shape(aboutCall), output: returns() },
  moveSalesCall: {
    access: 'member',
    input: bookingSchema.omit(['contactId']).shape(aboutCall),
    output: returns(),
  },
  removeSalesCall: { access: 'member', input: object(aboutCall), output: returns() },
  setSalesCallOutcome: {
    access: 'member',
    input: outcomeSchema.shape(aboutCall),
    output: returns(),
  },
} as const satisfies CallableList;
