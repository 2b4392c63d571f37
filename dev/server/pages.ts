import { randomUUID } from 'node:crypto';

import { pageUrlOf } from '@/domain/pages/address';
import { blankLabel, blanksOf, fillBlanks } from '@/domain/pages/blanks';
import { newBlock } from '@/domain/pages/blocks';
import { pageOf } from '@/domain/pages/templates/parts';
import type { FormBlock, PageContent } from '@/domain/pages/types';

import type { Business } from './business';

/** Views are counted only for a person's browser. */
export const PHONE_BROWSER = {
  'user-agent':
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.0 Mobile/15E148 Safari/604.1',
};

/** "Spring offer", at `spring-offer`: a heading and a form. */
export function formPage(form: Partial<FormBlock> = {}): PageContent {
  const blocks = [newBlock('heading', { title: 'Spring is here' }), newBlock('form', form)];
  return pageOf('Spring offer', 'fresh', blocks);
}

/** A template as its user would leave it: the blanks filled and the testimonial their own. */
export function filledIn(template: PageContent, answers: Record<string, string> = {}): PageContent {
  const standIns = blanksOf(template).map((blank) => [
    blank,
    blank.includes('link') ? 'example.com/guide.pdf' : blankLabel(blank),
  ]);
  const content = fillBlanks(template, { ...Object.fromEntries(standIns), ...answers });
  const blocks = content.blocks.map((block) =>
    block.type === 'testimonial' ? { ...block, author: 'Grace Okafor', isSample: false } : block,
  );
  return { ...content, blocks };
}

/** Saves the Owner's draft as the app does, making it if it is new. */
export async function savePage(
  business: Business,
  content: PageContent,
  pageId: string = randomUUID(),
) {
  const now = (await business.tenant()).now();
  const before = await business.find('pages', pageId);
  await business.put('pages', {
    id: pageId,
    ownerId: business.owner.uid,
    live: null,
    createdAt: now,
    ...before,
    content,
    revision: (before?.revision ?? 0) + 1,
    saveId: randomUUID(),
    updatedAt: now,
  });
  return pageId;
}

export async function publishPage(business: Business, content = formPage(), id?: string) {
  const pageId = await savePage(business, content, id);
  const { slug } = await business.owner.call('publishPage', { pageId });
  const { settings } = await business.tenant();
  return { pageId, url: pageUrlOf(settings.publicUrl, business.slug, slug) };
}
