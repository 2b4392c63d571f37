import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { MINUTE, type Instant } from '@/domain/core/time';
import { planned, stopped } from '@/domain/sequences/enrollment';
import { offsetOf, stepsAhead } from '@/domain/sequences/schedule';
import type { Enrollment, LiveSequence } from '@/domain/sequences/types';

import { readContact } from '../contacts/records';
import { atomically } from '../core/changes';
import { doc, readExisting } from '../core/documents';
import type { Caller } from '../core/server';
import { runJobPage, stageJob, type BatchJob } from './batchJobs';
import { BY_HAND, enterAndSave } from './enter';
import { readSequence, saveEnrollment, timeAt } from './records';
import { runEnrollment } from './scheduler';

const TIME_TO_FILL_IN_FORM = 5 * MINUTE;

function startOf(caller: Caller, chosen: Instant | null): Instant {
  if (chosen !== null && chosen < caller.now() - TIME_TO_FILL_IN_FORM) {
    throw new Refusal('invalid-argument', 'Choose a time in the future', { field: 'startsAt' });
  }
  return chosen ?? caller.now();
}

function readEnrollment(caller: Caller, enrollmentId: string) {
  return readExisting(doc(caller, 'enrollments', enrollmentId), 'enrollment');
}

export function enrollContact(caller: Caller, input: InputOf<'enrollContact'>) {
  return atomically(caller, async (changes) => {
    const [sequence, seen] = await Promise.all([
      readSequence(caller, input.sequenceId),
      readContact(caller, input.contactId),
    ]);
    const contact = seen.data();
    const startsAt = startOf(caller, input.startsAt);
    const entry = { ...BY_HAND, causeId: input.requestId, startsAt, mayRepeat: true };
    const whyNot = await enterAndSave(caller, changes, contact, { sequence, entry });
    if (whyNot) throw new Refusal('failed-precondition', `${contact.name} ${whyNot}`);
  });
}

export async function enrollGroup(caller: Caller, input: InputOf<'enrollGroup'>) {
  const { requestId: id, sequenceId, group } = input;
  await readSequence(caller, sequenceId);
  const startsAt = startOf(caller, input.startsAt);
  const job: BatchJob = { kind: 'enroll', id, sequenceId, group, startsAt, after: null };
  await atomically(caller, (changes) => stageJob(caller, changes, job));
  await runJobPage(caller, job);
}

export function stopEnrollment(caller: Caller, { enrollmentId }: InputOf<'stopEnrollment'>) {
  return atomically(caller, async (changes) => {
    const seen = await readEnrollment(caller, enrollmentId);
    saveEnrollment(caller, changes, seen, stopped(seen.data(), 'byHand', caller.now()));
  });
}

/** If its next step is overdue, the whole schedule moves, so that the rest keep their spacing. */
function reopened(enrollment: Enrollment, { steps }: LiveSequence, now: Instant): Enrollment {
  const [next] = stepsAhead(steps, enrollment);
  const startsAt = Math.max(enrollment.startsAt, next ? now - offsetOf(steps, next.id) : 0);
  const open = { status: 'active', stopReason: null, mayContinue: false, endedAt: null } as const;
  return { ...enrollment, ...open, startsAt };
}

export async function continueEnrollment(
  caller: Caller,
  { enrollmentId }: InputOf<'continueEnrollment'>,
) {
  await atomically(caller, async (changes) => {
    const seen = await readEnrollment(caller, enrollmentId);
    const before = seen.data();
    if (before.status !== 'stopped') return;
    if (!before.mayContinue) {
      throw new Refusal('failed-precondition', 'This sequence can no longer be resumed');
    }
    const sequence = await readSequence(caller, before.sequenceId);
    const enrollment = reopened(before, sequence, caller.now());
    saveEnrollment(caller, changes, seen, planned(enrollment, sequence, timeAt(caller)));
  });
  await runEnrollment(caller, await readEnrollment(caller, enrollmentId));
}
