import { MAX_SLUG_LENGTH, slugify } from '@/domain/core/text';

const ROOM_FOR_NUMBER = 4;

/** In a page's query, this keeps the team's own visit out of the results. */
export const PREVIEW_FLAG = 'preview';

export function pageUrlOf(publicUrl: string, workspaceSlug: string, slug: string): string {
  return `${publicUrl}/${workspaceSlug}/${slug}`;
}

/** `wanted`, or else the first of `wanted-2`, `wanted-3`… that is not taken. */
export function freeSlug(wanted: string, taken: string[]): string {
  const stem = slugify(wanted).slice(0, MAX_SLUG_LENGTH - ROOM_FOR_NUMBER);
  let slug = slugify(wanted);
  for (let number = 2; taken.includes(slug); number += 1) slug = slugify(`${stem}-${number}`);
  return slug;
}
