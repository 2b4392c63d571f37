import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

import { Card, Column, Detail, Divider, Meter, Row, Text, TitleRow } from '@/components/ui';
import { radius } from '@/constants/theme';
import { countOf, formatCount } from '@/domain/core/text';
import { formatDateTime } from '@/domain/core/time';
import { isOn, seatsTaken } from '@/domain/events/seats';
import type { EventDetails, LiveEvent } from '@/domain/events/types';
import { eventDate, eventHours } from '@/domain/events/wording';
import { useNow } from '@/hooks/core/useFormat';
import { useImageUrl } from '@/hooks/useImages';

import { DateLeaf } from './DateLeaf';
import { eventPill } from './pills';

function describeReminders({ day, hour }: EventDetails['reminders']): string {
  const leads = [day.isOn && 'a day', hour.isOn && 'an hour'].filter(Boolean);
  return leads.length > 0 ? `Guests are reminded ${leads.join(' and ')} before` : 'No reminders';
}

function Seats({ details, event }: Props) {
  const { capacity, hasWaitlist } = details;
  const taken = event ? seatsTaken(event.counts) : 0;
  if (event?.isPast && event.cancelledAt === null) {
    const { attended } = event.counts;
    const turnout = `${formatCount(attended)} of ${formatCount(taken)}`;
    return <Meter label="Guests who came" value={attended} total={taken} valueLabel={turnout} />;
  }
  if (capacity === null) {
    return <Detail icon="people-outline" text={`${countOf(taken, 'guest')}, with no limit`} />;
  }
  const waiting = event?.counts.waiting ?? 0;
  const waitlist = waiting > 0 ? `${formatCount(waiting)} waiting` : hasWaitlist && 'waitlist on';
  return (
    <Meter
      label={waitlist ? `Seats taken · ${waitlist}` : 'Seats taken'}
      value={taken}
      total={capacity}
      valueLabel={`${formatCount(taken)} of ${formatCount(capacity)}`}
    />
  );
}

interface Props {
  details: EventDetails;
  /** Null until it is published. */
  event: LiveEvent | null;
}

export function EventCard({ details, event }: Props) {
  const { title, cover, format, joinUrl, venue, closesAt, timezone, reminders } = details;
  const coverUrl = useImageUrl(cover?.id);
  const now = useNow();
  const isOver = event !== null && !isOn(event, now);
  return (
    <Card>
      {cover && <Image source={coverUrl} alt="" contentFit="cover" style={styles.cover} />}
      <Row gap="md" align="flex-start">
        <DateLeaf event={details} />
        <Column gap="none" fill>
          <TitleRow status={eventPill(event, now)}>
            <Text variant="heading">{title}</Text>
          </TitleRow>
          <Text color="softText">{eventDate(details)}</Text>
        </Column>
      </Row>
      <Column gap="sm">
        <Detail icon="time-outline" text={eventHours(details)} />
        {format === 'online' ? (
          <Detail icon="videocam-outline" text={joinUrl ?? 'Online'} />
        ) : (
          <Detail icon="location-outline" text={venue} />
        )}
        {closesAt !== null && (
          <Detail
            icon="lock-closed-outline"
            text={`Sign-ups until ${formatDateTime(closesAt, timezone)}`}
          />
        )}
        {!isOver && <Detail icon="notifications-outline" text={describeReminders(reminders)} />}
      </Column>
      <Divider />
      <Seats details={details} event={event} />
    </Card>
  );
}

const styles = StyleSheet.create({
  cover: { width: '100%', aspectRatio: 5 / 2, borderRadius: radius.control },
});
