import type { InputOf } from '@/domain/callables';
import type { ChannelStates } from '@/domain/workspaces/types';

import { readData } from '../core/documents';
import type { Caller } from '../core/server';
import { workspaceDoc } from '../core/tenants';
import { inboxAddressOf } from '../messages/email/addressing';
import { usageToday } from '../messages/outbound/usage';

export async function updateBusiness(caller: Caller, details: InputOf<'updateBusiness'>) {
  const { centralNumber, country, limits } = caller.workspace;
  // Until it has a number, a business that chose the wrong country may still put that right.
  const countries = limits.countries.map((allowed) =>
    allowed === country && !centralNumber ? details.country : allowed,
  );
  await workspaceDoc(caller).update({ ...details, limits: { ...limits, countries } });
}

export async function setEmailSender(caller: Caller, { senderName }: InputOf<'setEmailSender'>) {
  await workspaceDoc(caller).update({ senderName });
}

export async function getChannelStates(caller: Caller): Promise<ChannelStates> {
  const { mailer, telephony } = caller.providers;
  const usage = await readData(usageToday(caller));
  return {
    publicUrl: caller.settings.publicUrl,
    email: mailer && { fromAddress: mailer.fromAddress, inboxAddress: inboxAddressOf(caller) },
    hasTelephony: telephony !== null,
    sentToday: { email: usage?.email ?? 0, sms: usage?.sms ?? 0 },
  };
}
