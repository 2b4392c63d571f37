import { randomUUID } from 'node:crypto';

import { slugify } from '@/domain/core/text';
import { newEventContent } from '@/domain/events/content';
import type { EventContent } from '@/domain/events/types';
import { pageUrlOf } from '@/domain/pages/address';
import { eventPageContent } from '@/domain/pages/templates';
import type { FormBlock, PageContent } from '@/domain/pages/types';

import type { Business } from './business';
import { savePage } from './pages';

export const JOIN_URL = 'https://meet.example.com/secret-room';

/** Saves the Owner's draft as the app does. A new one is an hour's webinar, a week from now. */
export async function saveEvent(business: Business, eventId: string, edits: Partial<EventContent>) {
  const { workspace, now } = await business.tenant();
  const before = await business.find('events', eventId);
  const usual = {
    ...newEventContent(workspace.timezone, now()),
    title: 'Open day',
    joinUrl: JOIN_URL,
  };
  const content = { ...(before?.content ?? usual), ...edits };
  await business.put('events', {
    ...(before ?? { id: eventId, ownerId: business.owner.uid, live: null, createdAt: now() }),
    content,
    revision: (before?.revision ?? 0) + 1,
    saveId: randomUUID(),
    updatedAt: now(),
  });
  return content;
}

/** The usual registration page, with changes to its form. */
export function registrationPage(title: string, form: Partial<FormBlock> = {}): PageContent {
  const page = eventPageContent(title, slugify(title));
  const blocks = page.blocks.map((block) =>
    block.type === 'form' ? { ...block, ...form } : block,
  );
  return { ...page, blocks };
}

export async function publishEvent(
  business: Business,
  details: Partial<EventContent> = {},
  page?: PageContent,
) {
  const eventId = randomUUID();
  const content = await saveEvent(business, eventId, details);
  await savePage(business, page ?? registrationPage(content.title), eventId);
  await business.owner.call('publishEvent', { eventId });
  const { settings } = await business.tenant();
  const { slug } = (await business.get('pages', eventId)).content;
  return { ...content, eventId, url: pageUrlOf(settings.publicUrl, business.slug, slug) };
}

export type PublishedEvent = Awaited<ReturnType<typeof publishEvent>>;
