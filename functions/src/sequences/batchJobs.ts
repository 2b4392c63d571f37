import { FieldPath } from 'firebase-admin/firestore';
import pMap from 'p-map';
import pRetry from 'p-retry';

import type { Contact } from '@/domain/contacts/types';
import { SECOND, type Instant } from '@/domain/core/time';
import { planned, stopped } from '@/domain/sequences/enrollment';
import type { Enrollment, Trait } from '@/domain/sequences/types';

import { atomically, type Changes } from '../core/changes';
import { collection, exists, privateCollection, read, readList, type Ref } from '../core/documents';
import { drainDue, JOB_CONCURRENCY } from '../core/dueWork';
import { logFailure } from '../core/log';
import type { Server, Tenant } from '../core/server';
import { BY_HAND, enterAndSave } from './enter';
import { findSequence, saveEnrollment, timeAt } from './records';

/** Brings a sequence's enrollments in line with it after it was published, resumed or deleted. */
interface Replanning {
  kind: 'replan';
  id: string;
  sequenceId: string;
}

interface GroupEntry {
  kind: 'enroll';
  id: string;
  sequenceId: string;
  group: Trait;
  startsAt: Instant;
  /** The last contact who has been dealt with. */
  after: Pick<Contact, 'id' | 'createdAt'> | null;
}

/** Work on any number of contacts, done a page at a time. Doing a page twice changes nothing. */
export type BatchJob = Replanning | GroupEntry;

type StoredJob = BatchJob & { workspaceId: string; status: 'queued'; nextRunAt: Instant };

const JOBS = 'sequenceJobs';
const PAGE_SIZE = 100;
const TIME_PER_RUN = 20 * SECOND;

/** One bad record is passed over. If all fail it is an outage, and the page is left for later. */
async function workOnEach<Item>(page: Item[], work: (item: Item) => Promise<unknown>) {
  const errors: unknown[] = [];
  const attempt = (item: Item) =>
    pRetry(() => work(item), { retries: 2, minTimeout: 200 }).catch((error) => errors.push(error));
  await pMap(page, attempt, { concurrency: JOB_CONCURRENCY });
  if (errors.length > 0 && errors.length === page.length) throw errors[0];
  for (const error of errors) logFailure('A sequence job passed over a record', error);
}

function replan(tenant: Tenant, ref: Ref<Enrollment>, sequenceId: string) {
  return atomically(tenant, async (changes) => {
    const [seen, sequence] = await Promise.all([read(ref), findSequence(tenant, sequenceId)]);
    if (!exists(seen) || seen.data().status !== 'active') return;
    const enrollment = sequence
      ? planned(seen.data(), sequence, timeAt(tenant))
      : stopped(seen.data(), 'sequenceDeleted', tenant.now());
    saveEnrollment(tenant, changes, seen, enrollment);
  });
}

async function replanPage(tenant: Tenant, job: Replanning): Promise<Replanning | null> {
  const sequence = await findSequence(tenant, job.sequenceId);
  const { docs } = await collection(tenant, 'enrollments')
    .where('sequenceId', '==', job.sequenceId)
    .where('status', '==', 'active')
    .where('version', '<', sequence?.version ?? Number.MAX_SAFE_INTEGER)
    .limit(PAGE_SIZE)
    .get();
  await workOnEach(docs, ({ ref }) => replan(tenant, ref, job.sequenceId));
  return docs.length === PAGE_SIZE ? job : null;
}

function readGroupPage(tenant: Tenant, { group, after }: GroupEntry) {
  const present = collection(tenant, 'contacts').where('deletedAt', '==', null);
  const members =
    group.kind === 'tag'
      ? present.where('tags', 'array-contains', group.tag)
      : present.where('stage', '==', group.stage);
  const page = members
    .orderBy('createdAt', 'desc')
    .orderBy(FieldPath.documentId(), 'desc')
    .limit(PAGE_SIZE);
  return readList(after ? page.startAfter(after.createdAt, after.id) : page);
}

async function enrollPage(tenant: Tenant, job: GroupEntry): Promise<GroupEntry | null> {
  const sequence = await findSequence(tenant, job.sequenceId);
  if (!sequence) return null;
  const contacts = await readGroupPage(tenant, job);
  const entry = { ...BY_HAND, causeId: job.id, startsAt: job.startsAt, mayRepeat: false };
  await workOnEach(contacts, (contact) =>
    atomically(tenant, (changes) => enterAndSave(tenant, changes, contact, { sequence, entry })),
  );
  const last = contacts[PAGE_SIZE - 1];
  return last ? { ...job, after: { id: last.id, createdAt: last.createdAt } } : null;
}

/** Stores the job, so that the minute job finishes whatever its caller does not. */
export function stageJob(tenant: Tenant, changes: Changes, job: BatchJob) {
  changes.set(privateCollection<StoredJob>(tenant, JOBS).doc(job.id), {
    ...job,
    workspaceId: tenant.workspace.id,
    status: 'queued',
    nextRunAt: tenant.now() + TIME_PER_RUN,
  });
}

/** Does one page, and returns what is left of the job. */
export async function runJobPage(tenant: Tenant, job: BatchJob): Promise<BatchJob | null> {
  const rest = await (job.kind === 'replan' ? replanPage(tenant, job) : enrollPage(tenant, job));
  await atomically(tenant, (changes) =>
    rest
      ? stageJob(tenant, changes, rest)
      : changes.delete(privateCollection(tenant, JOBS).doc(job.id)),
  );
  return rest;
}

export function runBatchJobs(server: Server) {
  return drainDue<StoredJob>(server, {
    collection: JOBS,
    status: 'queued',
    dueField: 'nextRunAt',
    async handle(tenant, due) {
      const deadline = performance.now() + TIME_PER_RUN;
      let job: BatchJob | null = due.data();
      while (job && performance.now() < deadline) job = await runJobPage(tenant, job);
    },
  });
}
