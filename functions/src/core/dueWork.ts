import type { DocumentData, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { MINUTE, SECOND } from '@/domain/core/time';

import type { Found } from './documents';
import { logFailure } from './log';
import type { Server, Tenant } from './server';
import { findTenant } from './tenants';

export const JOB_CONCURRENCY = 50;
const PAGE_SIZE = 250;
// The next run carries on from wherever this one stops.
const TIME_BUDGET = 45 * SECOND;
const WAIT_AFTER_ERROR = 5 * MINUTE;

interface DueWork<Data extends DocumentData> {
  /** Needs a collection-group index on `status`, `workspaceId` and the due field. */
  collection: string;
  status: string;
  dueField: keyof Data & string;
  /** Must leave the document no longer due. Runs can overlap, so it must claim before it acts. */
  handle: (tenant: Tenant, due: Found<Data>) => Promise<void>;
}

async function handleOrPostpone<Data extends { workspaceId: string }>(
  server: Server,
  work: DueWork<Data>,
  tenant: Tenant | undefined,
  due: Found<Data>,
) {
  try {
    await (tenant ? work.handle(tenant, due) : due.ref.delete());
  } catch (error) {
    logFailure(`Could not handle ${due.ref.path}`, error);
    const later = server.now() + WAIT_AFTER_ERROR;
    await due.ref
      .update(work.dueField, later, { lastUpdateTime: due.updateTime })
      .catch((refusal: unknown) => logFailure(`Could not postpone ${due.ref.path}`, refusal));
  }
}

async function handlePage<Data extends { workspaceId: string }>(
  server: Server,
  work: DueWork<Data>,
  page: Found<Data>[],
) {
  const workspaceIds = new Set<string>(page.map((due) => due.get('workspaceId')));
  const tenants = await Promise.all([...workspaceIds].map((id) => findTenant(server, id)));
  const tenantsById = new Map(tenants.filter((t) => t !== null).map((t) => [t.workspace.id, t]));
  await pMap(
    page,
    (due) => handleOrPostpone(server, work, tenantsById.get(due.get('workspaceId')), due),
    { concurrency: JOB_CONCURRENCY },
  );
}

/**
 * Handles what is due in every workspace. It goes round the workspaces, giving each at most a page
 * before the next has its turn, so neither a backlog nor a bad record holds anyone else up.
 */
export async function drainDue<Data extends { workspaceId: string }>(
  server: Server,
  work: DueWork<Data>,
) {
  const deadline = performance.now() + TIME_BUDGET;
  let lastWorkspaceId: string | null = null;
  while (performance.now() < deadline) {
    const due = (server.db.collectionGroup(work.collection) as Query as Query<Data, Data>)
      .where('status', '==', work.status)
      .where(work.dueField, '<=', server.now())
      .orderBy('workspaceId')
      .orderBy(work.dueField)
      .limit(PAGE_SIZE);
    const query: Query<Data, Data> = lastWorkspaceId ? due.startAfter(lastWorkspaceId) : due;
    const page = (await query.get()).docs;
    await handlePage(server, work, page);
    const isFull = page.length === PAGE_SIZE;
    if (!isFull && lastWorkspaceId === null) return;
    lastWorkspaceId = isFull ? page.at(-1)?.get('workspaceId') : null;
  }
}
