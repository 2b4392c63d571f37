import type { Contact } from '@/domain/contacts/types';
import type { GuestStatus, LiveEvent, Milestone, Registration } from '@/domain/events/types';

import { logActivity } from '../contacts/activities';
import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';
import { signalSequences, type Signal } from '../sequences/signals';

const MILESTONES: Partial<Record<GuestStatus, Milestone>> = {
  going: 'registered',
  attended: 'attended',
  noShow: 'didNotAttend',
};

type Progress = Pick<Registration, 'id' | 'eventId' | 'status' | 'allowsTexts' | 'milestones'>;

/** Tells sequences of the registration's new status, and returns its milestones from now on. */
export async function signalStatus(
  tenant: Tenant,
  changes: Changes,
  { contact, registration }: { contact: Contact; registration: Progress },
  otherSignals: Signal[] = [],
): Promise<Milestone[]> {
  const { id: registrationId, eventId, status, allowsTexts, milestones } = registration;
  const milestone = MILESTONES[status];
  const reached = milestone && !milestones.includes(milestone) ? [milestone] : [];
  const signals: Signal[] = [
    ...otherSignals,
    ...reached.map((kind) => ({ kind, eventId, registrationId, allowsTexts })),
  ];
  if (status === 'cancelled') {
    signals.push({ kind: 'registrationCancelled', eventId, registrationId });
  }
  if (signals.length > 0) await signalSequences(tenant, changes, contact, signals);
  return [...milestones, ...reached];
}

export interface TimelineEntry {
  /** Goes before the event's title, as "Registered for" does. */
  verb: string;
  detail?: string;
}

export function logGuestActivity(
  tenant: Tenant,
  changes: Changes,
  { event, contactId }: { event: LiveEvent; contactId: string },
  { verb, detail = '' }: TimelineEntry,
) {
  const title = `${verb} ${event.title}`;
  logActivity(tenant, changes, {
    contactId,
    kind: 'registration',
    title,
    detail,
    targetId: event.id,
  });
}
