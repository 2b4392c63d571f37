import { Image } from 'expo-image';

import {
  Banner,
  Button,
  Card,
  Column,
  Detail,
  Divider,
  Icon,
  Pill,
  Row,
  Text,
} from '@/components/ui';
import type { IconName } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import { countOf, truncate } from '@/domain/core/text';
import { failureOf } from '@/domain/social/posts';
import { NETWORK_LABELS, type Metrics, type SocialPost } from '@/domain/social/types';
import { useFormat, useNow } from '@/hooks/core/useFormat';
import { useIsOnline } from '@/hooks/core/useStore';
import { makeStyles } from '@/hooks/core/useTheme';
import { useImageUrl } from '@/hooks/useImages';
import { useFailedPostActions, useOpenPost } from '@/hooks/useSocialPosts';

import { NETWORK_LOOKS } from './networks';

const EXCERPT_LENGTH = 400;

const FIGURES: { metric: keyof Metrics; noun: string; icon: IconName }[] = [
  { metric: 'views', noun: 'view', icon: 'eye-outline' },
  { metric: 'likes', noun: 'like', icon: 'heart-outline' },
  { metric: 'comments', noun: 'comment', icon: 'chatbubble-outline' },
  { metric: 'shares', noun: 'share', icon: 'arrow-redo-outline' },
];

function Figures({ metrics }: { metrics: Metrics }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.figures}>
      {FIGURES.map(({ metric, noun, icon }) => {
        const count = metrics[metric];
        return count === null ? null : (
          <Detail key={metric} icon={icon} text={countOf(count, noun)} />
        );
      })}
    </Row>
  );
}

function Failure({ post, reason }: { post: SocialPost; reason: string }) {
  const isOnline = useIsOnline();
  const { retry, edit, discard } = useFailedPostActions(post);
  return (
    <>
      <Banner tone="red" title="Failed" text={reason} />
      <Row wrap>
        <Button
          label="Retry"
          busy={retry.isRunning}
          disabled={!isOnline}
          onPress={retry.run}
          compact
        />
        <Button kind="secondary" label="Edit" onPress={edit} compact />
        <Button kind="plain" label="Discard" disabled={!isOnline} onPress={discard.run} compact />
      </Row>
    </>
  );
}

/** A post with its figures, which opens on its network, or a failed one with what can be done. */
export function PostCard({ post }: { post: SocialPost }) {
  const styles = useStyles();
  const format = useFormat();
  const failure = failureOf(post, useNow());
  const openPost = useOpenPost(post);
  const picture = useImageUrl(post.image?.id) ?? post.imageUrl;
  const { icon, tone } = NETWORK_LOOKS[post.network];
  return (
    <Card onPress={post.url ? openPost.run : undefined}>
      <Row gap="md" align="flex-start">
        <Column gap="xs" fill>
          <Row>
            <Icon name={icon} size={16} color={tone} />
            <Text variant="small" color="muted">
              {NETWORK_LABELS[post.network]} · {format.recent(post.createdAt)}
            </Text>
          </Row>
          <Text numberOfLines={3} color={post.text ? 'text' : 'muted'}>
            {truncate(post.text, EXCERPT_LENGTH) || 'No caption'}
          </Text>
        </Column>
        {picture ? <Image source={picture} alt="" style={styles.picture} /> : null}
      </Row>
      {post.status === 'posted' && (
        <>
          <Divider />
          <Figures metrics={post.metrics} />
        </>
      )}
      {post.status === 'draft' && !failure && (
        <Row>
          <Pill label="Posting…" tone="blue" />
        </Row>
      )}
      {failure ? <Failure post={post} reason={failure} /> : null}
    </Card>
  );
}

const useStyles = makeStyles((palette) => ({
  picture: { width: 68, height: 68, borderRadius: radius.control, backgroundColor: palette.track },
  figures: { columnGap: space.md, rowGap: space.xs },
}));
