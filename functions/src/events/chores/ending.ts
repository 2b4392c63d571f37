import pMap from 'p-map';

import { countOf } from '@/domain/core/text';
import { awaitsAttendance } from '@/domain/events/attendance';
import type { LiveEvent } from '@/domain/events/types';

import type { Changes } from '../../core/changes';
import { doc, readData, readList } from '../../core/documents';
import { JOB_CONCURRENCY } from '../../core/dueWork';
import type { Tenant } from '../../core/server';
import { idFrom } from '../../core/tokens';
import { queueTeamMessage } from '../../messages/outbound/queue';
import { moveGuest, type Move } from '../moveGuest';
import { inLine } from '../records';

const NO_SHOWS_PER_STEP = 250;

const TO_NO_SHOW: Move = { from: ['going'], to: 'noShow', entry: { verb: 'Did not attend' } };

async function promptOrganiser(tenant: Tenant, changes: Changes, event: LiveEvent) {
  const draft = await readData(doc(tenant, 'events', event.id));
  const organiser = draft && (await readData(doc(tenant, 'members', draft.ownerId)));
  if (organiser?.status !== 'active') return;
  queueTeamMessage(tenant, changes, {
    id: idFrom('attendance prompt', event.id, event.version),
    channel: 'email',
    address: organiser.email,
    subject: `Who came to ${event.title}?`,
    body: [
      `${event.title} has ended, with ${countOf(event.counts.going, 'guest')} not checked in.`,
      'Open the event in Tendril, check in anyone else who came, and tap Finish attendance. The follow-up for those who stayed away waits until you do.',
    ].join('\n\n'),
  });
}

export async function endEvent(tenant: Tenant, changes: Changes, event: LiveEvent) {
  changes.update(doc(tenant, 'liveEvents', event.id), { isPast: true });
  if (awaitsAttendance(event, tenant.now())) await promptOrganiser(tenant, changes, event);
}

/** Returns the place to go on from, if there may be more. */
export async function markNextNoShows(tenant: Tenant, event: LiveEvent, afterPlace: number) {
  const absent = await readList(
    inLine(tenant, event.id, ['going']).startAfter(afterPlace).limit(NO_SHOWS_PER_STEP),
  );
  await pMap(absent, ({ id }) => moveGuest(tenant, id, TO_NO_SHOW), {
    concurrency: JOB_CONCURRENCY,
  });
  return absent[NO_SHOWS_PER_STEP - 1]?.place ?? null;
}
