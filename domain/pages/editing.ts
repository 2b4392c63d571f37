import { slugify, truncate } from '@/domain/core/text';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';

import { freeSlug } from './address';
import { MAX_BLOCKS } from './blocks';
import type { Block, PageContent } from './types';

/** `list` with the entry at `from` moved to `to`. */
export function moved<Entry>(list: Entry[], from: number, to: number): Entry[] {
  const result = [...list];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}

export function insertBlock(content: PageContent, index: number, block: Block): PageContent {
  const { blocks } = content;
  if (blocks.length >= MAX_BLOCKS || blocks.some(({ id }) => id === block.id)) return content;
  return { ...content, blocks: [...blocks.slice(0, index), block, ...blocks.slice(index)] };
}

export function moveBlock(content: PageContent, blockId: string, to: number): PageContent {
  const from = content.blocks.findIndex(({ id }) => id === blockId);
  if (from < 0 || to === from || !content.blocks[to]) return content;
  return { ...content, blocks: moved(content.blocks, from, to) };
}

export function removeBlock(content: PageContent, blockId: string): PageContent {
  return { ...content, blocks: content.blocks.filter(({ id }) => id !== blockId) };
}

export function patchBlock(content: PageContent, blockId: string, patch: object): PageContent {
  const blocks = content.blocks.map((block) =>
    block.id === blockId ? { ...block, ...patch } : block,
  );
  return { ...content, blocks };
}

/** The address follows the name until it is chosen by hand or has been public. */
export function renamePage(content: PageContent, title: string, wasPublic: boolean): PageContent {
  const follows = !wasPublic && content.slug === slugify(content.title);
  return { ...content, title, slug: follows ? slugify(title) : content.slug };
}

export function copyOfPage(content: PageContent): PageContent {
  const title = truncate(`Copy of ${content.title}`, MAX_TITLE_LENGTH);
  return { ...content, title, slug: freeSlug(content.slug, [content.slug]) };
}
