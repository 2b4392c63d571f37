import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { whyOutOfReach } from '@/domain/workspaces/reach';

import { atomically } from '../core/changes';
import { read, readExisting } from '../core/documents';
import { logFailure } from '../core/log';
import type { Caller, Server } from '../core/server';
import { businessNumbers, workspaceDoc } from '../core/tenants';
import { idFrom, newToken } from '../core/tokens';
import { connected } from '../providers/providerError';
import { TELEPHONY } from '../providers/telephony';

const MAX_OFFERED = 20;
const TAKEN = 'This number is no longer free. Choose another';

export async function listFreeNumbers(caller: Caller): Promise<string[]> {
  const telephony = connected(caller.providers.telephony, TELEPHONY);
  const offered = (await telephony.listFreeNumbers(caller.workspace.country)).slice(0, MAX_OFFERED);
  const signposts = await Promise.all(offered.map((id) => read(businessNumbers(caller).doc(id))));
  return signposts.filter((signpost) => !signpost.exists).map((signpost) => signpost.id);
}

/** Gives a number back. If the gateway cannot take it now, the operator finds it in the log. */
export async function releaseNumber(server: Server, number: string) {
  await businessNumbers(server).doc(number).delete();
  await server.providers.telephony
    ?.releaseNumber(newToken(), number)
    .catch((error: unknown) => logFailure(`Could not release ${number} at the gateway`, error));
}

export async function chooseBusinessNumber(
  caller: Caller,
  { number }: InputOf<'chooseBusinessNumber'>,
) {
  const telephony = connected(caller.providers.telephony, TELEPHONY);
  const { id: workspaceId, centralNumber, limits } = caller.workspace;
  if (number === centralNumber) return;
  const outOfReach = whyOutOfReach(number, limits);
  if (outOfReach) throw new Refusal('failed-precondition', outOfReach);

  // Reserved here first, so that two workspaces cannot both go on to the gateway with it.
  const signpost = businessNumbers(caller).doc(number);
  const isFirstAsk = await atomically(caller, async (changes) => {
    const holderId = (await read(signpost)).data()?.workspaceId;
    if (holderId && holderId !== workspaceId) throw new Refusal('already-exists', TAKEN);
    if (!holderId) changes.create(signpost, { workspaceId });
    return !holderId;
  });
  try {
    // The reservation's own time makes a second tap the same request to the gateway.
    const { createTime } = await readExisting(signpost, 'number');
    await telephony.claimNumber(idFrom(workspaceId, number, createTime.valueOf()), number);
  } catch (error) {
    if (isFirstAsk) await signpost.delete();
    throw error;
  }

  const oldNumber = await atomically(caller, async (changes) => {
    const seen = await readExisting(workspaceDoc(caller), 'workspace');
    changes.updateSeen(seen, { centralNumber: number });
    return seen.data().centralNumber;
  });
  if (oldNumber && oldNumber !== number) await releaseNumber(caller, oldNumber);
}
