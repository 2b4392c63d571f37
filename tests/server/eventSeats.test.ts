import { afterAll, describe, expect, test } from 'vitest';

import { JOIN_URL } from '@/dev/server/events';
import { HOUR, MINUTE } from '@/domain/core/time';
import { DAILY_CONFIRMATIONS } from '@/domain/events/registration';

import { emailOf, startEvent, stopEvents, type TestEvent } from '../support/events';

const PHONE = '+14155550132';
const WITH_WAITLIST = { capacity: 1, hasWaitlist: true };

afterAll(stopEvents);

describe.concurrent('seats', () => {
  test('of 50 sign-ups at once for 10 seats, 10 get in and 40 see "Event full"', async () => {
    const event = await startEvent({ capacity: 10 });

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, n) => event.signUp(`Guest${n}`)),
    );

    const refusals = responses.filter(({ status }) => status === 409);
    const pages = await Promise.all(refusals.map((response) => response.text()));
    expect(responses.filter(({ status }) => status === 303)).toHaveLength(10);
    expect(pages.filter((page) => page.includes('Event full'))).toHaveLength(40);
    expect(await event.business.list('registrations')).toHaveLength(10);
  });

  test('when the holder of the one seat cancels, the next person gets in', async () => {
    const event = await startEvent({ capacity: 1 });
    await event.signUp('Ann');

    await event.cancel('Ann');
    await event.signUp('Ben');

    expect(await event.statusOf('Ben')).toBe('going');
  });

  test('someone who cancelled can sign up again', async () => {
    const event = await startEvent();
    await event.signUp('Ann');
    await event.cancel('Ann');

    await event.signUp('Ann');

    expect(await event.counts()).toMatchObject({ going: 1, cancelled: 0 });
  });

  test("whoever loses the race for the last seat does not get the form's tags", async () => {
    const event = await startEvent({ capacity: 1 }, { tags: ['open day'] });

    await Promise.all([event.signUp('Ann'), event.signUp('Ben')]);

    const contacts = await event.business.list('contacts');
    expect(contacts.flatMap(({ tags }) => tags)).toEqual(['open day']);
  });

  test('the capacity cannot go below the seats taken', async () => {
    const event = await startEvent({ capacity: 5 });
    await event.signUpInOrder('Ann', 'Ben');

    await expect(event.change({ capacity: 1 })).rejects.toMatchObject({
      message: "The capacity can't go below the 2 seats taken",
      details: { field: 'capacity' },
    });
  });

  test('a sign-up after the closing time is refused, and leaves no contact', async () => {
    const event = await startEvent();
    await event.change({ closesAt: event.startAt - HOUR });
    event.world.clock.set(event.startAt - HOUR);

    const response = await event.signUp('Ann');

    expect(await response.text()).toContain('Sign-ups have closed');
    expect(await event.business.list('contacts')).toEqual([]);
  });

  test('the join link is not on the public page', async () => {
    const event = await startEvent();

    expect(await event.pageText()).not.toContain(new URL(JOIN_URL).hostname);
  });
});

describe.concurrent('signing up again', () => {
  test('ten identical sign-ups at once take one seat and send few confirmations', async () => {
    const event = await startEvent({ capacity: 1 });

    const responses = await Promise.all(Array.from({ length: 10 }, () => event.signUp('Ann')));

    expect(responses.map(({ status }) => status)).toEqual(Array(10).fill(303));
    expect(await event.counts()).toMatchObject({ going: 1 });
    expect(await event.subjectsQueuedFor('Ann')).toHaveLength(DAILY_CONFIRMATIONS);
  });

  test('the confirmation goes again to where the first went, and nowhere else', async () => {
    const event = await startEvent();
    await event.signUp('Ann');

    await event.signUp('Mallory', { email: emailOf('Ann'), phone: PHONE, smsConsent: 'on' });
    await event.world.deliver();

    expect(event.subjectsTo('Ann')).toEqual(Array(2).fill("You're registered: Open day"));
    expect(event.world.sentTo(PHONE)).toEqual([]);
  });

  test('the personal link is never shown to whoever typed the address', async () => {
    const event = await startEvent();
    await event.signUp('Ann');

    const next = (await event.signUp('Ann')).headers.get('location') ?? '';

    const shown = next + (await (await event.world.fetch(next)).text());
    expect(shown).not.toContain((await event.guest('Ann')).id);
  });
});

describe.concurrent('a deleted contact', () => {
  async function deleteContactOf({ business, guest }: TestEvent, name: string) {
    const { contactId } = await guest(name);
    await business.owner.call('deleteContact', { contactId });
    return { undo: () => business.owner.call('restoreContact', { contactId }) };
  }

  test('gives up their seat to the one who waits, and a late Undo does not take it back', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben');

    const { undo } = await deleteContactOf(event, 'Ann');
    await event.runChoresAt(event.world.clock.now() + MINUTE);
    await undo();

    expect(await Promise.all(['Ann', 'Ben'].map(event.statusOf))).toEqual(['cancelled', 'going']);
  });

  test('has their seat again after a prompt Undo', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben');

    const { undo } = await deleteContactOf(event, 'Ann');
    await event.runChoresAt(event.world.clock.now());
    await undo();

    expect(await Promise.all(['Ann', 'Ben'].map(event.statusOf))).toEqual(['going', 'waiting']);
  });
});

describe.concurrent('the waitlist', () => {
  test('when the first of two who wait is promoted and then cancels, the second is promoted', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben', 'Cai');

    await event.cancel('Ann');
    expect([await event.statusOf('Ben'), await event.statusOf('Cai')]).toEqual([
      'going',
      'waiting',
    ]);

    await event.cancel('Ben');
    expect(await event.statusOf('Cai')).toBe('going');
  });

  test('a promoted guest is told', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben');

    await event.cancel('Ann');

    expect(await event.subjectsQueuedFor('Ben')).toEqual([
      "You're on the waitlist: Open day",
      'A seat is yours: Open day',
    ]);
  });

  test('a newcomer cannot slip into a seat at the moment it is freed', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben');

    await Promise.all([event.cancel('Ann'), event.signUp('Cai'), event.signUp('Dee')]);

    expect(await event.statusOf('Ben')).toBe('going');
    expect(await event.counts()).toMatchObject({ going: 1, waiting: 2 });
  });

  test('raising the capacity lets in as many as fit, in order', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben', 'Cai', 'Dee');

    await event.change({ capacity: 3 });

    const statuses = await Promise.all(['Ben', 'Cai', 'Dee'].map(event.statusOf));
    expect(statuses).toEqual(['going', 'going', 'waiting']);
  });

  test('nobody is promoted once the event is over', async () => {
    const event = await startEvent(WITH_WAITLIST);
    await event.signUpInOrder('Ann', 'Ben');
    event.world.clock.set(event.endAt);

    await event.change({ capacity: 2 });

    expect(await event.statusOf('Ben')).toBe('waiting');
  });
});
