import { memo, useState } from 'react';

import {
  BarChart,
  Button,
  Card,
  Loaded,
  Meter,
  optionsOf,
  SectionHeading,
  Segments,
  Text,
} from '@/components/ui';
import { countOf } from '@/domain/core/text';
import { formatIn, type Instant } from '@/domain/core/time';
import { CHART_DAYS, DIRECT_SOURCE, type Counts } from '@/domain/pages/results';
import { useFormat } from '@/hooks/core/useFormat';
import { usePageDays, usePageSources } from '@/hooks/usePageResults';

const MEASURES: Record<keyof Counts, string> = { views: 'Views', signUps: 'Sign-ups' };

interface Props {
  pageId: string;
  /** Where the chart ends, for a page whose time is over. */
  until?: Instant;
  firstMeasure?: keyof Counts;
}

function DailyChart({ pageId, until, firstMeasure = 'views' }: Props) {
  const [measure, setMeasure] = useState(firstMeasure);
  return (
    <Card>
      <Segments options={optionsOf(MEASURES)} value={measure} onChange={setMeasure} />
      <Loaded source={usePageDays(pageId, until)} noun="page">
        {(days) => (
          <BarChart
            label={`${MEASURES[measure]} by day`}
            bars={days.map((tally) => ({
              label: formatIn(Date.parse(tally.day), 'UTC', 'MMM d'),
              value: tally[measure],
            }))}
          />
        )}
      </Loaded>
    </Card>
  );
}

function Sources({ pageId }: { pageId: string }) {
  const list = usePageSources(pageId);
  return (
    <Card>
      <Loaded source={list} noun="page">
        {(sources) =>
          sources.map(({ id, source, views, signUps }) => (
            <Meter
              key={id}
              label={source ?? DIRECT_SOURCE}
              value={views}
              total={sources[0]?.views ?? 0}
              valueLabel={`${countOf(views, 'view')} · ${countOf(signUps, 'sign-up')}`}
            />
          ))
        }
      </Loaded>
      {list.value?.length === 0 && (
        <Text color="muted">No visits yet. Share the link to see where people come from.</Text>
      )}
      {list.hasMore && <Button kind="plain" label="More sources" onPress={list.loadMore} compact />}
    </Card>
  );
}

/** A page's visits by day and by source. */
export const PageTraffic = memo(function PageTraffic(props: Props) {
  const { pageId, until } = props;
  const format = useFormat();
  const period = until ? `${CHART_DAYS} days to ${format.date(until)}` : `Last ${CHART_DAYS} days`;
  return (
    <>
      <SectionHeading title={period} />
      <DailyChart {...props} />
      <SectionHeading title="Sources" />
      <Sources pageId={pageId} />
    </>
  );
});
