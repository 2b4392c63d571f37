import { randomUUID } from 'node:crypto';

import type { InputOf } from '@/domain/callables';
import { parseInput } from '@/domain/core/fields';
import { Refusal } from '@/domain/core/refusal';
import { lookupsOf } from '@/domain/sequences/enrollment';
import { findProblems } from '@/domain/sequences/problems';
import { sequenceSchema } from '@/domain/sequences/schema';
import { linksToPage } from '@/domain/sequences/stepText';
import type { SequenceContent, Step } from '@/domain/sequences/types';

import { rememberTags } from '../contacts/tags';
import { atomically, type Changes } from '../core/changes';
import { collection, doc, exists, read, readData } from '../core/documents';
import type { Caller } from '../core/server';
import { readOwnDraft } from '../drafts/drafts';
import { runJobPage, stageJob, type BatchJob } from './batchJobs';

function checkedContent(caller: Caller, draft: unknown): SequenceContent {
  const content = parseInput(sequenceSchema, draft);
  const { workspace, providers } = caller;
  const [problem] = findProblems(content, { workspace, hasEmail: providers.mailer !== null });
  if (problem) throw new Refusal('failed-precondition', problem.message);
  return content;
}

async function readPageSlugs(caller: Caller, steps: Step[]): Promise<Record<string, string>> {
  const entries = steps.map(async (step, index) => {
    if (!step.pageId || !linksToPage(step)) return [];
    const live = (await readData(doc(caller, 'pages', step.pageId)))?.live;
    if (live?.isPublished) return [[step.pageId, live.slug]];
    const problem = `Step ${index + 1} links to a page that is not published`;
    throw new Refusal('failed-precondition', problem);
  });
  return Object.fromEntries((await Promise.all(entries)).flat());
}

/** Commits a change to a sequence, and then has its enrollments follow. */
async function changeAndReplan(
  caller: Caller,
  sequenceId: string,
  change: (changes: Changes) => Promise<void>,
) {
  const job: BatchJob = { kind: 'replan', id: randomUUID(), sequenceId };
  await atomically(caller, async (changes) => {
    await change(changes);
    stageJob(caller, changes, job);
  });
  await runJobPage(caller, job);
}

function readBothSides(caller: Caller, sequenceId: string) {
  return Promise.all([
    readOwnDraft(caller, 'sequences', sequenceId),
    read(doc(caller, 'liveSequences', sequenceId)),
  ]);
}

export function publishSequence(caller: Caller, { sequenceId }: InputOf<'publishSequence'>) {
  return changeAndReplan(caller, sequenceId, async (changes) => {
    const [draft, live] = await readBothSides(caller, sequenceId);
    const content = checkedContent(caller, draft.data().content);
    const { active = true, version = 0 } = live.data() ?? {};
    changes.setSeen(live, {
      ...content,
      ...lookupsOf(content),
      id: sequenceId,
      active,
      version: version + 1,
      pageSlugs: await readPageSlugs(caller, content.steps),
      sender: caller.member.displayName,
    });
    changes.updateSeen(draft, { live: { active, revision: draft.data().revision } });
    const tags = content.triggers.flatMap((trigger) => (trigger.kind === 'tag' ? trigger.tag : []));
    rememberTags(caller, changes, tags);
  });
}

export function setSequenceActive(
  caller: Caller,
  { sequenceId, active }: InputOf<'setSequenceActive'>,
) {
  return changeAndReplan(caller, sequenceId, async (changes) => {
    const [draft, live] = await readBothSides(caller, sequenceId);
    const standing = draft.data().live;
    if (!standing || !exists(live)) {
      throw new Refusal('failed-precondition', 'This sequence is not activated');
    }
    changes.updateSeen(live, { active, version: live.data().version + (active ? 1 : 0) });
    changes.updateSeen(draft, { live: { ...standing, active } });
  });
}

export function deleteSequence(caller: Caller, { sequenceId }: InputOf<'deleteSequence'>) {
  return changeAndReplan(caller, sequenceId, async (changes) => {
    const [draft, live] = await readBothSides(caller, sequenceId);
    const links = await collection(caller, 'formLinks').where('sequenceId', '==', sequenceId).get();
    changes.deleteSeen(draft);
    changes.delete(live.ref);
    for (const link of links.docs) changes.deleteSeen(link);
  });
}
