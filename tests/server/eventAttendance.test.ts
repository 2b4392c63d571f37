import { afterAll, describe, expect, test } from 'vitest';

import { JOIN_URL, publishEvent } from '@/dev/server/events';
import { publishSequence } from '@/dev/server/sequences';
import { HOUR, MINUTE } from '@/domain/core/time';
import type { EventContent } from '@/domain/events/types';

import { addFollowUp, emailOf, startEvent, stopEvents, type TestEvent } from '../support/events';
import { email, text } from '../support/sequences';

async function startAtTheDoor(guests = ['Ann'], details?: Partial<EventContent>) {
  const event = await startEvent(details);
  await event.signUpInOrder(...guests);
  event.world.clock.set(event.startAt);
  return event;
}

async function setPresent(
  event: TestEvent,
  name: string,
  isPresent: boolean,
  at = event.world.clock.now(),
) {
  const registrationId = (await event.guest(name)).id;
  await event.business.member.call('setAttendance', {
    eventId: event.eventId,
    registrationId,
    isPresent,
    at,
  });
}

const finish = ({ business, eventId }: TestEvent) =>
  business.member.call('finishAttendance', { eventId });
const join = async (event: TestEvent, name: string) =>
  event.world.postForm(`${await event.ticketOf(name)}/join`);

afterAll(stopEvents);

describe.concurrent('the door', () => {
  test('of two devices that scan one ticket at once, only one lets it in', async () => {
    const event = await startAtTheDoor();

    const scans = await Promise.all([event.scan('Ann'), event.scan('Ann', event.business.owner)]);

    expect(scans.map(({ verdict }) => verdict).sort()).toEqual(['alreadyIn', 'welcome']);
    expect(await event.counts()).toMatchObject({ attended: 1, going: 0 });
  });

  test("another event's ticket checks nobody in", async () => {
    const event = await startAtTheDoor();
    const { eventId } = await publishEvent(event.business);
    const registrationId = (await event.guest('Ann')).id;

    const scan = await event.business.member.call('scanTicket', {
      eventId,
      registrationId,
      at: event.startAt,
    });

    expect(scan.verdict).toBe('otherEvent');
    expect(await event.statusOf('Ann')).toBe('going');
  });

  test('a check-in that is sent later keeps the time at which it was made', async () => {
    const event = await startAtTheDoor();
    event.world.clock.advance(5 * HOUR);

    await setPresent(event, 'Ann', true, event.startAt);

    expect(await event.guest('Ann')).toMatchObject({
      status: 'attended',
      attendedAt: event.startAt,
    });
  });

  test('a late check-in of someone who had cancelled is refused by name', async () => {
    const event = await startAtTheDoor();
    await event.cancel('Ann');

    await expect(setPresent(event, 'Ann', true)).rejects.toThrow('Ann had cancelled');
  });

  test('an undo that arrives late does not erase a newer check-in', async () => {
    const event = await startAtTheDoor();
    await event.scan('Ann');

    await setPresent(event, 'Ann', false, event.startAt - MINUTE);

    expect(await event.statusOf('Ann')).toBe('attended');
  });

  test('a walk-in is checked in at once, and gets no confirmation', async () => {
    const event = await startAtTheDoor();
    const { business, eventId } = event;

    await business.member.call('addWalkIn', { eventId, name: 'Cai', email: 'cai@example.com' });

    expect(await event.statusOf('Cai')).toBe('attended');
    expect(await event.subjectsQueuedFor('Cai')).toEqual([]);
  });

  test('a walk-in is refused when every seat is taken', async () => {
    const { business, eventId } = await startAtTheDoor(['Ann'], { capacity: 1 });

    const adding = business.member.call('addWalkIn', {
      eventId,
      name: 'Cai',
      email: 'cai@example.com',
    });

    await expect(adding).rejects.toThrow('Event full');
  });

  test('someone who came off the waitlist can be recorded afterwards, given a seat', async () => {
    const event = await startAtTheDoor(['Ann', 'Ben'], { capacity: 1, hasWaitlist: true });
    const { eventId, contactId } = await event.guest('Ben');
    event.world.clock.set(event.endAt);
    await event.change({ capacity: 2 });

    await event.business.member.call('addGuest', { eventId, contactId });

    expect(await event.statusOf('Ben')).toBe('attended');
  });
});

