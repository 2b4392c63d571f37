import { awaitsAttendance } from '@/domain/events/attendance';
import { eventSlugOf } from '@/domain/events/content';
import { liveEventsQuery, unpublishedEventsQuery } from '@/domain/events/queries';
import { guestsToTell } from '@/domain/events/seats';
import type { EventDraft, LiveEvent } from '@/domain/events/types';
import { eventPageContent } from '@/domain/pages/templates';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useNow } from './core/useFormat';
import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useNavigator } from './core/useNavigator';
import { useServer } from './core/useServer';
import { useCreateDraft, useDraft, useDraftList } from './useDrafts';

const RECENT_EVENTS = 5;

export function useShownEventList() {
  return useKeptState<'upcoming' | 'past' | 'drafts'>('events.list', 'upcoming');
}

export function useLiveEvent(eventId: string | null) {
  return useDocument('liveEvents', eventId);
}

export function useLiveEventList(isPast: boolean) {
  return useList(liveEventsQuery({ isPast }));
}

/** The latest of the last few events that still waits for someone to say who came. */
export function useEventAwaitingAttendance(): LiveEvent | undefined {
  const now = useNow();
  const recent = useList({ ...liveEventsQuery({ isPast: true }), pageSize: RECENT_EVENTS });
  return recent.value?.find((event) => awaitsAttendance(event, now));
}

export function useUnpublishedEventList() {
  return useDraftList(unpublishedEventsQuery);
}

/** An event's draft and its page's, which are saved and first published together. */
export function useEventDrafts(eventId: string) {
  const call = useServer();
  const createPage = useCreateDraft('pages');
  const event = useDraft('events', eventId);
  const page = useDraft('pages', eventId);
  const flush = () => Promise.all([event.flush(), page.flush()]);

  // The copy that a lost save leaves behind comes without a page.
  function ensurePage() {
    const title = event.value?.content.title;
    if (page.value === null && event.isMine && title) {
      createPage(eventPageContent(title, eventSlugOf(title)), eventId);
    }
  }

  async function publish() {
    ensurePage();
    await flush();
    await call('publishEvent', { eventId });
  }

  return { event, page, flush, ensurePage, publish };
}

export function useEventActions({ id: eventId, content }: EventDraft, event: LiveEvent | null) {
  const call = useServer();
  const navigator = useNavigator();
  const drafts = useEventDrafts(eventId);
  const [, showList] = useShownEventList();
  const guests = event && guestsToTell(event);

  return {
    page: drafts.page.value,
    isMine: drafts.event.isMine,
    openPage() {
      drafts.ensurePage();
      navigator.open('PageEditor', { pageId: eventId });
    },
    publish: useAction(async () => {
      await drafts.publish();
      showList('upcoming');
      showDone('Your event is open for sign-ups');
    }),
    cancel: useConfirmedAction(
      {
        title: `Cancel ${content.title}?`,
        message: `${guests ? `${guests} will be told. ` : ''}Sign-ups and reminders end. This can't be undone.`,
        confirmLabel: 'Cancel event',
        cancelLabel: 'Keep it',
        isDestructive: true,
      },
      () => call('cancelEvent', { eventId }),
    ),
    remove: useConfirmedAction(
      {
        title: `Delete ${content.title}?`,
        message: "Its registration page goes with it. This can't be undone.",
        confirmLabel: 'Delete',
        isDestructive: true,
      },
      async () => {
        await drafts.flush();
        await call('deleteEvent', { eventId });
        drafts.event.forget();
        drafts.page.forget();
        navigator.back();
      },
    ),
  };
}

export type EventActions = ReturnType<typeof useEventActions>;
