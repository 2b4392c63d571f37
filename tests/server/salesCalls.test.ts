import { randomUUID } from 'node:crypto';

import type { InputOf } from '@/domain/callables';
import { instantAt } from '@/domain/core/time';

import { startWorld } from '../support/world';

const tomorrowAt = (clock: string) => instantAt('2030-01-16', 'America/New_York', clock);

async function setUp() {
  const world = await startWorld();
  const business = await world.createBusiness({ number: false });
  const contact = await business.addContact();
  const { owner, member } = business;
  const slotAt = (clock: string) => ({
    memberId: member.uid,
    startAt: tomorrowAt(clock),
    durationMin: 30,
  });

  async function book(clock: string, changes: Partial<InputOf<'bookSalesCall'>> = {}) {
    const input = {
      salesCallId: randomUUID(),
      contactId: contact.id,
      ...slotAt(clock),
      ...changes,
    };
    await owner.call('bookSalesCall', input);
    return input.salesCallId;
  }

  return {
    world,
    business,
    book,
    move: (salesCallId: string, clock: string) =>
      member.call('moveSalesCall', { salesCallId, ...slotAt(clock) }),
    timeline: () => business.list('activities', { contactId: contact.id, kind: 'booking' }),
  };
}

describe('booking a call', () => {
  it("puts it on the contact's timeline, in the workspace's zone", async () => {
    const { business, book, timeline } = await setUp();

    const salesCallId = await book('10:00');

    expect(await timeline()).toMatchObject([
      {
        title: 'Sales call booked',
        detail: `Wed, Jan 16, 2030 at 10:00 AM · 30 min with ${business.member.name}`,
        targetId: salesCallId,
      },
    ]);
  });

  it('refuses an overlap for the same member, and names the clash', async () => {
    const { business, book } = await setUp();
    await book('10:00', { durationMin: 60 });

    await expect(book('10:59')).rejects.toMatchObject({
      message: `${business.member.name} already has a call with Maya Chen from 10:00 AM to 11:00 AM`,
      details: { field: 'startAt' },
    });
  });

  it('allows calls back to back, and the same time for another member', async () => {
    const { business, book } = await setUp();
    await book('10:00');

    await book('09:30');
    await book('10:30');
    await book('10:00', { memberId: business.owner.uid });

    expect(await business.list('salesCalls')).toHaveLength(4);
  });

  it('lets in one of ten overlapping bookings made at the same moment', async () => {
    const { business, book } = await setUp();

    const attempts = await Promise.allSettled(
      Array.from({ length: 10 }, (_, minute) => book(`10:0${minute}`)),
    );

    const refusals = attempts.flatMap((each) =>
      each.status === 'rejected' ? each.reason.code : [],
    );
    expect(refusals).toEqual(Array(9).fill('already-exists'));
    expect(await business.list('salesCalls')).toHaveLength(1);
  });

  it('makes one call of a double tap', async () => {
    const { book, timeline } = await setUp();
    const salesCallId = randomUUID();

    await Promise.all([book('10:00', { salesCallId }), book('10:00', { salesCallId })]);

    expect(await timeline()).toHaveLength(1);
  });

  it('does not pass off the first booking when a repeat asks for another time', async () => {
    const { book } = await setUp();
    const salesCallId = await book('10:00');

    await expect(book('14:00', { salesCallId })).rejects.toThrow('This call was already booked');
  });

  it.each([
    [{ durationMin: 20 }, 'Choose 15, 30, 45 or 60 minutes'],
    [{ memberId: 'stranger' }, 'This person is not on the team'],
  ])('refuses %o', async (changes, message) => {
    const { book } = await setUp();

    await expect(book('10:00', changes)).rejects.toThrow(message);
  });
});

describe('before a call starts', () => {
  it('it can be moved to a time that overlaps its old one', async () => {
    const { business, book, move } = await setUp();
    const salesCallId = await book('10:00');

    await move(salesCallId, '10:15');

    expect((await business.get('salesCalls', salesCallId)).startAt).toBe(tomorrowAt('10:15'));
  });

  it('it cannot be moved onto another call', async () => {
    const { book, move } = await setUp();
    await book('11:00');

    await expect(move(await book('10:00'), '10:45')).rejects.toThrow('already has a call');
  });

  it('it can be removed, which leaves the timeline nothing to open', async () => {
    const { business, book, timeline } = await setUp();

    await business.member.call('removeSalesCall', { salesCallId: await book('10:00') });

    expect(await business.list('salesCalls')).toEqual([]);
    expect(await timeline()).toMatchObject([
      { title: 'Sales call booked', targetId: null },
      { title: 'Sales call removed', targetId: null },
    ]);
  });

  it('it takes no outcome', async () => {
    const { business, book } = await setUp();
    const salesCallId = await book('10:00');

    const saving = business.member.call('setSalesCallOutcome', { salesCallId, outcome: 'noShow' });

    await expect(saving).rejects.toThrow('once the call has started');
  });
});

describe('once a call has started', () => {
  async function setUpStartedCall() {
    const parts = await setUp();
    const salesCallId = await parts.book('10:00');
    parts.world.clock.set(tomorrowAt('10:00'));
    const record = (result: Partial<InputOf<'setSalesCallOutcome'>>) =>
      parts.business.member.call('setSalesCallOutcome', { salesCallId, ...result });
    return { ...parts, salesCallId, record };
  }

  it('it can be neither moved nor removed', async () => {
    const { business, move, salesCallId } = await setUpStartedCall();

    await expect(move(salesCallId, '15:00')).rejects.toThrow('This call has started');
    await expect(business.owner.call('removeSalesCall', { salesCallId })).rejects.toThrow(
      'This call has started',
    );
  });

  it('a corrected outcome takes the place of the first on the timeline', async () => {
    const { record, timeline } = await setUpStartedCall();

    await record({ outcome: 'noShow' });
    await record({ outcome: 'completed', notes: 'She rang back' });

    expect(await timeline()).toMatchObject([
      { title: 'Sales call booked' },
      { title: 'Sales call: Completed', detail: 'She rang back' },
    ]);
  });

  it('cancelling frees its time, which it cannot take back from another call', async () => {
    const { book, record } = await setUpStartedCall();

    await record({ outcome: 'cancelled' });
    await book('10:15');

    await expect(record({ outcome: 'completed' })).rejects.toThrow('already has a call');
  });
});
