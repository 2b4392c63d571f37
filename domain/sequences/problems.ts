import { formatCount } from '@/domain/core/text';
import { DAY } from '@/domain/core/time';
import { MAX_BODY_LENGTH } from '@/domain/messages/types';
import { MAX_TASK_TITLE_LENGTH } from '@/domain/tasks/types';
import type { Workspace } from '@/domain/workspaces/types';

import { hasEventTrigger } from './content';
import { EVENT_FIELDS, unknownFieldsIn } from './mergeFields';
import { lengthOf } from './schedule';
import { dependsOn, wordsOf } from './stepText';
import type { SequenceContent, Step, StepChannel } from './types';

export interface Problem {
  message: string;
  /** Where to put it right. */
  place: { stepId: string } | 'editor' | 'channels' | 'business';
}

interface Setup {
  workspace: Workspace;
  hasEmail: boolean;
}

const MAX_DELAY_DAYS = 365;
const MAX_LENGTHS: Record<StepChannel, number> = {
  ...MAX_BODY_LENGTH,
  task: MAX_TASK_TITLE_LENGTH,
};

/** The first thing that keeps a step from running, to follow "Step 2". */
export function findStepProblem(step: Step, content: SequenceContent): string | null {
  const { channel, subject, body } = step;
  if (channel === 'email' && !subject.trim()) return 'needs a subject';
  if (!body.trim()) return channel === 'task' ? 'needs a task to do' : 'needs a message';
  if (body.length > MAX_LENGTHS[channel]) {
    return `is longer than ${formatCount(MAX_LENGTHS[channel])} characters`;
  }
  const [unknownField] = unknownFieldsIn(wordsOf(step));
  if (unknownField) return `has an unknown field: ${unknownField}`;
  if (dependsOn(step, ['page_link']) && !step.pageId) return 'needs a page to link to';
  if (dependsOn(step, EVENT_FIELDS) && !hasEventTrigger(content)) {
    return 'has event fields, but no event starts this sequence';
  }
  const isTooLate = lengthOf(step.delay) > MAX_DELAY_DAYS * DAY;
  return isTooLate ? `waits longer than ${MAX_DELAY_DAYS} days` : null;
}

function findSetupProblems(steps: Step[], { workspace, hasEmail }: Setup): Problem[] {
  const sendsEmail = steps.some(({ channel }) => channel === 'email');
  const needsNumber = steps.some(
    (step) => step.channel === 'sms' || dependsOn(step, ['business_phone']),
  );
  const problems: Problem[] = [];
  if (sendsEmail && !hasEmail) {
    problems.push({ message: 'Email is not connected', place: 'channels' });
  }
  if (sendsEmail && !workspace.postalAddress) {
    const message = 'Emails must carry your postal address. Add it in Settings';
    problems.push({ message, place: 'business' });
  }
  if (needsNumber && !workspace.centralNumber) {
    const message = 'Choose a business number in Settings › Channels';
    problems.push({ message, place: 'channels' });
  }
  return problems;
}

/** All that keeps a sequence from being published. The editor and the server both ask this. */
export function findProblems(content: SequenceContent, setup: Setup): Problem[] {
  const { title, steps, sendingHours } = content;
  const problems: Problem[] = [];
  if (!title.trim()) problems.push({ message: 'Give the sequence a name', place: 'editor' });
  if (steps.length === 0) problems.push({ message: 'Add at least one step', place: 'editor' });
  for (const [index, step] of steps.entries()) {
    const problem = findStepProblem(step, content);
    const place = { stepId: step.id };
    if (problem) problems.push({ message: `Step ${index + 1} ${problem}`, place });
  }
  if (sendingHours.isOn && sendingHours.from >= sendingHours.until) {
    problems.push({ message: 'Sending hours must end after they begin', place: 'editor' });
  }
  return [...problems, ...findSetupProblems(steps, setup)];
}
