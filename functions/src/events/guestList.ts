import type { InputOf } from '@/domain/callables';
import type { Contact } from '@/domain/contacts/types';
import { Refusal } from '@/domain/core/refusal';
import { detailsOfContact } from '@/domain/events/registration';
import { emptySeats, EVENT_FULL, holdsSeat, isOn, seatsForNewcomers } from '@/domain/events/seats';
import type { LiveEvent } from '@/domain/events/types';
import { NO_BUSINESS_NUMBER } from '@/domain/messages/reachability';

import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { doc, read, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { admitContact } from '../intake/admitContact';
import { connected } from '../providers/providerError';
import { cancelRegistration } from './cancelRegistration';
import { startChore } from './chores/run';
import { choreDoc, newChore, type Task } from './chores/schedule';
import { moveGuest } from './moveGuest';
import { readLiveEvent, readUncancelledEvent } from './records';
import { register, type Application } from './register';
import { ticketUrlOf } from './ticketLinks';

/** A member can add someone after sign-ups have closed, but never beyond the capacity. */
async function addByHand(
  caller: Caller,
  event: LiveEvent,
  contact: Contact,
  statusIn: Application['statusIn'],
) {
  const how = `Added by ${caller.member.displayName}`;
  const details = detailsOfContact(contact);
  const registered = await register(caller, event, { contact, details, statusIn, how });
  if (registered) return registered;
  throw new Refusal('resource-exhausted', `${EVENT_FULL}. Cancel a guest, or raise the capacity`);
}

async function addAsPresent(caller: Caller, event: LiveEvent, contact: Contact) {
  const hasRoom = (current: LiveEvent) =>
    (isOn(current, caller.now()) ? seatsForNewcomers(current) : emptySeats(current)) > 0;
  const { registration } = await addByHand(caller, event, contact, (current) =>
    hasRoom(current) ? 'attended' : null,
  );
  const { before, hasMoved } = await moveGuest(caller, registration.id, {
    from: ['going', 'noShow', 'waiting'],
    to: 'attended',
    onlyIf: (current, { status }) => holdsSeat(status) || hasRoom(current),
    patch: { attendedAt: caller.now() },
    entry: { verb: 'Attended', detail: `Checked in by ${caller.member.displayName}` },
  });
  if (!hasMoved && before.status === 'waiting') {
    throw new Refusal('resource-exhausted', `${EVENT_FULL}. ${contact.name} is on the waitlist`);
  }
}

export async function addWalkIn(caller: Caller, { eventId, ...person }: InputOf<'addWalkIn'>) {
  const event = (await readUncancelledEvent(caller, eventId)).data();
  const arrival = { ...person, source: event.title };
  const { contact } = await atomically(caller, (changes) => admitContact(caller, changes, arrival));
  await addAsPresent(caller, event, contact);
}

/** Once the event is over, adding someone says that they came. */
export async function addGuest(caller: Caller, { eventId, contactId }: InputOf<'addGuest'>) {
  const event = (await readUncancelledEvent(caller, eventId)).data();
  const contact = (await readContact(caller, contactId)).data();
  if (!isOn(event, caller.now())) {
    await addAsPresent(caller, event, contact);
    return { status: 'attended' } as const;
  }
  const { registration } = await addByHand(caller, event, contact, (current) => {
    if (!isOn(current, caller.now())) return null;
    if (seatsForNewcomers(current) > 0) return 'going';
    return current.hasWaitlist ? 'waiting' : null;
  });
  return { status: registration.status };
}

function readRegistration(caller: Caller, registrationId: string) {
  return readExisting(doc(caller, 'registrations', registrationId), 'registration');
}

export async function cancelGuest(caller: Caller, { registrationId }: InputOf<'cancelGuest'>) {
  const registration = (await readRegistration(caller, registrationId)).data();
  const event = (await readUncancelledEvent(caller, registration.eventId)).data();
  if (!isOn(event, caller.now())) throw new Refusal('failed-precondition', 'This event has ended');
  if (registration.status === 'attended') {
    throw new Refusal('failed-precondition', 'They are checked in. Undo that first');
  }
  await cancelRegistration(caller, registration, `By ${caller.member.displayName}`);
}

export async function getTicketLink(caller: Caller, { registrationId }: InputOf<'getTicketLink'>) {
  return ticketUrlOf(caller, (await readRegistration(caller, registrationId)).id);
}

export async function messageGuests(caller: Caller, input: InputOf<'messageGuests'>) {
  const { eventId, messageId, group, channel, subject, body } = input;
  await readLiveEvent(caller, eventId);
  if (channel === 'email') connected(caller.providers.mailer, 'Email');
  if (channel === 'sms' && !caller.workspace.centralNumber) {
    throw new Refusal('failed-precondition', NO_BUSINESS_NUMBER);
  }
  const notice = { label: 'To guests', subject, texts: { [channel]: body }, calendar: null };
  const task: Task = { kind: 'message', messageId, group, notice, memberId: caller.member.id };
  await atomically(caller, async (changes) => {
    const isRepeat = (await read(choreDoc(caller, eventId, task))).exists;
    if (!isRepeat) changes.create(choreDoc(caller, eventId, task), newChore(caller, eventId, task));
  });
  await startChore(caller, eventId, task);
}
