import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { parseInput } from '@/domain/core/fields';
import { DAY, formatDateTime, HOUR, instantAt } from '@/domain/core/time';
import { parseTicketCode, searchDoorList, ticketCodeOf } from '@/domain/events/attendance';
import { changeOfPlan, eventSlugOf, newEventContent, repeatOf } from '@/domain/events/content';
import { viewOfEvent } from '@/domain/events/eventView';
import { afterConfirmation } from '@/domain/events/registration';
import { reminderDueAt, reminderStaleAt } from '@/domain/events/reminders';
import { inZone } from '@/domain/events/schedule';
import { eventSchema } from '@/domain/events/schemas';
import { availabilityOf, NO_GUESTS, recount, seatsTaken } from '@/domain/events/seats';
import { REMINDER_KINDS, type LiveEvent } from '@/domain/events/types';
import { eventHours } from '@/domain/events/wording';

const ZONE = 'America/New_York';
const NOW = Date.parse('2030-01-15T15:00:00Z');
const SEEDED = { seed: 5 };

const content = {
  ...newEventContent(ZONE, NOW),
  title: 'Open day',
  joinUrl: 'https://example.com/',
};

function liveEvent(changes: Partial<LiveEvent> = {}): LiveEvent {
  return {
    ...content,
    id: 'event',
    counts: NO_GUESTS,
    lastPlace: 0,
    version: 0,
    isPast: false,
    cancelledAt: null,
    attendanceFinishedAt: null,
    publishedAt: NOW,
    ...changes,
  };
}

describe('the public page', () => {
  test.each([
    ['Event full', { capacity: 1, counts: { ...NO_GUESTS, going: 1 } }],
    ['Sign-ups have closed', { closesAt: NOW }],
    ['This event has ended', { startAt: NOW - HOUR, endAt: NOW }],
    ['This event was cancelled', { cancelledAt: NOW }],
  ])('says "%s" in place of the form', (title, changes) => {
    expect(viewOfEvent(liveEvent(changes), NOW)).toMatchObject({
      notice: { title },
      signUp: 'closed',
    });
  });

  test('shows the seats only when few are left', () => {
    const seatsShown = (capacity: number | null) => viewOfEvent(liveEvent({ capacity }), NOW).seats;

    expect([null, 11, 10, 1].map(seatsShown)).toEqual([null, null, '10 seats left', '1 seat left']);
  });

  test('names the last day of an event that runs past midnight', () => {
    const hours = eventHours({ ...content, endAt: content.startAt + 8 * HOUR });

    expect(hours).toBe('6:00 PM to Jan 23 at 2:00 AM (New York time)');
  });
});

test('a newcomer is offered a seat only if one is left after everyone who waits', () => {
  const count = fc.nat(5);
  const anyCounts = fc.record({
    going: count,
    waiting: count,
    attended: count,
    noShow: count,
    cancelled: count,
  });
  fc.assert(
    fc.property(anyCounts, fc.integer({ min: 1, max: 20 }), (counts, capacity) => {
      const isOffered = availabilityOf(liveEvent({ counts, capacity }), NOW) === 'open';
      const seatsNeeded = seatsTaken(recount(counts, null, 'going')) + counts.waiting;
      expect(isOffered).toBe(seatsNeeded <= capacity);
    }),
    SEEDED,
  );
});

test('every reminder has some time in which to go, and it ends by the start', () => {
  const anyStart = fc.record({
    startAt: fc.nat(365 * 48).map((halfHours) => NOW + (halfHours * HOUR) / 2),
    timezone: fc.constantFrom(ZONE, 'Europe/London', 'Asia/Kolkata', 'Australia/Sydney'),
  });
  fc.assert(
    fc.property(anyStart, fc.constantFrom(...REMINDER_KINDS), (start, kind) => {
      expect(reminderStaleAt(kind, start)).toBeGreaterThan(reminderDueAt(kind, start));
      expect(reminderStaleAt(kind, start)).toBeLessThanOrEqual(start.startAt);
    }),
    SEEDED,
  );
});

