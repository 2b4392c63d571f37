import type { ReactNode } from 'react';

import { Column, Icon, Row, Text } from '@/components/ui';
import { CHANNEL_ICONS } from '@/constants/icons';
import { radius, space } from '@/constants/theme';
import { CHANNEL_LABELS, type SendChannel } from '@/domain/messages/types';
import { makeStyles } from '@/hooks/core/useTheme';

import { LinkedText } from './LinkedText';

export type BubbleLook = 'theirs' | 'ours' | 'quiet' | 'failed';

interface Props {
  look: BubbleLook;
  message: { channel: SendChannel; subject: string; body: string };
  /** The small line below. Anything falsy is left out. */
  facts: (string | false | null | undefined)[];
  /** Inside the bubble, after the words. */
  children?: ReactNode;
}

export function Bubble({ look, message: { channel, subject, body }, facts, children }: Props) {
  const styles = useStyles();
  const ink = look === 'ours' ? 'onHero' : 'text';
  const isTheirs = look === 'theirs';
  return (
    <Column gap="xs" style={isTheirs ? styles.left : styles.right}>
      <Column gap="xs" style={[styles.bubble, !isTheirs && styles.outbound, styles[look]]}>
        {subject !== '' && (
          <Text variant="label" color={ink} selectable>
            {subject}
          </Text>
        )}
        {body !== '' && <LinkedText text={body} color={ink} />}
        {children}
      </Column>
      <Row gap="xs" style={styles.facts}>
        <Icon name={CHANNEL_ICONS[channel]} size={12} color="muted" />
        <Text variant="caption" color="muted" style={styles.factsText}>
          {[CHANNEL_LABELS[channel], ...facts].filter(Boolean).join(' · ')}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = makeStyles((palette) => ({
  left: { alignItems: 'flex-start', paddingRight: '14%' },
  right: { alignItems: 'flex-end', paddingLeft: '14%' },
  bubble: {
    maxWidth: '100%',
    paddingHorizontal: space.md + 2,
    paddingVertical: space.sm + 2,
    borderRadius: radius.card + 4,
    borderWidth: 1,
  },
  theirs: {
    borderBottomLeftRadius: space.xs,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  outbound: { borderBottomRightRadius: space.xs },
  ours: { borderColor: palette.hero, backgroundColor: palette.hero },
  quiet: { borderColor: palette.tones.brand.fill, backgroundColor: palette.tint },
  failed: { borderColor: palette.danger, backgroundColor: palette.card },
  facts: { maxWidth: '100%', paddingHorizontal: space.xs },
  factsText: { fontWeight: '400' },
}));
