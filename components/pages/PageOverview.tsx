import { StyleSheet, View } from 'react-native';

import { ReadOnlyBanner } from '@/components/drafts/DraftOwnership';
import { FormSequenceCard } from '@/components/sequences/FormSequenceCard';
import {
  Button,
  Card,
  Column,
  LinkRow,
  Pill,
  ResultsCard,
  Row,
  ScrollBody,
  Text,
} from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import { formatConversion } from '@/domain/pages/results';
import { statusOf, type PageStatus } from '@/domain/pages/status';
import type { EventView, Page } from '@/domain/pages/types';
import type { Action } from '@/hooks/core/useAction';
import { useNavigator } from '@/hooks/core/useNavigator';
import { useIsOnline } from '@/hooks/core/useStore';
import { usePageTotals } from '@/hooks/usePageResults';

import { PageThumbnail } from './PageThumbnail';
import { PageTraffic } from './PageTraffic';
import { ShareCard } from './ShareCard';
import { STATUS_PILLS } from './statusPills';

const STATUS_NOTES: Record<PageStatus, string> = {
  draft: 'Only your team can see it. Publish it from the editor to get its link.',
  published: 'Visitors see the latest version.',
  edited: 'It has changes that are not published yet.',
  unpublished: 'Its link shows “Page not found”.',
};

interface Props {
  page: Page;
  event: EventView | null;
  isMine: boolean;
  publish: Action;
}

function StatusCard({ page, event, isMine, publish }: Props) {
  const { open } = useNavigator();
  const isOnline = useIsOnline();
  const status = statusOf(page);
  return (
    <Card>
      <Row gap="md">
        <View style={styles.thumbnail}>
          <PageThumbnail content={page.content} event={event} />
        </View>
        <Column gap="sm" style={styles.status} fill>
          <Pill {...STATUS_PILLS[status]} />
          <Text color="softText">{STATUS_NOTES[status]}</Text>
        </Column>
      </Row>
      <Row wrap>
        <Button
          kind={status === 'draft' ? 'primary' : 'secondary'}
          icon={isMine ? 'create-outline' : 'eye-outline'}
          label={isMine ? 'Edit page' : 'View page'}
          onPress={() => open('PageEditor', { pageId: page.id })}
          compact
          fill
        />
        {isMine && (status === 'edited' || status === 'unpublished') && (
          <Button
            label={status === 'edited' ? 'Publish changes' : 'Publish again'}
            busy={publish.isRunning}
            disabled={!isOnline}
            onPress={publish.run}
            compact
            fill
          />
        )}
      </Row>
    </Card>
  );
}

function Totals({ pageId }: { pageId: string }) {
  const totals = usePageTotals(pageId);
  if (!totals) return null;
  return (
    <ResultsCard
      main={{ label: 'Sign-ups so far', value: formatCount(totals.signUps) }}
      others={[
        { label: 'Views', value: formatCount(totals.views) },
        { label: 'Conversion rate', value: formatConversion(totals) },
      ]}
    />
  );
}

export function PageOverview(props: Props) {
  const { page, event } = props;
  const { open } = useNavigator();
  return (
    <ScrollBody>
      <ReadOnlyBanner collection="pages" draft={page} />
      <StatusCard {...props} />
      {event && (
        <LinkRow
          icon="ticket-outline"
          title={event.title}
          detail="This is the event's registration page"
          onPress={() => open('EventDetail', { eventId: page.id })}
        />
      )}
      {page.live?.isPublished && <ShareCard title={page.content.title} slug={page.live.slug} />}
      {page.live && <Totals pageId={page.id} />}
      <FormSequenceCard pageId={page.id} />
      {page.live && <PageTraffic pageId={page.id} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: '44%', maxWidth: 220 },
  status: { alignItems: 'flex-start' },
});
