import type { FieldErrors, Typed } from '@/domain/pages/entry';
import type { EventView, PageContent } from '@/domain/pages/types';
import type { Workspace } from '@/domain/workspaces/types';

/** The names of the form's inputs that a visitor does not see. */
export const HIDDEN_INPUTS = { version: 'version', source: 'source', trap: 'leave-empty' };

/** One visitor's copy of the form. */
export interface FormState {
  version: number;
  trafficSource: string | null;
  typed: Typed;
  errors: FieldErrors;
}

/** Everything that a page is drawn from, on the server and in the app's preview alike. */
export interface Scene {
  content: PageContent;
  workspace: Workspace;
  publicUrl: string;
  event: EventView | null;
  /** A preview has none. */
  formState?: FormState;
}

export function sectionIdOf(blockId: string): string {
  return `block-${blockId}`;
}
