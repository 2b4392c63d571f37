import { randomUUID } from 'node:crypto';

import type { InputOf } from '@/domain/callables';
import { Refusal } from '@/domain/core/refusal';
import { freeSlug } from '@/domain/pages/address';
import { formOf, showsEvent } from '@/domain/pages/blocks';
import { readyToPublish } from '@/domain/pages/problems';
import { statusOf, versionIdOf } from '@/domain/pages/status';
import type { LivePage, Page, PageContent, PageVersion } from '@/domain/pages/types';

import { rememberTags } from '../contacts/tags';
import { atomically, type Changes } from '../core/changes';
import { doc, readData, readExisting, type Found } from '../core/documents';
import type { Caller } from '../core/server';
import { readOwnDraft } from '../drafts/drafts';
import { closeAddress, isSlugTaken, moveAddress } from './addresses';

async function belongsToEvent(caller: Caller, page: Page): Promise<boolean> {
  return (await readData(doc(caller, 'events', page.id)))?.ownerId === page.ownerId;
}

/** An event's page comes and goes with its event. */
export async function refuseForEvent(caller: Caller, pageId: string, message: string) {
  const page = (await readOwnDraft(caller, 'pages', pageId)).data();
  if (await belongsToEvent(caller, page)) throw new Refusal('failed-precondition', message);
}

function checkEventBlocks(content: PageContent, isForEvent: boolean) {
  if (isForEvent && !(showsEvent(content) && formOf(content))) {
    throw new Refusal('invalid-argument', "An event's page needs its event block and a form");
  }
  if (!isForEvent && showsEvent(content)) {
    throw new Refusal('invalid-argument', 'Delete the event block, since this page has no event');
  }
}

/** Nobody chose a new event's slug, so a taken one gets a number instead of a refusal. */
async function findFreeSlug(caller: Caller, wanted: string): Promise<string> {
  const taken: string[] = [];
  while (await isSlugTaken(caller, freeSlug(wanted, taken))) taken.push(freeSlug(wanted, taken));
  return freeSlug(wanted, taken);
}

/** Marks a page as unpublished because another is taking its address, and gives that address. */
async function vacate(caller: Caller, changes: Changes, pageId: string) {
  const seen = await readExisting(doc(caller, 'pages', pageId), 'page');
  const { live } = seen.data();
  if (live) changes.updateSeen(seen, { live: { ...live, isPublished: false } });
  return live?.slug;
}

function stageVersion(caller: Caller, changes: Changes, seen: Found<Page>, content: PageContent) {
  const page = seen.data();
  const number = (page.live?.version ?? 0) + 1;
  const publishedAt = caller.now();
  const version: PageVersion = {
    id: versionIdOf(page.id, number),
    pageId: page.id,
    number,
    content,
    publishedAt,
    publishedBy: caller.member.displayName,
  };
  // The draft is given the slug that it went live under, as one more save.
  const { slug } = content;
  const keepsSlug = slug === page.content.slug;
  const revision = keepsSlug ? page.revision : page.revision + 1;
  const save = keepsSlug ? {} : { 'content.slug': slug, revision, saveId: randomUUID() };
  const live = { isPublished: true, slug, version: number, revision, publishedAt };
  changes.create(doc(caller, 'pageVersions', version.id), version);
  changes.updateSeen(seen, { ...save, live });
  return { version, live };
}

/** Makes the caller's draft the page that visitors see. Publishing it unchanged does nothing. */
export async function stagePublishing(
  caller: Caller,
  changes: Changes,
  pageId: string,
  { takesSlugFrom }: { takesSlugFrom?: string } = {},
): Promise<LivePage> {
  const seen = await readOwnDraft(caller, 'pages', pageId);
  const page = seen.data();
  if (page.live && statusOf(page) === 'published') return page.live;

  const content = readyToPublish(page.content, caller.workspace.country);
  const isForEvent = await belongsToEvent(caller, page);
  checkEventBlocks(content, isForEvent);
  const inherited = takesSlugFrom && (await vacate(caller, changes, takesSlugFrom));
  const isNewEvent = isForEvent && !page.live;
  const slug = inherited ?? (isNewEvent ? await findFreeSlug(caller, content.slug) : content.slug);

  const { version, live } = stageVersion(caller, changes, seen, { ...content, slug });
  await moveAddress(caller, changes, version, takesSlugFrom);
  rememberTags(caller, changes, formOf(content)?.tags ?? []);
  return live;
}

export function publishPage(caller: Caller, { pageId }: InputOf<'publishPage'>) {
  return atomically(caller, async (changes) => {
    const page = await readData(doc(caller, 'pages', pageId));
    if (!page?.live?.isPublished) await refuseForEvent(caller, pageId, 'Publish the event first');
    return stagePublishing(caller, changes, pageId);
  });
}

export async function unpublishPage(caller: Caller, { pageId }: InputOf<'unpublishPage'>) {
  await refuseForEvent(caller, pageId, 'To close this page, cancel its event');
  await atomically(caller, async (changes) => {
    const seen = await readOwnDraft(caller, 'pages', pageId);
    const { live } = seen.data();
    if (!live?.isPublished) return;
    changes.updateSeen(seen, { live: { ...live, isPublished: false } });
    closeAddress(caller, changes, live.slug);
  });
}
