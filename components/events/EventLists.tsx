import { Banner, ListCard, PagedList } from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import { formatNearDateTime } from '@/domain/core/time';
import { seatsTaken } from '@/domain/events/seats';
import type { EventDetails, LiveEvent } from '@/domain/events/types';
import { zoneLabel } from '@/domain/events/wording';
import { useNow } from '@/hooks/core/useFormat';
import { useNavigator, useSelected } from '@/hooks/core/useNavigator';
import { useSession } from '@/hooks/core/useSession';
import {
  useEventAwaitingAttendance,
  useLiveEventList,
  useUnpublishedEventList,
} from '@/hooks/useEvents';

import { DateLeaf } from './DateLeaf';
import { eventPill } from './pills';

const FORMAT_DETAILS = {
  online: { icon: 'videocam-outline', text: 'Online' },
  inPerson: { icon: 'location-outline', text: 'In person' },
} as const;

function turnoutOf({ counts, capacity, isPast, cancelledAt }: LiveEvent): string {
  const taken = formatCount(seatsTaken(counts));
  if (cancelledAt !== null) return `${taken} had registered`;
  if (isPast) return `${formatCount(counts.attended)} of ${taken} came`;
  const going = capacity === null ? `${taken} going` : `${taken} of ${formatCount(capacity)} going`;
  return counts.waiting > 0 ? `${going}, ${formatCount(counts.waiting)} waiting` : going;
}

interface RowProps {
  eventId: string;
  details: EventDetails;
  event: LiveEvent | null;
}

function EventRow({ eventId, details, event }: RowProps) {
  const now = useNow();
  const { open } = useNavigator();
  const { title, startAt, timezone, format } = details;
  const isElsewhere = timezone !== useSession().workspace.timezone;
  const start = formatNearDateTime(startAt, timezone, now);
  return (
    <ListCard
      leading={<DateLeaf event={details} />}
      title={title}
      subtitle={isElsewhere ? `${start} (${zoneLabel(timezone)})` : start}
      status={eventPill(event, now)}
      details={[
        FORMAT_DETAILS[format],
        event && { icon: 'people-outline', text: turnoutOf(event) },
      ]}
      selected={useSelected('EventDetail')?.eventId === eventId}
      onPress={() => open('EventDetail', { eventId })}
    />
  );
}

export function PublishedEvents({ isPast, onCreate }: { isPast: boolean; onCreate: () => void }) {
  const { open } = useNavigator();
  const ended = useEventAwaitingAttendance();
  const prompt = ended && (
    <Banner
      tone="amber"
      text={`${ended.title} has ended. Who came?`}
      action={{ label: 'Check in', onPress: () => open('CheckIn', { eventId: ended.id }) }}
    />
  );
  return (
    <PagedList
      list={useLiveEventList(isPast)}
      header={prompt}
      empty={{
        icon: 'ticket-outline',
        title: isPast ? 'No past events' : 'No upcoming events',
        text: isPast
          ? 'Events move here when they end, with who came.'
          : 'Host a webinar or a workshop. Tickets, reminders and the waitlist are taken care of.',
        action: { label: 'New event', onPress: onCreate },
      }}
      renderRow={(event) => <EventRow eventId={event.id} details={event} event={event} />}
    />
  );
}

export function DraftEvents({ onCreate }: { onCreate: () => void }) {
  return (
    <PagedList
      list={useUnpublishedEventList()}
      empty={{
        icon: 'create-outline',
        title: 'No drafts',
        text: 'An event waits here until it is published.',
        action: { label: 'New event', onPress: onCreate },
      }}
      renderRow={({ id, content }) => <EventRow eventId={id} details={content} event={null} />}
    />
  );
}
