import { randomUUID } from 'node:crypto';

import { withoutLinks } from '@/domain/contacts/arrival';
import type { Contact } from '@/domain/contacts/types';
import { viewOfEvent } from '@/domain/events/eventView';
import type { GuestDetails } from '@/domain/events/registration';
import { availabilityOf, isOn, type Availability } from '@/domain/events/seats';
import type { LiveEvent } from '@/domain/events/types';
import type { Entry, EventView } from '@/domain/pages/types';

import { atomically, Changes } from '../core/changes';
import { doc, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import { admitSignUp, stageSubmission, type SignUp } from '../pages/signUps';
import { confirmAgain, register, type FirstStatus } from './register';

const STATUS_ON_OFFER: Partial<Record<Availability, FirstStatus>> = {
  open: 'going',
  waitlist: 'waiting',
};

export async function readEventView(tenant: Tenant, eventId: string): Promise<EventView | null> {
  const event = await readData(doc(tenant, 'liveEvents', eventId));
  return event && viewOfEvent(event, tenant.now());
}

function detailsOf({ name, email, phone, textConsent, answers }: Entry, contact: Contact) {
  return {
    guestName: withoutLinks(name),
    email: email ?? contact.email,
    phone: phone ?? contact.phone,
    allowsTexts: textConsent?.isGiven ?? contact.smsConsent === 'given',
    answers,
    submissionId: randomUUID(),
  } satisfies GuestDetails;
}

/**
 * The contact is committed ahead of the seat, so that a clash over one address cannot fail the
 * commit that a whole crowd shares. The form's tags wait for the seat. With nothing on offer,
 * nothing is committed: the contact is only looked up, in case they are a guest already.
 */
async function contactFor(tenant: Tenant, signUp: SignUp, hasOffer: boolean): Promise<Contact> {
  const untagged = { ...signUp, form: { ...signUp.form, tags: [] } };
  const admit = (changes: Changes) => admitSignUp(tenant, changes, untagged);
  return (await (hasOffer ? atomically(tenant, admit) : admit(new Changes()))).contact;
}

/** A repeat gets the same answer as a first sign-up, and neither holds the personal link. */
export async function signUpForEvent(
  tenant: Tenant,
  signUp: SignUp,
): Promise<'going' | 'waiting' | 'refused'> {
  const event = await readData(doc(tenant, 'liveEvents', signUp.version.pageId));
  if (!event || !isOn(event, tenant.now())) return 'refused';
  const statusIn = (current: LiveEvent) =>
    STATUS_ON_OFFER[availabilityOf(current, tenant.now())] ?? null;
  const contact = await contactFor(tenant, signUp, statusIn(event) !== null);
  const details = detailsOf(signUp.entry, contact);

  const registered = await register(tenant, event, {
    contact,
    details,
    statusIn,
    how: 'On the registration page',
    async alsoStage(changes) {
      const admitted = await admitSignUp(tenant, changes, signUp);
      stageSubmission(tenant, changes, signUp, admitted.contact, details.submissionId);
      return admitted;
    },
  });
  if (!registered) return 'refused';
  const { registration, isRepeat } = registered;
  if (isRepeat) await confirmAgain(tenant, event, { registration, contact });
  return registration.status === 'waiting' ? 'waiting' : 'going';
}
