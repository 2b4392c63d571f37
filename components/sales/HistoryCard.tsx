import { Card, Dot, Row, SectionHeading, Text } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import type { Instant } from '@/domain/core/time';
import { useFormat } from '@/hooks/core/useFormat';

interface Step {
  label: string;
  tone: Tone;
  /** Null leaves the step out. */
  at: Instant | null;
}

/** What has happened to a payment link or a review request, and when. */
export function HistoryCard({ steps }: { steps: Step[] }) {
  const format = useFormat();
  return (
    <>
      <SectionHeading title="History" />
      <Card>
        {steps.map(
          ({ label, tone, at }) =>
            at !== null && (
              <Row key={label} accessible>
                <Dot color={tone} />
                <Text variant="label" fill>
                  {label}
                </Text>
                <Text color="softText">{format.dateTime(at)}</Text>
              </Row>
            ),
        )}
      </Card>
    </>
  );
}
