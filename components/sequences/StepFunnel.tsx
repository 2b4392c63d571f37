import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Meter, Row, SectionHeading, Text } from '@/components/ui';
import { space } from '@/constants/theme';
import { formatCount } from '@/domain/core/text';
import { keyOf } from '@/domain/sequences/enrollment';
import { totalEntered, type Results } from '@/domain/sequences/results';
import type { SequenceContent, Step, StepCount } from '@/domain/sequences/types';
import { useFormLinks } from '@/hooks/useFormLinks';

import { ByHandRow, FormRow, RuleRow } from './RuleRows';
import { StepSummary, TimelineLink } from './StepSummary';

const MESSAGE_FIGURES: [StepCount, string][] = [
  ['clicked', 'Clicked'],
  ['replied', 'Replied'],
  ['optedOut', 'Opted out'],
  ['skipped', 'Skipped'],
  ['failed', 'Failed'],
];

function StepResults({ step, count }: { step: Step; count: Results }) {
  const countAt = (what: StepCount) => count(`step:${step.id}:${what}`);
  const entered = totalEntered(count);
  const isTask = step.channel === 'task';
  const figures = MESSAGE_FIGURES.filter(([what]) => !isTask || countAt(what) > 0);
  return (
    <>
      <Meter
        label={isTask ? 'Tasks made' : 'Sent'}
        value={countAt('sent')}
        total={entered}
        valueLabel={`${formatCount(countAt('sent'))} of ${formatCount(entered)}`}
      />
      {figures.length > 0 && (
        <Row style={styles.figures} wrap>
          {figures.map(([what, label]) => (
            <Column key={what} gap="none" accessible>
              <Text
                variant="strong"
                color={what === 'failed' && countAt(what) > 0 ? 'danger' : 'text'}
              >
                {formatCount(countAt(what))}
              </Text>
              <Text variant="caption" color="muted">
                {label}
              </Text>
            </Column>
          ))}
        </Row>
      )}
    </>
  );
}

interface Props {
  sequenceId: string;
  content: SequenceContent;
  /** Left out for a sequence that has never run. */
  count?: Results;
}

/** The sequence from its triggers down, with how many of those who entered each step reached. */
export function StepFunnel({ sequenceId, content: { steps, triggers }, count }: Props) {
  const links = useFormLinks(sequenceId).value ?? [];
  return (
    <View>
      <Card>
        <SectionHeading title="Starts when someone" />
        {links.map(({ id }) => (
          <FormRow key={id} pageId={id} />
        ))}
        {triggers.map((trigger) => (
          <RuleRow key={keyOf(trigger)} rule={trigger} />
        ))}
        {links.length + triggers.length === 0 && <ByHandRow />}
      </Card>
      {steps.map((step) => (
        <Fragment key={step.id}>
          <TimelineLink steps={steps} step={step} />
          <Card>
            <StepSummary steps={steps} step={step} />
            {count && <StepResults step={step} count={count} />}
          </Card>
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { justifyContent: 'space-between', columnGap: space.md },
});
