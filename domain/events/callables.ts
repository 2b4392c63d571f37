import { boolean, object } from 'yup';

import { returns, type CallableList } from '@/domain/core/callable';
import { idField, instantField } from '@/domain/core/fields';

import type { DoorGuest, Scan } from './attendance';
import { groupMessageSchema, walkInSchema } from './schemas';
import type { GuestStatus } from './types';

const aboutEvent = { eventId: idField() };
const aboutGuest = { registrationId: idField() };

export const eventCallables = {
  /** Publishes the event with its page. This and the next two are for the event's owner. */
  publishEvent: { access: 'member', input: object(aboutEvent), output: returns() },
  cancelEvent: { access: 'member', input: object(aboutEvent), output: returns() },
  deleteEvent: { access: 'member', input: object(aboutEvent), output: returns() },

  addGuest: {
    access: 'member',
    input: object({ ...aboutEvent, contactId: idField('Choose a contact') }),
    output: returns<{ status: GuestStatus }>(),
  },
  addWalkIn: { access: 'member', input: walkInSchema.shape(aboutEvent), output: returns() },
  cancelGuest: { access: 'member', input: object(aboutGuest), output: returns() },
  getTicketLink: { access: 'member', input: object(aboutGuest), output: returns<string>() },
  exportGuests: { access: 'member', input: object(aboutEvent), output: returns<string>() },
  messageGuests: {
    access: 'member',
    input: groupMessageSchema.shape({ ...aboutEvent, messageId: idField() }),
    output: returns(),
  },

  scanTicket: {
    access: 'member',
    input: object({ ...aboutEvent, ...aboutGuest, at: instantField() }),
    output: returns<Scan>(),
  },
  /** Goes through the outbox, so `at` can be long ago and the call can come twice. */
  setAttendance: {
    access: 'member',
    input: object({
      ...aboutEvent,
      ...aboutGuest,
      isPresent: boolean().required(),
      at: instantField(),
    }),
    output: returns(),
  },
  getDoorList: { access: 'member', input: object(aboutEvent), output: returns<DoorGuest[]>() },
  finishAttendance: { access: 'member', input: object(aboutEvent), output: returns() },
} as const satisfies CallableList;
