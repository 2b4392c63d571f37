import { StyleSheet } from 'react-native';

import { CallCard } from '@/components/calls/CallCard';
import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import { CHANNEL_ICONS, type IconName } from '@/constants/icons';
import type { Destination } from '@/constants/routes';
import { SECTIONS } from '@/constants/sections';
import { space, type Tone } from '@/constants/theme';
import type { TimelineEntry } from '@/domain/contacts/timeline';
import type { Activity, ActivityKind } from '@/domain/contacts/types';
import { tidyLine, truncate } from '@/domain/core/text';
import type {
  InboundMessage,
  MessageStatus,
  OutboundMessage,
  SendChannel,
} from '@/domain/messages/types';
import { useFormat } from '@/hooks/core/useFormat';
import { useNavigator } from '@/hooks/core/useNavigator';

const EXCERPT_LENGTH = 240;

interface Look {
  icon: IconName;
  tone: Tone;
}

interface Summary extends Look {
  title: string;
  detail: string;
  destination?: Destination;
}

const ACTIVITIES: Record<ActivityKind, Look & { opens?: (id: string) => Destination }> = {
  contact: { icon: 'person-outline', tone: 'grey' },
  submission: {
    icon: SECTIONS.pages.icon,
    tone: 'blue',
    opens: (submissionId) => ['Submission', { submissionId }],
  },
  sequence: {
    icon: SECTIONS.sequences.icon,
    tone: 'grey',
    opens: (sequenceId) => ['SequenceDetail', { sequenceId }],
  },
  registration: {
    icon: SECTIONS.events.icon,
    tone: 'amber',
    opens: (eventId) => ['EventDetail', { eventId }],
  },
  booking: {
    icon: SECTIONS.calendar.icon,
    tone: 'blue',
    opens: (salesCallId) => ['SalesCallDetail', { salesCallId }],
  },
  payment: {
    icon: SECTIONS.payments.icon,
    tone: 'green',
    opens: (paymentLinkId) => ['PaymentLinkDetail', { paymentLinkId }],
  },
  review: {
    icon: SECTIONS.reviews.icon,
    tone: 'amber',
    opens: (reviewRequestId) => ['ReviewRequestDetail', { reviewRequestId }],
  },
};

const MESSAGE_NOUNS: Record<SendChannel, string> = {
  sms: 'Text',
  email: 'Email',
  messenger: 'Messenger message',
};

const STATUS_WORDS: Record<MessageStatus, string> = {
  queued: 'queued',
  withdrawn: 'not sent',
  sent: 'sent',
  delivered: 'sent',
  failed: 'failed',
  received: 'received',
};

function summarizeActivity({ kind, title, detail, targetId }: Activity): Summary {
  const { opens, ...look } = ACTIVITIES[kind];
  return { ...look, title, detail, destination: targetId ? opens?.(targetId) : undefined };
}

function summarizeMessage(message: InboundMessage | OutboundMessage): Summary {
  const { channel, status, subject, body, contactId } = message;
  const excerpt = tidyLine(truncate(body, EXCERPT_LENGTH));
  return {
    icon: CHANNEL_ICONS[channel],
    tone: status === 'failed' ? 'red' : 'brand',
    title: `${MESSAGE_NOUNS[channel]} ${STATUS_WORDS[status]}`,
    detail: [subject, excerpt].filter(Boolean).join(' — ') || 'Attachment',
    destination: ['Conversation', { contactId }],
  };
}

function EntryCard({ summary, time }: { summary: Summary; time: string }) {
  const { icon, tone, title, detail, destination } = summary;
  const { open } = useNavigator();
  return (
    <Card onPress={destination && (() => open(...destination))}>
      <Row gap="md" align={detail ? 'flex-start' : 'center'}>
        <IconTile name={icon} tone={tone} />
        <Column style={styles.lines} fill>
          <Row align="flex-start">
            <Text variant="label" fill>
              {title}
            </Text>
            <Text variant="small" color="muted">
              {time}
            </Text>
          </Row>
          {detail !== '' && (
            <Text variant="small" color="softText" numberOfLines={destination && 2}>
              {detail}
            </Text>
          )}
        </Column>
      </Row>
    </Card>
  );
}

function Entry({ entry, time }: { entry: TimelineEntry; time: string }) {
  if ('kind' in entry) return <EntryCard summary={summarizeActivity(entry)} time={time} />;
  if (entry.channel === 'call') return <CallCard call={entry.call} showsDay={false} />;
  return <EntryCard summary={summarizeMessage(entry)} time={time} />;
}

interface Props {
  entry: TimelineEntry;
  previous: TimelineEntry | undefined;
}

export function TimelineRow({ entry, previous }: Props) {
  const format = useFormat();
  const day = format.nearDay(entry.createdAt);
  const startsDay = !previous || format.nearDay(previous.createdAt) !== day;
  return (
    <Column gap="sm">
      {startsDay && (
        <Text variant="caption" color="muted" role="heading" style={previous && styles.day}>
          {day}
        </Text>
      )}
      <Entry entry={entry} time={format.time(entry.createdAt)} />
    </Column>
  );
}

const styles = StyleSheet.create({
  lines: { gap: 2 },
  day: { marginTop: space.sm },
});
