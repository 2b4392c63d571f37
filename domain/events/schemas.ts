import { boolean, number, object, type TestContext } from 'yup';

import { contactSchema } from '@/domain/contacts/callables';
import {
  choiceField,
  idField,
  instantField,
  lineField,
  paragraphField,
  timeZoneField,
  webLinkField,
} from '@/domain/core/fields';
import { formatCount } from '@/domain/core/text';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import { bodyField } from '@/domain/messages/callables';
import { MAX_SUBJECT_LENGTH } from '@/domain/messages/types';
import { fieldsIn, mergeTag, unknownFieldsIn } from '@/domain/sequences/mergeFields';

import { GUEST_MERGE_FIELDS } from './notices';
import { EVENT_FORMATS, GUEST_CHANNELS, GUEST_STATUSES } from './types';

export const MAX_CAPACITY = 20_000;
const MAX_DESCRIPTION_LENGTH = 4000;
const MAX_VENUE_LENGTH = 200;
const MAX_REMINDER_LENGTH = 600;

function hasOnlyGuestFields(text: string | undefined = '', { createError }: TestContext) {
  const unavailable = fieldsIn(text).filter(({ field }) => !GUEST_MERGE_FIELDS.includes(field));
  const [wrong] = [...unknownFieldsIn(text), ...unavailable.map(({ field }) => mergeTag(field))];
  return !wrong || createError({ message: () => `${wrong} is not a field that can be filled in` });
}

function capacityField() {
  const message = 'Enter a whole number of seats, or leave this empty';
  return number()
    .typeError(message)
    .integer(message)
    .min(1, message)
    .max(MAX_CAPACITY, `Use at most ${formatCount(MAX_CAPACITY)} seats`)
    .nullable()
    .default(null);
}

const reminderSchema = object({
  isOn: boolean().required(),
  message: paragraphField(MAX_REMINDER_LENGTH).when('isOn', ([isOn], field) =>
    isOn ? field.required('Write the reminder, or switch it off').test(hasOnlyGuestFields) : field,
  ),
});

const pixels = number().integer().positive().required();

export const eventSchema = object({
  title: lineField(MAX_TITLE_LENGTH).required('Add a title'),
  description: paragraphField(MAX_DESCRIPTION_LENGTH),
  cover: object({ id: idField(), width: pixels, height: pixels }).nullable().default(null),
  startAt: instantField(),
  endAt: instantField().test(
    'order',
    'The end must be after the start',
    (endAt, { parent }) => endAt > parent.startAt,
  ),
  timezone: timeZoneField(),
  format: choiceField(EVENT_FORMATS),
  joinUrl: webLinkField().when('format', ([format], field) =>
    format === 'online' ? field.required('Add the join link') : field.transform(() => null),
  ),
  venue: lineField(MAX_VENUE_LENGTH).when('format', ([format], field) =>
    format === 'inPerson' ? field.required('Add the venue') : field.transform(() => ''),
  ),
  capacity: capacityField(),
  closesAt: instantField()
    .nullable()
    .default(null)
    .test(
      'order',
      'Sign-ups must close by the end of the event',
      (closesAt, { parent }) => closesAt === null || closesAt <= parent.endAt,
    ),
  hasWaitlist: boolean().default(false),
  reminders: object({ day: reminderSchema, hour: reminderSchema }),
  carryOver: object({
    eventId: idField(),
    address: boolean().required(),
    sequences: boolean().required(),
  })
    .nullable()
    .default(null),
});

export const walkInSchema = contactSchema.pick(['name', 'phone', 'email']);

export const groupMessageSchema = object({
  group: choiceField(GUEST_STATUSES),
  channel: choiceField(GUEST_CHANNELS),
  subject: lineField(MAX_SUBJECT_LENGTH).when('channel', ([channel], field) =>
    channel === 'email' ? field.required('Add a subject').test(hasOnlyGuestFields) : field,
  ),
  body: bodyField().when('channel', (_channel, field) => field.test(hasOnlyGuestFields)),
});
