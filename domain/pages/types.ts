import type { Draft } from '@/domain/drafts/types';

export interface PageCollections {
  pages: Draft;
}
