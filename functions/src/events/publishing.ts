import type { InputOf } from '@/domain/callables';
import { parseInput } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { countOf } from '@/domain/core/text';
import { changeOfPlan } from '@/domain/events/content';
import { eventSchema } from '@/domain/events/schemas';
import { isOn, NO_GUESTS, seatsTaken } from '@/domain/events/seats';
import type { CarryOver, EventDetails, LiveEvent } from '@/domain/events/types';

import { atomically, type Changes } from '../core/changes';
import { doc, exists, read, readData } from '../core/documents';
import type { Caller } from '../core/server';
import { readOwnDraft } from '../drafts/drafts';
import { erasePage } from '../pages/deletion';
import { stagePublishing } from '../pages/publishing';
import { carrySequencesOver } from '../sequences/carryOver';
import { startChore } from './chores/run';
import { scheduleChore, scheduleReminders, type Task } from './chores/schedule';
import { readLiveEvent } from './records';
import { renamePage } from './renamePage';

function refuse(message: string, field?: string): never {
  throw new Refusal('failed-precondition', message, field ? { field } : {});
}

function hasNewTimes(before: LiveEvent | undefined, after: EventDetails): boolean {
  return before?.startAt !== after.startAt || before.endAt !== after.endAt;
}

function checkChanges(before: LiveEvent, details: EventDetails) {
  const taken = seatsTaken(before.counts);
  if (before.cancelledAt !== null) refuse('This event was cancelled. Duplicate it to run it again');
  if (before.attendanceFinishedAt !== null && hasNewTimes(before, details)) {
    refuse('This event has taken place. Duplicate it to run it again', 'startAt');
  }
  if (details.capacity !== null && details.capacity < taken) {
    refuse(`The capacity can't go below the ${countOf(taken, 'seat')} taken`, 'capacity');
  }
}

function firstPublication(caller: Caller, id: string, details: EventDetails): LiveEvent {
  return {
    ...details,
    id,
    counts: NO_GUESTS,
    lastPlace: 0,
    version: 0,
    isPast: false,
    cancelledAt: null,
    attendanceFinishedAt: null,
    publishedAt: caller.now(),
  };
}

/** Stages the live event, and returns the chores that are due at once. */
async function stageEvent(caller: Caller, changes: Changes, id: string, details: EventDetails) {
  const seen = await read(doc(caller, 'liveEvents', id));
  const before = seen.data();
  if (before) checkChanges(before, details);
  const event = before ? { ...before, ...details } : firstPublication(caller, id, details);

  if (before && before.title !== event.title) {
    await renamePage(caller, changes, before, event.title);
  }
  if (hasNewTimes(before, details)) {
    if (event.endAt <= caller.now()) refuse('Choose a time that is still to come', 'startAt');
    event.isPast = false;
    scheduleReminders(caller, changes, event);
    scheduleChore(caller, changes, id, { kind: 'end' }, event.endAt);
  }
  const tasks: Task[] = [];
  const change = before && changeOfPlan(before, details);
  if (change) {
    event.version += 1;
    tasks.push({ kind: 'announceChange', change, lastPlace: event.lastPlace });
  }
  if (event.counts.waiting > 0) tasks.push({ kind: 'fillSeats' });
  for (const task of tasks) scheduleChore(caller, changes, id, task);
  changes.setSeen(seen, event);
  return tasks;
}

/** Whose address the event takes. One that a teammate is still using is not up for taking. */
async function addressGiver(caller: Caller, carryOver: CarryOver | null) {
  if (!carryOver?.address) return undefined;
  const [page, event] = await Promise.all([
    readData(doc(caller, 'pages', carryOver.eventId)),
    readData(doc(caller, 'liveEvents', carryOver.eventId)),
  ]);
  const advice = 'Edit this event, and switch off “Take over its web address”';
  if (!event || !page?.live?.isPublished) {
    refuse(`The earlier event no longer has a web address. ${advice}`);
  }
  if (isOn(event, caller.now()) && page.ownerId !== caller.member.id) {
    refuse(`${event.title} is still using its web address. ${advice}`);
  }
  return event.id;
}

export async function publishEvent(caller: Caller, { eventId }: InputOf<'publishEvent'>) {
  const tasks = await atomically(caller, async (changes) => {
    const draft = await readOwnDraft(caller, 'events', eventId);
    const { content, revision, live } = draft.data();
    const { carryOver: wanted, ...details } = parseInput(eventSchema, content);
    const carryOver = live ? null : wanted;

    const dueTasks = await stageEvent(caller, changes, eventId, details);
    changes.updateSeen(draft, { live: { revision } });
    // From then on the page is published from its own editor, so its edits never go out unasked.
    if (!live) {
      const takesSlugFrom = await addressGiver(caller, carryOver);
      await stagePublishing(caller, changes, eventId, { takesSlugFrom });
    }
    if (carryOver?.sequences) {
      await carrySequencesOver(caller, changes, {
        fromEventId: carryOver.eventId,
        toEventId: eventId,
      });
    }
    return dueTasks;
  });
  for (const task of tasks) await startChore(caller, eventId, task);
}

export async function cancelEvent(caller: Caller, { eventId }: InputOf<'cancelEvent'>) {
  const task: Task = { kind: 'announceCancellation' };
  await atomically(caller, async (changes) => {
    await readOwnDraft(caller, 'events', eventId);
    const seen = await readLiveEvent(caller, eventId);
    const event = seen.data();
    if (event.cancelledAt !== null) return;
    if (!isOn(event, caller.now())) refuse('This event has already ended');
    changes.updateSeen(seen, { cancelledAt: caller.now(), version: event.version + 1 });
    scheduleChore(caller, changes, eventId, task);
  });
  await startChore(caller, eventId, task);
}

export async function deleteEvent(caller: Caller, { eventId }: InputOf<'deleteEvent'>) {
  await atomically(caller, async (changes) => {
    changes.deleteSeen(await readOwnDraft(caller, 'events', eventId));
    const seen = await read(doc(caller, 'liveEvents', eventId));
    if (!exists(seen)) return;
    if (seen.data().lastPlace > 0) refuse('People have signed up, so cancel this event instead');
    changes.deleteSeen(seen);
  });
  if (await readData(doc(caller, 'pages', eventId))) await erasePage(caller, eventId);
}
