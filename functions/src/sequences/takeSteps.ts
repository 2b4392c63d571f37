import type { Contact } from '@/domain/contacts/types';
import { SECOND } from '@/domain/core/time';
import { eventMergeValues } from '@/domain/events/wording';
import { addressOn } from '@/domain/messages/reachability';
import type { StepOrigin } from '@/domain/messages/types';
import { pageUrlOf } from '@/domain/pages/address';
import { completed, planned } from '@/domain/sequences/enrollment';
import { EVENT_FIELDS, mergeValuesFor, type MergeValues } from '@/domain/sequences/mergeFields';
import { lengthOf, stepsAhead } from '@/domain/sequences/schedule';
import { whySkipped } from '@/domain/sequences/skipping';
import { dependsOn, fillStep, fillStepWithShortLinks } from '@/domain/sequences/stepText';
import type { Enrollment, LiveSequence, Step, StepRecord } from '@/domain/sequences/types';

import type { Changes } from '../core/changes';
import { doc, readData } from '../core/documents';
import type { Tenant } from '../core/server';
import { idFrom } from '../core/tokens';
import { ticketUrlOf } from '../events/ticketLinks';
import { queueMessage } from '../messages/outbound/queue';
import { stageTask } from '../tasks/stageTask';
import { timeAt } from './records';
import { newLinkToken, stageShortLinks } from './shortLinks';

/** How soon the scheduler looks again at an enrollment whose message is on its way. */
export const TIME_TO_SEND = 30 * SECOND;

/** An enrollment with all that its steps are made from. */
interface Journey {
  sequence: LiveSequence;
  contact: Contact;
  enrollment: Enrollment;
}

async function readEventValues(tenant: Tenant, { registration }: Enrollment): Promise<MergeValues> {
  if (!registration) return {};
  const event = await readData(doc(tenant, 'liveEvents', registration.eventId));
  return event ? eventMergeValues(event, ticketUrlOf(tenant, registration.id)) : {};
}

async function readValues(tenant: Tenant, journey: Journey, step: Step): Promise<MergeValues> {
  const { workspace, settings } = tenant;
  const slug = step.pageId && journey.sequence.pageSlugs[step.pageId];
  return {
    ...mergeValuesFor(journey.contact, workspace, journey.sequence.sender),
    ...(await readEventValues(tenant, journey.enrollment)),
    page_link: slug ? pageUrlOf(settings.publicUrl, workspace.slug, slug) : '',
  };
}

function findSkipReason(tenant: Tenant, journey: Journey, step: Step, values: MergeValues) {
  const reason = whySkipped(step, journey.contact, tenant.workspace, tenant.now());
  if (reason) return reason;
  if (step.channel === 'sms' && !journey.enrollment.allowsTexts) return 'Declined texts';
  return dependsOn(step, EVENT_FIELDS) && !values.event_title
    ? 'Not registered for an event'
    : null;
}

function originOf({ sequence, enrollment }: Journey, stepId: string): StepOrigin {
  const [, following] = stepsAhead(sequence.steps, enrollment);
  return {
    kind: 'step',
    sequenceId: sequence.id,
    sequenceName: sequence.title,
    enrollmentId: enrollment.id,
    stepId,
    isAwaited: following !== undefined && lengthOf(following.delay) === 0,
    isLast: following === undefined,
  };
}

async function takeStep(
  tenant: Tenant,
  changes: Changes,
  journey: Journey,
  step: Step,
): Promise<StepRecord> {
  const { sequence, contact, enrollment } = journey;
  const { id: stepId, channel, assigneeId } = step;
  const values = await readValues(tenant, journey, step);
  const skipReason = findSkipReason(tenant, journey, step, values);
  const record = { stepId, channel, at: tenant.now(), messageId: null, skipReason, responses: [] };
  if (skipReason) return record;

  const id = idFrom(enrollment.id, stepId);
  if (channel === 'task') {
    const title = fillStep(step, values).body;
    await stageTask(tenant, changes, {
      id,
      title,
      assigneeId,
      contact,
      sequenceName: sequence.title,
    });
    return record;
  }
  const token = newLinkToken();
  const { publicUrl } = tenant.settings;
  const { urls, ...words } = fillStepWithShortLinks(step, values, { publicUrl, token });
  stageShortLinks(tenant, changes, { token, messageId: id, urls });
  queueMessage(tenant, changes, {
    ...words,
    id,
    contactId: contact.id,
    channel,
    address: addressOn(channel, contact) ?? '',
    origin: originOf(journey, stepId),
  });
  return { ...record, messageId: id };
}

/**
 * Stages the steps that are due and returns the enrollment after them. It goes no further than one
 * message, since a message can be held up and nothing may overtake it.
 */
export async function takeDueSteps(
  tenant: Tenant,
  changes: Changes,
  journey: Journey,
): Promise<Enrollment> {
  const { sequence } = journey;
  const time = timeAt(tenant);
  const before = planned(journey.enrollment, sequence, time);
  const [step] = stepsAhead(sequence.steps, before);
  if (!step) return completed(before, time.now);
  if (before.nextRunAt > time.now) return before;

  const record = await takeStep(tenant, changes, journey, step);
  const after = planned({ ...before, history: [...before.history, record] }, sequence, time);
  if (!record.messageId) return takeDueSteps(tenant, changes, { ...journey, enrollment: after });
  return { ...after, nextRunAt: Math.max(after.nextRunAt, time.now + TIME_TO_SEND) };
}
