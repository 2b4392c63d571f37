import { promotion } from '@/domain/events/notices';
import { emptySeats, isOn } from '@/domain/events/seats';
import type { LiveEvent } from '@/domain/events/types';

import { readList } from '../core/documents';
import type { Tenant } from '../core/server';
import { moveGuest } from './moveGuest';
import { inLine } from './records';

const SEATS_PER_STEP = 25;

/** Gives empty seats to the first in line. Returns null once there is nobody to seat. */
export async function seatNextInLine(tenant: Tenant, event: LiveEvent): Promise<number | null> {
  const hasRoom = (current: LiveEvent) => isOn(current, tenant.now()) && emptySeats(current) > 0;
  if (!hasRoom(event)) return null;
  const seats = Math.min(emptySeats(event), SEATS_PER_STEP);
  const next = await readList(inLine(tenant, event.id, ['waiting']).limit(seats));
  // One after another, so that nobody is overtaken if the seats run out meanwhile.
  for (const { id } of next) {
    const { before, hasMoved } = await moveGuest(tenant, id, {
      from: ['waiting'],
      to: 'going',
      onlyIf: hasRoom,
      patch: { seatedAt: tenant.now() },
      entry: { verb: 'Registered for', detail: 'From the waitlist' },
      notice: promotion,
    });
    if (!hasMoved && before.status === 'waiting') break;
  }
  return next.at(-1)?.place ?? null;
}
