import type { Draft } from '@/domain/drafts/types';

export interface EventCollections {
  events: Draft;
}
