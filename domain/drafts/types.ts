import type { Instant } from '@/domain/core/time';

export const DRAFT_COLLECTIONS = ['pages', 'sequences', 'events'] as const;
export type DraftCollection = (typeof DRAFT_COLLECTIONS)[number];

export const MAX_TITLE_LENGTH = 120;

export interface DraftContent {
  title: string;
}

/** A page, sequence or event as its owner edits it. Nothing in `content` is public yet. */
export interface Draft<Content extends DraftContent = DraftContent, Live = unknown> {
  id: string;
  ownerId: string;
  content: Content;
  /** Rises by one with each save, so that a save made from an older revision is refused. */
  revision: number;
  /** Tells the app that a save whose answer was lost did arrive. */
  saveId: string;
  /** What lists show about the published side. Only the server writes it. */
  live: Live | null;
  createdAt: Instant;
  updatedAt: Instant;
}
