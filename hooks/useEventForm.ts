import { useState } from 'react';

import { changeOfPlan, eventSlugOf, newEventContent, repeatOf } from '@/domain/events/content';
import { eventSchema } from '@/domain/events/schemas';
import { guestsToTell } from '@/domain/events/seats';
import type { EventContent, EventDraft } from '@/domain/events/types';
import { eventPageContent } from '@/domain/pages/templates';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useConfirm } from './core/useConfirm';
import { useDocument } from './core/useDocument';
import { useNavigator } from './core/useNavigator';
import { useSchemaForm, type Form } from './core/useSchemaForm';
import { useSession } from './core/useSession';
import { useIsOnline } from './core/useStore';
import { useCreateDraft } from './useDrafts';
import { useEventDrafts, useLiveEvent, useShownEventList } from './useEvents';

export type EventForm = Form<EventContent>;

/** Makes the event and its registration page, both as copies if there is an `original`. */
export function useNewEventForm(original: EventDraft | null): EventForm {
  const { timezone } = useSession().workspace;
  const navigator = useNavigator();
  const createEvent = useCreateDraft('events');
  const createPage = useCreateDraft('pages');
  const originalPage = useDocument('pages', original?.id).value?.content;
  const [, showList] = useShownEventList();
  const [eventId] = useState(newId);
  const [initial] = useState(() =>
    original ? repeatOf(original, Date.now()) : newEventContent(timezone, Date.now()),
  );

  return useSchemaForm(eventSchema, initial, async (content) => {
    const { title } = content;
    const slug = eventSlugOf(title);
    createEvent(content, eventId);
    createPage(
      originalPage ? { ...originalPage, title, slug } : eventPageContent(title, slug),
      eventId,
    );
    showList('drafts');
    navigator.showSection('events', ['EventDetail', { eventId }]);
  });
}

/** Saving a published event publishes the changes too, unless the device is offline. */
export function useEditEventForm(draft: EventDraft) {
  const confirm = useConfirm();
  const navigator = useNavigator();
  const drafts = useEventDrafts(draft.id);
  const event = useLiveEvent(draft.live && draft.id).value;
  const publishes = useIsOnline() && Boolean(event);

  async function mayTellGuests(content: EventContent) {
    const change = event && content.endAt > Date.now() && changeOfPlan(event, content);
    const guests = event && guestsToTell(event);
    if (!change || !guests) return true;
    return confirm({
      title: `Tell ${guests} of the new ${change}?`,
      message: 'They get the new details, and their calendars and reminders follow.',
      confirmLabel: 'Publish and tell',
      cancelLabel: 'Keep editing',
    });
  }

  /** Once the event is published, the server renames the page and its address stays. */
  function renamePage(title: string) {
    const oldTitle = draft.content.title;
    if (draft.live || title === oldTitle) return;
    drafts.page.edit((page) => ({
      ...page,
      title: page.title === oldTitle ? title : page.title,
      slug: page.slug === eventSlugOf(oldTitle) ? eventSlugOf(title) : page.slug,
    }));
  }

  async function save(content: EventContent) {
    if (publishes && !(await mayTellGuests(content))) return;
    renamePage(content.title);
    drafts.event.edit(() => content);
    if (publishes) {
      await drafts.publish();
      showDone('Your changes are published');
    }
    navigator.back();
  }

  const form: EventForm = useSchemaForm(eventSchema, draft.content, save, { followsInitial: true });
  return { form, publishes };
}
