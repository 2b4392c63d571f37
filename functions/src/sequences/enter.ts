import type { Contact } from '@/domain/contacts/types';
import { hasReachedGoal, planned, whyNotEnter, type Entry } from '@/domain/sequences/enrollment';
import type { Enrollment, LiveSequence } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { hasSeatAtGoal } from './goals';
import { readEnrollmentsOf, saveEnrollments, timeAt } from './records';
import { takeDueSteps } from './takeSteps';

export interface Start {
  sequence: LiveSequence;
  entry: Entry;
}

export const BY_HAND = { registration: null, isSignUp: false, allowsTexts: true };

/** A contact with all their enrollments, in any sequence. */
interface Candidate {
  contact: Contact;
  enrollments: Enrollment[];
}

function newEnrollment(tenant: Tenant, id: string, contact: Contact, start: Start): Enrollment {
  const { sequence } = start;
  const now = tenant.now();
  const { mayRepeat, startsAt = now, ...origin } = start.entry;
  return {
    ...origin,
    id,
    workspaceId: tenant.workspace.id,
    sequenceId: sequence.id,
    sequenceName: sequence.title,
    version: sequence.version,
    contactId: contact.id,
    contactName: contact.name,
    status: 'active',
    stopReason: null,
    mayContinue: false,
    currentStep: 0,
    history: [],
    aheadStepIds: [],
    startsAt: Math.max(startsAt, now),
    nextRunAt: null,
    createdAt: now,
    endedAt: null,
  };
}

/**
 * The contact's enrollments once they have entered the sequence, or as they were with the reason
 * why not. A step that is due at once is staged here, and the caller saves the enrollments.
 */
export async function enter(
  tenant: Tenant,
  changes: Changes,
  { contact, enrollments }: Candidate,
  start: Start,
): Promise<{ enrollments: Enrollment[]; whyNot: string | null }> {
  const { sequence, entry } = start;
  const earlier = enrollments.filter(({ sequenceId }) => sequenceId === sequence.id);
  const isRepeat = earlier.some(({ causeId }) => causeId !== null && causeId === entry.causeId);
  if (isRepeat) return { enrollments, whyNot: null };
  const { goals } = sequence;
  const isAtGoal =
    hasReachedGoal(contact, goals) || (await hasSeatAtGoal(tenant, contact.id, goals));
  const whyNot = whyNotEnter(sequence, earlier, { ...entry, isAtGoal, now: tenant.now() });
  if (whyNot) return { enrollments, whyNot };

  // Two entries at the same moment arrive at the same id, so only one of them is committed.
  const id = idFrom(sequence.id, contact.id, earlier.length);
  const enrollment = newEnrollment(tenant, id, contact, start);
  const entered = sequence.active
    ? await takeDueSteps(tenant, changes, { sequence, contact, enrollment })
    : planned(enrollment, sequence, timeAt(tenant));
  const others = enrollments.map((other) =>
    earlier.includes(other) ? { ...other, mayContinue: false } : other,
  );
  return { enrollments: [...others, entered], whyNot: null };
}

/** Stages the entry of a contact to whom nothing else is happening. Returns why not, or null. */
export async function enterAndSave(
  tenant: Tenant,
  changes: Changes,
  contact: Contact,
  start: Start,
) {
  const seen = await readEnrollmentsOf(tenant, contact.id);
  const candidate = { contact, enrollments: seen.map((found) => found.data()) };
  const { enrollments, whyNot } = await enter(tenant, changes, candidate, start);
  saveEnrollments(tenant, changes, seen, enrollments);
  return whyNot;
}
