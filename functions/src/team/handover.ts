import type { CollectionName } from '@/domain/collections';
import { MINUTE, type Instant } from '@/domain/core/time';
import { DRAFT_COLLECTIONS } from '@/domain/drafts/types';

import { updateAll } from '../core/bulkWrites';
import type { Changes } from '../core/changes';
import { collectionAt, doc, privateCollection, readData } from '../core/documents';
import { logFailure } from '../core/log';
import type { Server, Tenant } from '../core/server';
import { findTenant } from '../core/tenants';
import { newToken } from '../core/tokens';
import { firstActiveOrOwner } from '../workspaces/members';

/** Notes that someone has left, until all their work has passed to an owner. */
export interface Handover {
  id: string;
  workspaceId: string;
  memberId: string;
  /** The owner who removed them, or null for any owner. */
  heirId: string | null;
  createdAt: Instant;
}

interface Holding {
  collection: CollectionName;
  /** The fields that name the member. Documents are found by the first. */
  fields: [string, ...string[]];
}

const HOLDINGS: Holding[] = [
  ...DRAFT_COLLECTIONS.map((collection): Holding => ({ collection, fields: ['ownerId'] })),
  { collection: 'templates', fields: ['ownerId'] },
  { collection: 'tasks', fields: ['assigneeId', 'ownerId'] },
  { collection: 'conversations', fields: ['assigneeId'] },
  { collection: 'contacts', fields: ['ownerMemberId'] },
];

const HANDOVERS_PER_RUN = 20;
// A request that began before they left can still give them something for this long.
const SETTLING_TIME = 2 * MINUTE;

function handovers(server: Server) {
  return collectionAt<Handover>(server, 'handovers');
}

export function stageHandover(
  tenant: Tenant,
  changes: Changes,
  people: Pick<Handover, 'memberId' | 'heirId'>,
): Handover {
  const workspaceId = tenant.workspace.id;
  const handover = { ...people, id: newToken(), workspaceId, createdAt: tenant.now() };
  changes.create(handovers(tenant).doc(handover.id), handover);
  return handover;
}

function passOn(tenant: Tenant, { collection, fields }: Holding, memberId: string, heirId: string) {
  const theirs = privateCollection(tenant, collection).where(fields[0], '==', memberId);
  return updateAll(tenant, theirs, Object.fromEntries(fields.map((field) => [field, heirId])));
}

export async function handOver(server: Server, { workspaceId, memberId, heirId }: Handover) {
  const tenant = await findTenant(server, workspaceId);
  if (!tenant) return;
  const isBack = (await readData(doc(tenant, 'members', memberId)))?.status === 'active';
  if (isBack) return;
  const heir = await firstActiveOrOwner(tenant, [heirId]);
  await Promise.all(HOLDINGS.map((holding) => passOn(tenant, holding, memberId, heir.id)));
}

/** Goes over each handover once more, which also completes one that was interrupted. */
export async function finishHandovers(server: Server) {
  const { docs: settled } = await handovers(server)
    .where('createdAt', '<=', server.now() - SETTLING_TIME)
    .limit(HANDOVERS_PER_RUN)
    .get();
  for (const seen of settled) {
    try {
      await handOver(server, seen.data());
      await seen.ref.delete();
    } catch (error) {
      logFailure(`Could not finish ${seen.ref.path}`, error);
    }
  }
}
