import { useMemo } from 'react';

import { viewOfDraft } from '@/domain/events/eventView';
import type { EventView } from '@/domain/pages/types';

import { useDraft } from './useDrafts';

/** What the preview of an event's page shows in its event block. */
export function useEventView(eventId: string | null): EventView | null {
  const content = useDraft('events', eventId ?? '').value?.content;
  return useMemo(() => (content ? viewOfDraft(content) : null), [content]);
}
