import { ReadOnlyBanner } from '@/components/drafts/DraftOwnership';
import { ShareCard } from '@/components/pages/ShareCard';
import { EventSequences } from '@/components/sequences/EventSequences';
import { Banner, LinkRow, ScrollBody, SectionHeading } from '@/components/ui';
import type { EventContent, EventDraft, LiveEvent } from '@/domain/events/types';
import { statusOf, type PageStatus } from '@/domain/pages/status';
import { useNavigator } from '@/hooks/core/useNavigator';
import type { EventActions } from '@/hooks/useEvents';

import { AttendancePrompt } from './AttendancePrompt';
import { EventCard } from './EventCard';

const PAGE_NOTES: Record<PageStatus, string> = {
  draft: 'Add questions, photos and more. It goes live with the event.',
  published: 'Add questions, photos and more.',
  edited: 'It has changes that are not published yet.',
  unpublished: 'Its web address now leads to a later event.',
};

function inheritanceOf({ carryOver }: EventContent): string {
  return [carryOver?.address && 'web address', carryOver?.sequences && 'sequences']
    .filter(Boolean)
    .join(' and ');
}

interface Props {
  draft: EventDraft;
  event: LiveEvent | null;
  actions: EventActions;
}

export function EventOverview({ draft, event, actions: { page, isMine, openPage } }: Props) {
  const { open } = useNavigator();
  const details = event ?? draft.content;
  const inheritance = !event && inheritanceOf(draft.content);
  const hasEdits = isMine && event?.cancelledAt === null && draft.revision !== draft.live?.revision;
  return (
    <ScrollBody>
      {event && <AttendancePrompt event={event} />}
      {hasEdits && (
        <Banner
          tone="amber"
          text="It has changes that are not published yet."
          action={{ label: 'Review', onPress: () => open('EditEvent', { eventId: draft.id }) }}
        />
      )}
      {inheritance ? (
        <Banner
          tone="blue"
          text={`Once published, this gets the earlier event's ${inheritance}.`}
        />
      ) : null}
      <EventCard details={details} event={event} />
      <ReadOnlyBanner collection="events" draft={draft} />

      <SectionHeading title="Registration page" />
      {page?.live?.isPublished && <ShareCard title={details.title} slug={page.live.slug} />}
      <LinkRow
        icon="browsers-outline"
        title={isMine ? 'Edit page' : 'View page'}
        detail={isMine ? PAGE_NOTES[page ? statusOf(page) : 'draft'] : null}
        onPress={openPage}
      />
      <EventSequences eventId={draft.id} />
    </ScrollBody>
  );
}
