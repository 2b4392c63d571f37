import { PageTraffic } from '@/components/pages/PageTraffic';
import { Card, Meter, ResultsCard, ScrollBody, SectionHeading } from '@/components/ui';
import { formatCount } from '@/domain/core/text';
import { seatsTaken } from '@/domain/events/seats';
import type { LiveEvent } from '@/domain/events/types';
import { usePageTotals } from '@/hooks/usePageResults';

/** A guest who was added by hand never viewed the page, so a share stops at 100%. */
function withShare(count: number, whole: number): string {
  const share = Math.round(Math.min(count / whole, 1) * 100);
  return whole > 0 ? `${formatCount(count)} · ${share}%` : formatCount(count);
}

export function EventResults({ event: { id, counts, isPast, endAt } }: { event: LiveEvent }) {
  const views = usePageTotals(id)?.views ?? 0;
  const registered = seatsTaken(counts);
  const total = Math.max(views, registered);
  return (
    <ScrollBody>
      <ResultsCard
        main={{ label: 'Registered', value: formatCount(registered) }}
        others={[
          { label: 'Attended', value: formatCount(counts.attended) },
          { label: 'No-show', value: formatCount(counts.noShow) },
          { label: 'Waiting', value: formatCount(counts.waiting) },
          { label: 'Cancelled', value: formatCount(counts.cancelled) },
        ]}
      />
      <SectionHeading title="Conversion" />
      <Card>
        <Meter label="Viewed the page" value={views} total={total} />
        <Meter
          label="Registered"
          value={registered}
          total={total}
          valueLabel={withShare(registered, views)}
        />
        <Meter
          label="Attended"
          value={counts.attended}
          total={total}
          valueLabel={withShare(counts.attended, registered)}
        />
      </Card>
      <PageTraffic pageId={id} firstMeasure="signUps" until={isPast ? endAt : undefined} />
    </ScrollBody>
  );
}
