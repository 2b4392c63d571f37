import { DAY } from '@/domain/core/time';
import type { Signal } from '@/domain/sequences/signals';
import type { Enrollment, StepRecord } from '@/domain/sequences/types';

import { readData } from '../core/documents';
import type { Tenant } from '../core/server';
import { outboundMessages } from '../messages/outbound/queue';

const RESPONSE_TIME = 7 * DAY;

async function findLastSent(tenant: Tenant, records: StepRecord[]): Promise<StepRecord | null> {
  const recent = records.filter(({ at }) => tenant.now() - at <= RESPONSE_TIME);
  for (const record of recent.reverse().sort((a, b) => b.at - a.at)) {
    const { messageId } = record;
    const message = messageId ? await readData(outboundMessages(tenant).doc(messageId)) : null;
    if (message?.status === 'sent' || message?.status === 'delivered') return record;
  }
  return null;
}

/** Credits a reply or an opt-out to the step that the contact got last, even in an ended sequence. */
export async function withResponse(
  tenant: Tenant,
  enrollments: Enrollment[],
  signal: Signal,
): Promise<Enrollment[]> {
  if (signal.kind !== 'replied' && signal.kind !== 'optedOut') return enrollments;
  const records = enrollments
    .flatMap(({ history }) => history)
    .filter(({ channel }) => signal.kind === 'replied' || channel === signal.channel);
  const last = await findLastSent(tenant, records);
  if (!last || last.responses.includes(signal.kind)) return enrollments;

  const credited = { ...last, responses: [...last.responses, signal.kind] };
  return enrollments.map((enrollment) => ({
    ...enrollment,
    history: enrollment.history.map((record) => (record === last ? credited : record)),
  }));
}
