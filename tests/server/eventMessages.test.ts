import { afterAll, describe, expect, test } from 'vitest';

import { JOIN_URL } from '@/dev/server/events';
import { DAY, HOUR, instantAt, MINUTE } from '@/domain/core/time';
import { DEFAULT_REMINDERS } from '@/domain/events/reminders';

import { emailOf, parseCalendar, startEvent, stopEvents } from '../support/events';

const PHONE = '+14155550132';
const CONFIRMATION = "You're registered: Open day";
const DAY_REMINDER = 'Tomorrow: Open day';
const HOUR_REMINDER = 'In an hour: Open day';

async function startWithAnn(...options: Parameters<typeof startEvent>) {
  const event = await startEvent(...options);
  await event.signUp('Ann');
  await event.world.deliver();
  return event;
}

afterAll(stopEvents);

describe.concurrent('confirmations', () => {
  test('with consent, the personal link comes by text too', async () => {
    const event = await startEvent();

    await event.signUp('Ann', { phone: PHONE, smsConsent: 'on' });
    await event.world.deliver();

    expect(event.world.lastSentTo(PHONE).text).toContain(await event.ticketOf('Ann'));
  });

  test('without consent, no text is even queued', async () => {
    const event = await startEvent();

    await event.signUp('Ann', { phone: PHONE });

    expect(await event.business.list('messages', { channel: 'sms' })).toEqual([]);
  });

  test('a form that asks for no phone keeps the consent that the contact gave before', async () => {
    const fields = { name: 'required', email: 'required', phone: 'off' } as const;
    const event = await startEvent({}, { fields });
    const contact = await event.business.addContact({ email: emailOf('Ann'), phone: PHONE });
    await event.business.put('contacts', { ...contact, smsConsent: 'given' });

    await event.signUp('Ann');

    expect(await event.business.list('messages', { address: PHONE })).toHaveLength(1);
  });

  test('no message and no calendar file holds the join link', async () => {
    const event = await startEvent();

    await event.signUp('Ann');

    expect(JSON.stringify(await event.business.list('messages'))).not.toContain(JOIN_URL);
  });
});

describe.concurrent('calendar files', () => {
  test('2027-03-15 17:00 in Los Angeles starts at 2027-03-16T00:00Z and has an end', async () => {
    const timezone = 'America/Los_Angeles';
    const startAt = instantAt('2027-03-15', timezone, '17:00');
    const event = await startEvent({ timezone, startAt, endAt: startAt + HOUR });
    await event.signUp('Ann');

    const file = await event.world.fetch(`${await event.ticketOf('Ann')}/event.ics`);

    expect(file.headers.get('content-type')).toContain('text/calendar');
    expect(parseCalendar(await file.text())).toMatchObject({
      start: '2027-03-16T00:00:00.000Z',
      end: '2027-03-16T01:00:00.000Z',
    });
  });

  test('a long title and a venue with special characters come back as they were typed', async () => {
    const title =
      'Roses, thorns; and a \\ backslash 🌹🌹🌹 with crème brûlée for everyone who stays to the end';
    const venue = 'Hall 2; "The Annex", END:VEVENT';
    const event = await startWithAnn({ title, venue, format: 'inPerson' });

    expect(await event.calendarsOf('Ann')).toMatchObject([{ summary: title, location: venue }]);
  });

  test('a new time updates the same calendar entry', async () => {
    const event = await startWithAnn();

    await event.change({ startAt: event.startAt + DAY, endAt: event.endAt + DAY });

    const [first, second] = await event.calendarsOf('Ann');
    const start = new Date(event.startAt + DAY).toISOString();
    expect(second).toMatchObject({ uid: first?.uid, method: 'REQUEST', sequence: 1, start });
  });

  test('cancelling the event removes the calendar entry', async () => {
    const event = await startWithAnn();

    await event.business.owner.call('cancelEvent', { eventId: event.eventId });

    const [first, second] = await event.calendarsOf('Ann');
    expect(second).toMatchObject({
      uid: first?.uid,
      method: 'CANCEL',
      status: 'CANCELLED',
      sequence: 1,
    });
  });
});

