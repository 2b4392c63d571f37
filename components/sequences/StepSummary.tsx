import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, IconTile, Pill, Row, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import type { Step } from '@/domain/sequences/types';
import {
  conditionLabel,
  STEP_CHANNEL_LABELS,
  stepHeadline,
  timeLabel,
} from '@/domain/sequences/wording';
import { makeStyles } from '@/hooks/core/useTheme';

import { STEP_TILES } from './looks';

// Under the middle of a card's icon tile.
const LINE_INSET = 34;

interface Props {
  steps: Step[];
  step: Step;
}

export function StepSummary({ steps, step, children }: Props & { children?: ReactNode }) {
  const headline = stepHeadline(step);
  const facts = [
    `Step ${steps.indexOf(step) + 1}`,
    STEP_CHANNEL_LABELS[step.channel],
    ...(step.onlyIf ? [conditionLabel(step.onlyIf)] : []),
  ];
  return (
    <Row gap="md">
      <IconTile {...STEP_TILES[step.channel]} />
      <Column gap="none" fill>
        <Text variant="small" color="muted" numberOfLines={2}>
          {facts.join(' · ')}
        </Text>
        <Text variant="strong" color={headline ? 'text' : 'muted'} numberOfLines={1}>
          {headline || 'Nothing written yet'}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function TimelineLine() {
  return <View style={useStyles().line} />;
}

/** The stretch of the timeline that leads to a step, with the step's time on it. */
export function TimelineLink({ steps, step }: Props) {
  const styles = useStyles();
  return (
    <>
      <TimelineLine />
      <Row style={styles.time}>
        <Pill label={timeLabel(steps, step.id)} tone="brand" plain />
      </Row>
      <TimelineLine />
    </>
  );
}

const useStyles = makeStyles((palette) => ({
  line: {
    width: 2,
    height: space.md,
    marginLeft: LINE_INSET,
    backgroundColor: palette.outline,
    opacity: 0.4,
  },
  time: { paddingLeft: space.sm + 2 },
}));
