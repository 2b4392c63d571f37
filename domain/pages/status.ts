import type { Page } from './types';

export type PageStatus = 'draft' | 'published' | 'edited' | 'unpublished';

/** An edited page is published, and its draft has changes that visitors do not see yet. */
export function statusOf({ live, revision }: Page): PageStatus {
  if (!live) return 'draft';
  if (!live.isPublished) return 'unpublished';
  return revision > live.revision ? 'edited' : 'published';
}

export function nameOf({ content }: Page): string {
  return content.title.trim() || 'Untitled page';
}

export function versionIdOf(pageId: string, number: number): string {
  return `${pageId}_${number}`;
}
