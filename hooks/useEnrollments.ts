import type { Instant } from '@/domain/core/time';
import {
  activeEnrollmentsQuery,
  enrollmentsQuery,
  stoppedByReplyQuery,
} from '@/domain/sequences/queries';
import { stepsAhead, whenFirstStepRuns } from '@/domain/sequences/schedule';
import type { Enrollment, EnrollmentStatus, LiveSequence } from '@/domain/sequences/types';
import { STEP_CHANNEL_LABELS, STOP_REASON_LABELS } from '@/domain/sequences/wording';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useFormat, useNow } from './core/useFormat';
import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useLiveSequence } from './useSequences';

export function useEnrollmentList(sequenceId: string) {
  const [status, setStatus] = useKeptState<EnrollmentStatus>(`enrollments.${sequenceId}`, 'active');
  return { enrollments: useList(enrollmentsQuery(sequenceId, status)), status, setStatus };
}

export function useActiveEnrollments(contactId: string) {
  return useList(activeEnrollmentsQuery(contactId));
}

export function useStoppedByReply(contactId: string): Enrollment | undefined {
  return useList(stoppedByReplyQuery(contactId)).value?.[0];
}

/** What an enrollment gets next and when, or else how and when it ended. */
export function useEnrollmentOutlook(enrollment: Enrollment): { what: string; when: string } {
  const format = useFormat();
  const sequence = useLiveSequence(enrollment.sequenceId).value;
  const { stopReason, endedAt, nextRunAt } = enrollment;
  if (endedAt !== null) {
    const what = stopReason ? STOP_REASON_LABELS[stopReason] : 'Reached the end';
    return { what, when: format.dateTime(endedAt) };
  }
  const when =
    nextRunAt === null || sequence?.active === false ? 'Paused' : format.dateTime(nextRunAt);
  if (!sequence) return { what: 'Next step', when };
  const [next] = stepsAhead(sequence.steps, enrollment);
  const what = next ? `Next: ${STEP_CHANNEL_LABELS[next.channel]}` : 'Sending the last message';
  return { what, when };
}

export function useEnrollmentActions({ id: enrollmentId, contactName, sequenceName }: Enrollment) {
  const call = useServer();
  const stop = () => call('stopEnrollment', { enrollmentId });
  const question = {
    title: `Stop ${sequenceName}?`,
    message: `${contactName} will get none of its remaining steps.`,
    confirmLabel: 'Stop',
    isDestructive: true,
  };
  return {
    stop: useConfirmedAction(question, stop),
    leaveStopped: useAction(stop),
    carryOn: useAction(async () => {
      await call('continueEnrollment', { enrollmentId });
      showDone(`${sequenceName} continues from the next step`);
    }),
  };
}

/** Returns a function that says when a sequence begins for someone who is enrolled by hand. */
export function useStartNote() {
  const { timezone } = useSession().workspace;
  const format = useFormat();
  const now = useNow();
  return (sequence: LiveSequence, startsAt: Instant | null) => {
    if (!sequence.active) return 'Nothing is sent until the sequence is resumed.';
    const at = whenFirstStepRuns(sequence, Math.max(startsAt ?? now, now), timezone);
    return `First step: ${at > now ? format.dateTime(at) : 'at once'}.`;
  };
}

/** Asks first, since the first message may go at once. */
export function useEnrollContact(contactId: string) {
  const call = useServer();
  const confirm = useConfirm();
  const startNote = useStartNote();
  return useAction(async (sequence: LiveSequence) => {
    const title = `Enroll in ${sequence.title}?`;
    const isSure = await confirm({
      title,
      message: startNote(sequence, null),
      confirmLabel: 'Enroll',
    });
    if (!isSure) return;
    const request = { requestId: newId(), sequenceId: sequence.id, startsAt: null };
    await call('enrollContact', { ...request, contactId });
    showDone(`Enrolled in ${sequence.title}`);
  });
}
