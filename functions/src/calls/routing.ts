import { whyNotCallable } from '@/domain/calls/reach';
import { ACCEPT_KEY, RING_SECONDS } from '@/domain/calls/types';

import { collection, doc, readData, readList } from '../core/documents';
import type { Tenant } from '../core/server';
import type { Ring, Routing } from '../providers/voice';

const MAX_VOICEMAIL_SECONDS = 120;

/** The key press keeps a switched-off phone's own voicemail from taking the call. */
export function ringFor(phones: Ring['phones'], callerId: string, announcement: string): Ring {
  return {
    phones,
    callerId,
    seconds: RING_SECONDS,
    prompt: `${announcement}. Press ${ACCEPT_KEY} to connect.`,
    acceptKey: ACCEPT_KEY,
  };
}

/** The member whose forwarding phone this is. Such a number is never logged or made a contact. */
export async function findMemberIdByPhone(tenant: Tenant, phone: string): Promise<string | null> {
  const query = collection(tenant, 'forwardingPhones').where('phone', '==', phone).limit(1);
  return (await readList(query))[0]?.id ?? null;
}

/** Each phone once, even if two members share it, and never the one that is calling. */
export async function readPhonesOnDuty(tenant: Tenant, caller: string | null) {
  const members = await readList(
    collection(tenant, 'members').where('status', '==', 'active').where('onDuty', '==', true),
  );
  const forwarding = await Promise.all(
    members.map(({ id }) => readData(doc(tenant, 'forwardingPhones', id))),
  );
  const memberIdsByPhone = new Map(
    forwarding
      .filter((entry) => entry !== null)
      .filter(({ phone }) => phone !== caller && !whyNotCallable(phone, tenant.workspace))
      .map(({ phone, id }) => [phone, id]),
  );
  return [...memberIdsByPhone].map(([number, memberId]) => ({ memberId, number }));
}

export function routingFor(
  { workspace }: Tenant,
  call: { contactName: string | null; to: string },
  phones: Ring['phones'],
): Routing {
  const from = call.contactName ? `, from ${call.contactName}` : '';
  return {
    ring: ringFor(phones, call.to, `A call for ${workspace.name}${from}`),
    voicemail: {
      greeting: `You have reached ${workspace.name}. Please leave a message after the tone.`,
      maxSeconds: MAX_VOICEMAIL_SECONDS,
    },
  };
}