describe.concurrent('joining online', () => {
  test('long before the start, Join leads to the link and marks nothing', async () => {
    const event = await startEvent();
    await event.signUp('Ann');

    expect((await join(event, 'Ann')).headers.get('location')).toBe(JOIN_URL);
    expect(await event.statusOf('Ann')).toBe('going');
  });

  test('Join works for half an hour past the end, in case the webinar runs over', async () => {
    const event = await startAtTheDoor();
    const destinationAt = async (time: number) => {
      event.world.clock.set(time);
      return (await join(event, 'Ann')).headers.get('location');
    };

    expect(await destinationAt(event.endAt + 29 * MINUTE)).toBe(JOIN_URL);
    expect(await destinationAt(event.endAt + 30 * MINUTE)).toBe(await event.ticketOf('Ann'));
  });

  test('someone on the waitlist does not get the link', async () => {
    const event = await startAtTheDoor(['Ann', 'Ben'], { capacity: 1, hasWaitlist: true });

    expect((await join(event, 'Ben')).headers.get('location')).toBe(await event.ticketOf('Ben'));
  });

  test('a mail scanner that opens every personal address changes nothing', async () => {
    const event = await startAtTheDoor();
    const ticket = await event.ticketOf('Ann');

    for (const path of ['', '/join', '/cancel', '/event.ics'])
      await event.world.fetch(ticket + path);

    expect(await event.statusOf('Ann')).toBe('going');
  });

  test("one guest's link cannot be turned into another's", async () => {
    const event = await startAtTheDoor(['Ann', 'Ben']);
    const [ann, ben] = await Promise.all([event.guest('Ann'), event.guest('Ben')]);

    const response = await event.world.fetch((await event.ticketOf('Ann')).replace(ann.id, ben.id));

    expect(response.status).toBe(404);
  });
});

describe.concurrent('the follow-up', () => {
  test('those who came and those who did not get different ones', async () => {
    const event = await startAtTheDoor(['Ann', 'Ben']);
    await event.world.deliver();
    await addFollowUp(event, 'attended', 'Thanks for coming to {{event_title}}');
    await addFollowUp(event, 'didNotAttend', 'We missed you');
    await event.scan('Ann');

    await finish(event);
    await event.world.runMinuteJobs();

    expect(event.subjectsTo('Ann').slice(1)).toEqual(['Thanks for coming to Open day']);
    expect(event.subjectsTo('Ben').slice(1)).toEqual(['We missed you']);
  });

  test('nobody is told that they were missed until attendance is finished', async () => {
    const event = await startAtTheDoor();
    await addFollowUp(event, 'didNotAttend', 'We missed you');

    await event.runChoresAt(event.endAt + 48 * HOUR);

    expect(await event.business.list('enrollments')).toEqual([]);
  });

  test('the organiser is prompted once when the event ends', async () => {
    const event = await startAtTheDoor();

    await event.sendDueAt(event.endAt);
    await event.sendDueAt(event.endAt + MINUTE);

    expect(event.subjectsTo('Owner')).toEqual(['Who came to Open day?']);
  });

  test('checking in, undoing it and checking in again starts it once', async () => {
    const event = await startAtTheDoor();
    await addFollowUp(event, 'attended', 'Thanks');

    for (const isPresent of [true, false, true]) await setPresent(event, 'Ann', isPresent);

    expect(await event.business.list('enrollments')).toHaveLength(1);
  });

  test('a late check-in stops the one for no-shows, even after an earlier one was undone', async () => {
    const event = await startAtTheDoor();
    const { business, eventId } = event;
    await publishSequence(business, {
      steps: [email('missed', 2)],
      triggers: [{ kind: 'didNotAttend', eventId }],
    });
    for (const isPresent of [true, false]) await setPresent(event, 'Ann', isPresent);
    await finish(event);

    await setPresent(event, 'Ann', true);

    expect(await business.list('enrollments')).toMatchObject([{ status: 'stopped' }]);
  });

  test("consent that was given beside another number sends no text to the contact's own", async () => {
    const event = await startAtTheDoor([]);
    const { business, eventId } = event;
    const { phone } = await business.addContact({ email: emailOf('Ann') });
    await publishSequence(business, {
      steps: [text('Thanks')],
      triggers: [{ kind: 'attended', eventId }],
    });
    await event.signUp('Ann', { phone: '+14155550132', smsConsent: 'on' });

    await event.scan('Ann');

    expect(await business.list('messages', { address: phone })).toEqual([]);
  });

  test('attendance cannot be finished before the start', async () => {
    await expect(finish(await startEvent())).rejects.toThrow('This event has not started yet');
  });
});

test.concurrent('registration, cancellation and attendance are on the timeline', async () => {
  const event = await startAtTheDoor();
  await event.cancel('Ann');
  await event.signUp('Ann');
  await event.scan('Ann');

  const { contactId } = await event.guest('Ann');
  const timeline = await event.business.list('activities', { contactId });

  expect(timeline.map(({ title }) => title)).toEqual([
    'Registered for Open day',
    'Cancelled registration for Open day',
    'Registered for Open day',
    'Attended Open day',
  ]);
});