describe.concurrent('reminders', () => {
  test('each goes once, however many jobs run at once', async () => {
    const event = await startWithAnn();

    for (const lead of [DAY, HOUR]) {
      event.world.clock.set(event.startAt - lead);
      await Promise.all([event.world.runMinuteJobs(), event.world.runMinuteJobs()]);
    }

    expect(event.subjectsTo('Ann')).toEqual([CONFIRMATION, DAY_REMINDER, HOUR_REMINDER]);
  });

  test("an edited reminder has the organiser's words and still the personal link", async () => {
    const day = { isOn: true, message: 'Bring gloves, {{first_name}}!' };
    const event = await startWithAnn({ reminders: { ...DEFAULT_REMINDERS, day } });

    await event.sendDueAt(event.startAt - DAY);

    const { text } = event.world.lastSentTo(emailOf('Ann'));
    expect(text).toContain('Bring gloves, Ann!');
    expect(text).toContain(await event.ticketOf('Ann'));
  });

  test('one that is switched off does not go', async () => {
    const event = await startEvent();
    await event.signUp('Ann');
    await event.change({ reminders: { ...DEFAULT_REMINDERS, day: { isOn: false, message: '' } } });

    await event.runChoresAt(event.startAt - DAY);

    expect(await event.subjectsQueuedFor('Ann')).toEqual([CONFIRMATION]);
  });

  test('one that was already past at sign-up does not go', async () => {
    const event = await startEvent();
    event.world.clock.set(event.startAt - DAY + MINUTE);
    await event.signUp('Ann');

    await event.runChoresAt(event.world.clock.now());

    expect(await event.subjectsQueuedFor('Ann')).toEqual([CONFIRMATION]);
  });

  test('none goes late after the jobs were down', async () => {
    const event = await startEvent();
    await event.signUp('Ann');

    await event.runChoresAt(event.startAt - 10 * MINUTE);

    expect(await event.subjectsQueuedFor('Ann')).toEqual([CONFIRMATION]);
  });

  test('one that sat in the queue until it was wrong is not sent', async () => {
    const event = await startWithAnn();
    await event.runChoresAt(event.startAt - HOUR);

    await event.sendDueAt(event.startAt);

    expect(await event.business.list('messages', { subject: HOUR_REMINDER })).toMatchObject([
      { status: 'withdrawn', reason: 'It was too late to send this' },
    ]);
  });

  test('a queued one is not sent once the event has moved', async () => {
    const event = await startWithAnn();
    await event.runChoresAt(event.startAt - HOUR);

    await event.change({ startAt: event.startAt + 2 * DAY, endAt: event.endAt + 2 * DAY });
    await event.world.deliver();

    expect(event.subjectsTo('Ann')).toEqual([CONFIRMATION, 'New time: Open day']);
  });

  test('they move with the event', async () => {
    const event = await startWithAnn();
    await event.change({ startAt: event.startAt + 2 * DAY, endAt: event.endAt + 2 * DAY });

    await event.sendDueAt(event.startAt - DAY);
    expect(event.subjectsTo('Ann')).not.toContain(DAY_REMINDER);

    await event.sendDueAt(event.startAt + DAY);
    expect(event.subjectsTo('Ann')).toContain(DAY_REMINDER);
  });

  test('cancelling the event tells the guests and ends them', async () => {
    const event = await startWithAnn();

    await event.business.owner.call('cancelEvent', { eventId: event.eventId });
    await event.sendDueAt(event.startAt - DAY);

    expect(event.subjectsTo('Ann')).toEqual([CONFIRMATION, 'Cancelled: Open day']);
  });

  test("a stranger who keeps asking for confirmations cannot use up a guest's reminders", async () => {
    const event = await startWithAnn();
    event.world.clock.set(event.startAt - 2 * HOUR);
    for (let round = 0; round < 12; round += 1) await event.signUp('Ann');
    await event.world.deliver();

    await event.sendDueAt(event.startAt - HOUR);

    expect(event.subjectsTo('Ann')).toContain(HOUR_REMINDER);
  });
});

describe.concurrent('changes of plan', () => {
  test('a new place is announced to those who wait as well', async () => {
    const event = await startEvent({ capacity: 1, hasWaitlist: true });
    await event.signUpInOrder('Ann', 'Ben');

    await event.change({ format: 'inPerson', venue: 'Town hall' });
    await event.world.deliver();

    expect(event.world.lastSentTo(emailOf('Ben')).text).toContain('Where: Town hall');
  });

  test('a new description tells nobody', async () => {
    const event = await startEvent();
    await event.signUp('Ann');

    await event.change({ description: 'Now with cake' });

    expect(await event.subjectsQueuedFor('Ann')).toEqual([CONFIRMATION]);
  });
});

test.concurrent(
  'a message to a group reaches that group once, even if it is asked for twice',
  async () => {
    const event = await startEvent({ capacity: 1, hasWaitlist: true });
    await event.signUpInOrder('Ann', 'Ben');
    const send = () =>
      event.business.member.call('messageGuests', {
        eventId: event.eventId,
        messageId: 'one',
        group: 'waiting',
        channel: 'email',
        subject: 'Hold on, {{first_name}}',
        body: 'More seats are coming.',
      });

    await Promise.all([send(), send()]);

    expect((await event.subjectsQueuedFor('Ben')).slice(1)).toEqual(['Hold on, Ben']);
    expect(await event.subjectsQueuedFor('Ann')).toEqual([CONFIRMATION]);
  },
);
