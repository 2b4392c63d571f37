import type { Draft } from '@/domain/drafts/types';

export interface SequenceCollections {
  sequences: Draft;
}
