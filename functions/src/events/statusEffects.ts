import type { Contact } from '@/domain/contacts/types';
import type { LiveEvent, Registration } from '@/domain/events/types';

import { logActivity } from '../contacts/activities';
import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';
import { signalSequences, type Signal } from '../sequences/signals';

const TRIGGERS = { going: 'registered', attended: 'attended', noShow: 'didNotAttend' } as const;

interface NewStatus {
  contact: Contact;
  registration: Pick<Registration, 'id' | 'eventId' | 'status' | 'phone' | 'allowsTexts'>;
}

function signalsOf({ contact, registration }: NewStatus): Signal[] {
  const { id: registrationId, eventId, status, phone } = registration;
  if (status === 'waiting') return [];
  if (status === 'cancelled') return [{ kind: 'registrationCancelled', eventId, registrationId }];
  // Sequences text the contact's number, and the guest agreed only for the one that they typed.
  const allowsTexts = registration.allowsTexts && phone === contact.phone;
  return [{ kind: TRIGGERS[status], eventId, registrationId, allowsTexts }];
}

/** A sequence starts once for a registration, however often it is told of the same status. */
export async function signalStatus(
  tenant: Tenant,
  changes: Changes,
  guest: NewStatus,
  otherSignals: Signal[] = [],
) {
  const signals = [...otherSignals, ...signalsOf(guest)];
  if (signals.length > 0) await signalSequences(tenant, changes, guest.contact, signals);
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
