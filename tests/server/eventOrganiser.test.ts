import { afterAll, describe, expect, test } from 'vitest';

import { publishEvent, saveEvent } from '@/dev/server/events';
import { DAY, HOUR } from '@/domain/core/time';
import { repeatOf } from '@/domain/events/content';
import { statusOf } from '@/domain/pages/status';

import { addFollowUp, emailOf, startEvent, stopEvents, type TestEvent } from '../support/events';

const QUESTION = {
  id: 'diet',
  kind: 'short',
  label: 'Diet',
  isRequired: false,
  options: '',
} as const;

async function publishRepeatOf({ world, business, eventId, endAt }: TestEvent) {
  world.clock.set(endAt + DAY);
  const repeat = repeatOf(await business.get('events', eventId), world.clock.now());
  return publishEvent(business, { ...repeat, title: 'Second open day' });
}

/** Copies one guest, which is far quicker than signing up a crowd. */
async function fillGuestList({ world, business, signUp, guest }: TestEvent, length: number) {
  await signUp('Ann');
  const first = await guest('Ann');
  const registrations = world.server.db.collection(`workspaces/${business.id}/registrations`);
  const batch = world.server.db.batch();
  for (let place = 2; place <= length; place += 1) {
    const id = `guest${place}`;
    batch.set(registrations.doc(id), { ...first, id, place, email: emailOf(id) });
  }
  await batch.commit();
}

afterAll(stopEvents);

describe.concurrent('publishing', () => {
  test('edits stay in the draft until they are published', async () => {
    const event = await startEvent();

    await saveEvent(event.business, event.eventId, { format: 'inPerson', venue: 'Town hall' });
    expect(await event.pageText()).not.toContain('Town hall');

    await event.change({});
    expect(await event.pageText()).toContain('Town hall');
  });

  test('a new title renames the page, which stays published at its address', async () => {
    const { business, eventId, change, signUp } = await startEvent();

    await change({ title: 'Open house' });
    await signUp('Ann');

    const page = await business.get('pages', eventId);
    expect([page.content.title, statusOf(page)]).toEqual(['Open house', 'published']);
    expect(await business.list('contacts')).toMatchObject([{ source: 'Open house' }]);
  });

  test('an event cannot be moved into the past', async () => {
    const event = await startEvent();
    const endAt = event.world.clock.now();

    await expect(event.change({ startAt: endAt - HOUR, endAt })).rejects.toThrow('still to come');
  });

  test('only its owner can publish, cancel or delete an event', async () => {
    const { business, eventId } = await startEvent();

    for (const name of ['publishEvent', 'cancelEvent', 'deleteEvent'] as const) {
      await expect(business.member.call(name, { eventId })).rejects.toThrow(
        'Only the member who owns',
      );
    }
  });

  test('deleting an event takes its page down', async () => {
    const { world, business, eventId, url } = await startEvent();

    await business.owner.call('deleteEvent', { eventId });

    expect((await world.fetch(url)).status).toBe(404);
  });

  test('an event with guests cannot be deleted', async () => {
    const { business, eventId, signUp } = await startEvent();
    await signUp('Ann');

    await expect(business.owner.call('deleteEvent', { eventId })).rejects.toThrow(
      'cancel this event',
    );
  });
});

describe.concurrent('a duplicate of a past event', () => {
  test('gets the sign-ups that come to the old address', async () => {
    const event = await startEvent();
    const repeat = await publishRepeatOf(event);

    await event.signUp('Ann');

    expect(await event.business.list('registrations')).toMatchObject([{ eventId: repeat.eventId }]);
  });

  test("starts the old event's sequences", async () => {
    const event = await startEvent();
    await addFollowUp(event, 'registered', 'Get ready for {{event_title}}');
    await publishRepeatOf(event);

    await event.signUp('Ann');

    expect(await event.subjectsQueuedFor('Ann')).toContain('Get ready for Second open day');
  });

  test('follows up a guest who missed both, once for each', async () => {
    const event = await startEvent();
    const { member } = event.business;
    await addFollowUp(event, 'didNotAttend', 'Missed {{event_title}}');
    await event.signUp('Ann');
    event.world.clock.set(event.endAt);
    await member.call('finishAttendance', { eventId: event.eventId });
    await event.world.deliver();
    const { eventId, endAt } = await publishRepeatOf(event);
    await event.world.runMinuteJobs();
    await event.signUp('Ann');
    event.world.clock.set(endAt);

    await member.call('finishAttendance', { eventId });

    const subjects = await event.subjectsQueuedFor('Ann');
    const followUps = subjects.filter((subject) => subject.startsWith('Missed'));
    expect(followUps).toEqual(['Missed Open day', 'Missed Second open day']);
  });
});

describe.concurrent('the guest list', () => {
  test('any member can add a contact, even after sign-ups have closed', async () => {
    const event = await startEvent();
    await event.change({ closesAt: event.world.clock.now() });
    const { id: contactId } = await event.business.addContact({ email: emailOf('Ann') });

    await event.business.member.call('addGuest', { eventId: event.eventId, contactId });

    expect(await event.statusOf('Ann')).toBe('going');
  });

  test('its export has a column for each question, in which no answer is a formula', async () => {
    const { business, eventId, signUp } = await startEvent({}, { questions: [QUESTION] });
    await signUp('Ann', { 'question-diet': '=1+1' });

    const csv = await business.member.call('exportGuests', { eventId });

    expect(csv.trim().split('\r\n')).toEqual([
      '"Name","Email","Phone","Status","Registered","Checked in","Diet"',
      `"Ann","ann@example.com",,"Going","2030-01-15 10:00",,"'=1+1"`,
    ]);
  });

  test('reminders follow an address that a member has corrected', async () => {
    const event = await startEvent();
    await event.signUpInOrder('Ann');
    const { contactId } = await event.guest('Ann');

    await event.business.addContact({ contactId, name: 'Anne', email: emailOf('Anne') });
    await event.runChoresAt(event.startAt - DAY);

    expect(await event.subjectsQueuedFor('Anne')).toEqual(['Tomorrow: Open day']);
  });

  test('merging two guests frees one seat, and the survivor stays registered', async () => {
    const event = await startEvent();
    await event.signUpInOrder('Ann', 'Annie');
    const [ann, annie] = await Promise.all([event.guest('Ann'), event.guest('Annie')]);

    await event.business.owner.call('mergeContacts', {
      contactId: ann.contactId,
      survivorId: annie.contactId,
    });
    await event.signUp('Annie');

    expect(await event.counts()).toMatchObject({ going: 1 });
    expect(await event.business.list('registrations')).toMatchObject([
      { contactId: annie.contactId },
    ]);
  });

  test('a purged contact is gone from the list and from its counts', async () => {
    const event = await startEvent();
    await event.signUpInOrder('Ann');
    await event.business.owner.call('deleteContact', {
      contactId: (await event.guest('Ann')).contactId,
    });

    event.world.clock.advance(31 * DAY);
    await event.world.runHourlyJobs();

    expect(await event.business.list('registrations')).toEqual([]);
    expect(await event.counts()).toMatchObject({ going: 0, cancelled: 0 });
  });

  test('a mailing reaches everyone on a list that takes several commits', async () => {
    const event = await startEvent();
    await fillGuestList(event, 105);

    await event.runChoresAt(event.startAt - DAY);

    const reminders = await event.business.list('messages', { subject: 'Tomorrow: Open day' });
    expect(new Set(reminders.map(({ address }) => address)).size).toBe(105);
  });
});