test.each([
  ['2030-11-03', '23:30', '2030-11-02'],
  ['2030-03-11', '00:30', '2030-03-10'],
])('across a change of clocks, "tomorrow" for %s %s is said on %s', (day, clock, dayBefore) => {
  const start = { startAt: instantAt(day, ZONE, clock), timezone: ZONE };

  expect(reminderDueAt('day', start)).toBe(instantAt(dayBefore, ZONE, clock));
});

test('a guest who has had enough confirmations can have one again a day later', () => {
  const enough = { since: NOW, count: 3 };

  expect(afterConfirmation(enough, NOW + DAY - 1)).toBeNull();
  expect(afterConfirmation(enough, NOW + DAY)).toEqual({ since: NOW + DAY, count: 1 });
});

describe('editing', () => {
  test.each([
    ['The end must be after the start', { endAt: content.startAt }],
    ['Add the join link', { joinUrl: ' ' }],
    ['Enter a web address like example.com', { joinUrl: 'javascript:alert(1)' }],
    ['Add the venue', { format: 'inPerson' }],
    ['Enter a whole number of seats', { capacity: 0 }],
    ['Sign-ups must close by the end', { closesAt: content.endAt + 1 }],
    [
      '{{nmae}} is not a field',
      { reminders: { ...content.reminders, day: { isOn: true, message: '{{nmae}}' } } },
    ],
  ])('refuses with "%s"', (message, changes) => {
    expect(() => parseInput(eventSchema, { ...content, ...changes })).toThrow(message);
  });

  test('a half-typed join link does not hold up an event that is now in person', () => {
    const typed = { ...content, format: 'inPerson', venue: 'Town hall', joinUrl: 'zoom' };

    expect(parseInput(eventSchema, typed).joinUrl).toBeNull();
  });

  test.each([
    ['Open day', 'open-day'],
    [
      'Winter wreaths and mulled cider for absolute beginners everywhere',
      'winter-wreaths-and-mulled-cider-for-absolute-beginners',
    ],
    ['🌹', 'event'],
  ])('"%s" gets the address %s', (title, slug) => {
    expect(eventSlugOf(title)).toBe(slug);
  });

  test('choosing another zone keeps the times on the clock', () => {
    const { startAt } = inZone(content, 'Europe/London');

    expect(formatDateTime(startAt, 'Europe/London')).toBe(formatDateTime(content.startAt, ZONE));
  });

  test('a new join link is a change of plan, and a new title is not', () => {
    expect(changeOfPlan(content, { ...content, joinUrl: 'https://example.com/2' })).toBe(
      'join link',
    );
    expect(changeOfPlan(content, { ...content, title: 'Open house' })).toBeNull();
  });

  test('a repeat keeps the weekday and the hour, across a change of the clocks', () => {
    const draft = { id: 'event', content, live: { revision: 1 } };

    const { startAt } = repeatOf(draft, instantAt('2030-03-20', ZONE));

    expect(formatDateTime(startAt, ZONE)).toBe('Tue, Mar 26, 2030 at 6:00 PM');
  });
});

describe('the door', () => {
  test("a ticket's code reads back as its event and registration", () => {
    const ticket = { eventId: 'e-1', id: 'abc123' };

    expect(parseTicketCode(ticketCodeOf(ticket))).toEqual(ticket);
  });

  test.each(['', 'https://example.com', 'tendril-ticket:e-1', 'tendril-ticket:e-1:../x'])(
    '"%s" is not a ticket',
    (code) => expect(parseTicketCode(code)).toBeNull(),
  );

  test('the saved list is searched whatever the case or accents', () => {
    const zoe = { id: '1', name: 'Zoë Müller', status: 'going' } as const;

    expect(searchDoorList([zoe, { ...zoe, name: 'Ann Lee' }], ' MULL')).toEqual([zoe]);
  });
});
