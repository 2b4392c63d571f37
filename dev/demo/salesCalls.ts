import { randomUUID } from 'node:crypto';

import { endOf } from '@/domain/calendar/slots';
import type { Outcome } from '@/domain/calendar/types';

import { contactIdOf, type Demo } from './core/demo';
import type { DemoName } from './core/people';

type Booking = [
  day: number,
  clock: string,
  durationMin: number,
  contact: DemoName,
  host: 'owner' | 'member',
  notes: string,
  outcome?: Outcome,
];

const BOOKINGS: Booking[] = [
  [-12, '11:00', 30, 'Marcus Webb', 'member', 'No answer. Left a voicemail.', 'noShow'],
  [-8, '14:00', 45, 'Priya Nair', 'owner', 'Wants a pergola. Check the roof load.', 'completed'],
  [-3, '10:00', 30, 'Maya Chen', 'owner', 'Send two sketches, one with a path.', 'completed'],
  [-2, '15:30', 30, 'Daniel Kim', 'member', 'Traveling until the weekend.', 'rescheduled'],
  [-1, '09:30', 15, 'Noah Fischer', 'member', 'Will wait until spring.', 'cancelled'],
  [-1, '16:00', 30, 'Aisha Rahman', 'owner', 'North-facing balcony, very windy'],
  [0, '09:00', 30, 'Grace Okafor', 'owner', 'Renewed the upkeep plan for a year.', 'completed'],
  [0, '11:30', 45, 'Sofia Moreno', 'member', 'Planter sizes and a delivery date'],
  [0, '19:00', 30, "Liam O'Connor", 'owner', 'First call: a play area and a lawn'],
  [1, '10:00', 30, 'Maya Chen', 'owner', 'Start date and the raised beds'],
  [1, '13:00', 15, 'Tom Becker', 'member', 'Spring mulching'],
  [4, '15:30', 30, 'Daniel Kim', 'member', 'Bluestone or brick for the patio'],
  [5, '17:00', 60, 'Priya Nair', 'owner', 'Lighting, before the co-op board meets'],
];

export async function seedSalesCalls(demo: Demo) {
  for (const [day, clock, durationMin, contact, host, notes, outcome] of BOOKINGS) {
    const salesCallId = randomUUID();
    const slot = { startAt: demo.day(day, clock), durationMin };
    const isOver = endOf(slot) < demo.today;
    await demo.goTo(demo.day(Math.min(day - 3, -1), clock));
    await demo[host].call('bookSalesCall', {
      salesCallId,
      contactId: contactIdOf(contact),
      memberId: demo[host].uid,
      notes: outcome ? '' : notes,
      ...slot,
    });
    if (!outcome || !isOver) continue;
    await demo.goTo(endOf(slot));
    await demo[host].call('setSalesCallOutcome', { salesCallId, outcome, notes });
  }
}
