import { parseWebLink } from '@/domain/core/link';
import { tidyLine, truncate } from '@/domain/core/text';
import { addDays, type Day } from '@/domain/core/time';

import type { PageCollections, Tally } from './types';

export const CHART_DAYS = 30;
export const DIRECT_SOURCE = 'Direct';
export const MAX_EXPORTED = 10_000;
const MAX_SOURCE_LENGTH = 80;

export type Counts = Pick<Tally, 'views' | 'signUps'>;

export function tidySource(source: string): string | null {
  return truncate(tidyLine(source).toLowerCase(), MAX_SOURCE_LENGTH) || null;
}

interface Visit {
  query: Record<string, string>;
  referrer: string;
  publicUrl: string;
}

/** The campaign in the address, or else the site that linked here. Null for a direct visit. */
export function trafficSourceOf({ query, referrer, publicUrl }: Visit): string | null {
  const campaign = tidySource([query.utm_source, query.utm_campaign].filter(Boolean).join(' / '));
  if (campaign) return campaign;
  const link = referrer.startsWith(publicUrl) ? null : parseWebLink(referrer);
  // Social networks send people through hosts such as l.facebook.com.
  return link && tidySource(new URL(link).hostname.replace(/^(www|m|l|lm)\.(?=.+\.)/, ''));
}

/** Never above 100%, though a sign-up can come without a counted view. */
export function formatConversion({ views, signUps }: Counts): string {
  return views === 0 ? '–' : `${Math.round(Math.min(signUps / views, 1) * 1000) / 10}%`;
}

export function firstChartDay(lastDay: Day): Day {
  return addDays(lastDay, 1 - CHART_DAYS);
}

/** Every day of the chart, oldest first, with zeros for the days on which nobody came. */
export function chartDays(tallies: PageCollections['pageDays'][], lastDay: Day) {
  return Array.from({ length: CHART_DAYS }, (_, index) => {
    const day = addDays(firstChartDay(lastDay), index);
    const { views = 0, signUps = 0 } = tallies.find((tally) => tally.day === day) ?? {};
    return { day, views, signUps };
  });
}
