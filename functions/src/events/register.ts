import type { Contact } from '@/domain/contacts/types';
import { confirmation, waitlisting } from '@/domain/events/notices';
import { afterConfirmation, listingOf, type GuestDetails } from '@/domain/events/registration';
import { holdsSeat, recount } from '@/domain/events/seats';
import type { LiveEvent, Registration } from '@/domain/events/types';

import { atomically, Changes, retryOnConflict } from '../core/changes';
import { withCounter } from '../core/counter';
import { collection, doc, read, readExisting, type Seen } from '../core/documents';
import { readAbout } from '../core/readAbout';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import type { Signal } from '../sequences/signals';
import { tellGuest } from './guestMessages';
import { logGuestActivity, signalStatus } from './statusEffects';
import { readLiveEvent, type Guest } from './records';

// Short, since it is part of a link that goes out in texts.
const ID_LENGTH = 16;

const VERBS = { going: 'Registered for', waiting: 'Joined the waitlist for', attended: 'Attended' };

export type FirstStatus = keyof typeof VERBS;

export interface Application {
  contact: Contact;
  details: GuestDetails;
  /** What this newcomer gets as the event stands, or null to turn them away. */
  statusIn: (event: LiveEvent) => FirstStatus | null;
  /** Says on the timeline how they came. */
  how: string;
  /** Stages what counts only if they get in, and returns the contact and signals that result. */
  alsoStage?: (changes: Changes) => Promise<{ contact: Contact; signals: Signal[] }>;
}

interface Registered {
  registration: Registration;
  isRepeat: boolean;
}

/** The same for the same guest, so that two sign-ups at once collide instead of taking two seats. */
function registrationDoc(tenant: Tenant, eventId: string, contactId: string) {
  return doc(tenant, 'registrations', idFrom(eventId, contactId).slice(0, ID_LENGTH));
}

async function findRegistration(tenant: Tenant, eventId: string, contact: Contact) {
  const [own, all] = await Promise.all([
    read(registrationDoc(tenant, eventId, contact.id)),
    readAbout(collection(tenant, 'registrations'), contact.id),
  ]);
  // One that came with a merged contact keeps the id that it had.
  return all.find((found) => found.data().eventId === eventId) ?? own;
}

function stageConfirmation(tenant: Tenant, changes: Changes, event: LiveEvent, guest: Guest) {
  const { status, confirmations } = guest.registration;
  const notice = status === 'waiting' ? waitlisting() : confirmation(event);
  const cause = `confirmation ${confirmations.count} since ${confirmations.since}`;
  tellGuest(tenant, changes, { event, guest, notice, cause });
}

/** Resolves to null, with nothing written, if the event no longer has this status to give. */
async function admit(
  tenant: Tenant,
  { eventId, seen, status }: { eventId: string; seen: Seen<Registration>; status: FirstStatus },
  application: Application,
): Promise<Registration | null> {
  const { details, statusIn, how, alsoStage } = application;
  const now = tenant.now();
  const cancelled = seen.data();
  const prepared = new Changes();
  const { contact = application.contact, signals } = (await alsoStage?.(prepared)) ?? {};
  const unplaced = {
    ...details,
    ...listingOf(contact, details),
    id: seen.id,
    eventId,
    status,
    statusBeforeDeletion: null,
    version: cancelled ? cancelled.version + 1 : 0,
    confirmations: { since: now, count: 1 },
    registeredAt: now,
    seatedAt: holdsSeat(status) ? now : null,
    attendedAt: status === 'attended' ? now : null,
  };
  await signalStatus(tenant, prepared, { contact, registration: unplaced }, signals);

  return withCounter(tenant, doc(tenant, 'liveEvents', eventId), (event) => {
    if (!event || statusIn(event) !== status) return { result: null };
    const lastPlace = event.lastPlace + 1;
    const registration = { ...unplaced, place: lastPlace };
    const entry = { verb: VERBS[status], detail: how };
    const changes = new Changes();
    changes.include(prepared);
    changes.setSeen(seen, registration);
    logGuestActivity(tenant, changes, { event, contactId: contact.id }, entry);
    if (status !== 'attended') stageConfirmation(tenant, changes, event, { registration, contact });
    const counts = recount(event.counts, cancelled ? 'cancelled' : null, status);
    return { result: registration, counts: { ...event, counts, lastPlace }, changes };
  });
}

async function tryToRegister(
  tenant: Tenant,
  event: LiveEvent,
  application: Application,
): Promise<Registered | null> {
  const seen = await findRegistration(tenant, event.id, application.contact);
  const known = seen.data();
  if (known && known.status !== 'cancelled') return { registration: known, isRepeat: true };

  const status = application.statusIn(event);
  if (!status) return null;
  const registration = await admit(tenant, { eventId: event.id, seen, status }, application);
  if (registration) return { registration, isRepeat: false };
  // A seat has just been freed, or the last one has gone, perhaps to this guest's own double tap.
  return tryToRegister(tenant, (await readLiveEvent(tenant, event.id)).data(), application);
}

/** The one way onto a guest list. Resolves to null for a newcomer who is turned away. */
export function register(tenant: Tenant, event: LiveEvent, application: Application) {
  return retryOnConflict(() => tryToRegister(tenant, event, application));
}

/** Sends the confirmation again, to where the first one went. */
export function confirmAgain(tenant: Tenant, event: LiveEvent, { registration, contact }: Guest) {
  return atomically(tenant, async (changes) => {
    const seen = await readExisting(doc(tenant, 'registrations', registration.id), 'registration');
    const current = seen.data();
    const confirmations = afterConfirmation(current.confirmations, tenant.now());
    if (!confirmations || current.status === 'cancelled') return;
    changes.updateSeen(seen, { confirmations });
    stageConfirmation(tenant, changes, event, {
      contact,
      registration: { ...current, confirmations },
    });
  });
}
