import { MAX_SLUG_LENGTH, slugify } from '@/domain/core/text';
import { DAY, dayOf, HOUR, instantAt, type Instant } from '@/domain/core/time';

import { DEFAULT_REMINDERS } from './reminders';
import { daysLater, startingAt } from './schedule';
import type { EventContent, EventDetails, EventDraft } from './types';
import { eventPlace } from './wording';

const WEEK = 7 * DAY;

export function newEventContent(timezone: string, now: Instant): EventContent {
  const startAt = instantAt(dayOf(now + WEEK, timezone), timezone, '18:00');
  return {
    title: '',
    description: '',
    cover: null,
    startAt,
    endAt: startAt + HOUR,
    timezone,
    format: 'online',
    joinUrl: null,
    venue: '',
    capacity: null,
    closesAt: null,
    hasWaitlist: false,
    reminders: DEFAULT_REMINDERS,
    carryOver: null,
  };
}

/** A long title ends at a whole word. */
export function eventSlugOf(title: string): string {
  const slug = slugify(title) || 'event';
  return slug.length < MAX_SLUG_LENGTH ? slug : slug.replace(/-[^-]*$/, '');
}

/** The same event, on the same weekday and at the same hour in a week that is still to come. */
export function repeatOf(
  draft: Pick<EventDraft, 'id' | 'content' | 'live'>,
  now: Instant,
): EventContent {
  const { id, content, live } = draft;
  const { startAt, endAt, timezone } = content;
  const weeksLater = Math.max(1, Math.ceil((now + DAY - startAt) / WEEK));
  const nextStart = daysLater(startAt, timezone, weeksLater * 7);
  return {
    ...content,
    ...startingAt(content, nextStart),
    carryOver: live && { eventId: id, address: endAt <= now, sequences: true },
  };
}

export type ChangeOfPlan = 'time' | 'place' | 'time and place' | 'join link';

/** What guests must be told of when `after` replaces `before`, if anything. */
export function changeOfPlan(before: EventDetails, after: EventDetails): ChangeOfPlan | null {
  const hasNewTime = before.startAt !== after.startAt || before.endAt !== after.endAt;
  const hasNewPlace = eventPlace(before) !== eventPlace(after);
  if (hasNewTime) return hasNewPlace ? 'time and place' : 'time';
  if (hasNewPlace) return 'place';
  return after.format === 'online' && before.joinUrl !== after.joinUrl ? 'join link' : null;
}
