import type { DocumentData, Query } from 'firebase-admin/firestore';
import pMap from 'p-map';

import { MINUTE, SECOND } from '@/domain/core/time';

import type { Found } from './documents';
import { logFailure } from './log';
import type { Server, Tenant } from './server';
import { findTenant } from './tenants';

export const JOB_CONCURRENCY = 50;
const PAGE_SIZE = 250;
const TIME_BUDGET = 45 * SECOND;
const WAIT_AFTER_ERROR = 5 * MINUTE;

/** The workspace that each line of work was serving when its last run ran out of time. */
const stoppedAt = new Map<string, string>();

interface DueWork<Data extends DocumentData> {
  /** Needs a collection-group index on `status`, `workspaceId` and the due field. */
  collection: string;
  status: string;
  dueField: keyof Data & string;
  /** Makes a line of its own for the documents with this value. The index needs its field too. */
  only?: [field: keyof Data & string, value: string];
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

/** Starts nothing after the deadline. Returns the last workspace that it got to. */
async function handlePage<Data extends { workspaceId: string }>(
  server: Server,
  work: DueWork<Data>,
  page: Found<Data>[],
  deadline: number,
): Promise<string | null> {
  const workspaceIds = new Set<string>(page.map((due) => due.get('workspaceId')));
  const tenants = await Promise.all([...workspaceIds].map((id) => findTenant(server, id)));
  const tenantsById = new Map(tenants.filter((t) => t !== null).map((t) => [t.workspace.id, t]));
  let reachedId: string | null = null;
  async function handleInTime(due: Found<Data>) {
    if (performance.now() >= deadline) return;
    const workspaceId: string = due.get('workspaceId');
    reachedId = workspaceId;
    await handleOrPostpone(server, work, tenantsById.get(workspaceId), due);
  }
  await pMap(page, handleInTime, { concurrency: JOB_CONCURRENCY });
  return reachedId;
}

async function readDuePage<Data extends DocumentData>(
  server: Server,
  { collection, status, dueField, only }: DueWork<Data>,
  afterWorkspaceId: string | null,
): Promise<Found<Data>[]> {
  const group = server.db.collectionGroup(collection) as Query as Query<Data, Data>;
  const due = (only ? group.where(only[0], '==', only[1]) : group)
    .where('status', '==', status)
    .where(dueField, '<=', server.now())
    .orderBy('workspaceId')
    .orderBy(dueField)
    .limit(PAGE_SIZE);
  return (await (afterWorkspaceId ? due.startAfter(afterWorkspaceId) : due).get()).docs;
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
  const line = [server.settings.publicUrl, work.collection, work.only].join(' ');
  let afterId = stoppedAt.get(line) ?? null;
  stoppedAt.delete(line);
  for (;;) {
    const page = await readDuePage(server, work, afterId);
    const reachedId = await handlePage(server, work, page, deadline);
    if (performance.now() >= deadline) {
      if (reachedId) stoppedAt.set(line, reachedId);
      return;
    }
    const isFull = page.length === PAGE_SIZE;
    if (!isFull && afterId === null) return;
    afterId = isFull ? reachedId : null;
  }
}
