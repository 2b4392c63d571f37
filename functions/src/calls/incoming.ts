import { newCall } from '@/domain/calls/progress';
import type { Call } from '@/domain/calls/types';
import { isId } from '@/domain/core/fields';
import { parsePhone } from '@/domain/core/phone';
import { Refusal } from '@/domain/core/refusal';

import { atomically } from '../core/changes';
import { doc, readData } from '../core/documents';
import type { Server, Tenant } from '../core/server';
import { findTenantByNumber } from '../core/tenants';
import { idFrom } from '../core/tokens';
import { admitContact } from '../intake/admitContact';
import type { CallReport, Routing } from '../providers/voice';
import { signalSequences } from '../sequences/signals';
import { recordProgress } from './progress';
import { findMemberIdByPhone, readPhonesOnDuty, routingFor } from './routing';

function callersPhone(tenant: Tenant, report: CallReport): string | null {
  return parsePhone(report.from ?? '', tenant.workspace.country);
}

/** The call's record, made by whichever of its events gets here first. */
function logIncomingCall(tenant: Tenant, report: CallReport): Promise<Call> {
  const ref = doc(tenant, 'calls', idFrom('incoming', report.id));
  const phone = callersPhone(tenant, report);
  return atomically(tenant, async (changes) => {
    const [logged, teammateId] = await Promise.all([
      readData(ref),
      phone ? findMemberIdByPhone(tenant, phone) : null,
    ]);
    if (logged) return logged;

    // Members ring the business number back, and their own number must stay private even then.
    const from = teammateId ? null : phone;
    const admission = from
      ? await admitContact(tenant, changes, { source: 'Phone call', phone: from })
      : null;
    if (admission?.isNew === false) {
      await signalSequences(tenant, changes, admission.contact, [{ kind: 'replied' }]);
    }
    const call = newCall({
      id: ref.id,
      workspaceId: tenant.workspace.id,
      contactId: admission?.contact.id ?? null,
      contactName: admission?.contact.name ?? null,
      direction: 'in',
      from,
      to: report.to,
      placedByMemberId: teammateId,
      createdAt: Math.min(report.startedAt, tenant.now()),
    });
    changes.create(ref, call);
    return call;
  });
}

export async function routeIncomingCall(server: Server, report: CallReport): Promise<Routing> {
  const tenant = await findTenantByNumber(server, report.to);
  if (!tenant) throw new Refusal('not-found', 'No business has this number');
  const [{ contactName }, phones] = await Promise.all([
    logIncomingCall(tenant, report),
    readPhonesOnDuty(tenant, callersPhone(tenant, report)),
  ]);
  return routingFor(tenant, { contactName, to: report.to }, phones);
}

/** Only a member's id is believed, in case a gateway names the phone that answered instead. */
async function findWhoAnswered(tenant: Tenant, { answeredBy }: CallReport) {
  return answeredBy && isId(answeredBy) ? readData(doc(tenant, 'members', answeredBy)) : null;
}

export async function updateIncomingCall(server: Server, report: CallReport) {
  const tenant = await findTenantByNumber(server, report.to);
  if (!tenant) return;
  const [call, member] = await Promise.all([
    logIncomingCall(tenant, report),
    findWhoAnswered(tenant, report),
  ]);
  await recordProgress(tenant, call.id, { ...report, answeredByMemberId: member?.id });
}
