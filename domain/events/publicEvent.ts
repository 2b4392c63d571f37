import type { Instant } from '@/domain/core/time';

import { availabilityOf, EVENT_FULL, seatsForNewcomers, type Availability } from './seats';
import type { EventDetails, LiveEvent } from './types';

const FEW_SEATS = 10;

/** What anyone may know of an event. Pages are drawn from this, so none can show the join link. */
export interface PublicEvent extends Pick<
  EventDetails,
  'title' | 'description' | 'coverImageId' | 'startAt' | 'endAt' | 'timezone' | 'format' | 'venue'
> {
  availability: Availability;
  /** Null unless few are left. */
  seatsLeft: number | null;
}

/** An event as its page will show it before anyone has signed up. */
export function previewOfEvent(event: EventDetails): PublicEvent {
  const { title, description, coverImageId, startAt, endAt, timezone, format, venue } = event;
  const facts = { title, description, coverImageId, startAt, endAt, timezone, format, venue };
  return { ...facts, availability: 'open', seatsLeft: null };
}

export function publicEventOf(event: LiveEvent, now: Instant): PublicEvent {
  const availability = availabilityOf(event, now);
  const seats = seatsForNewcomers(event);
  const seatsLeft = availability === 'open' && seats <= FEW_SEATS ? seats : null;
  return { ...previewOfEvent(event), availability, seatsLeft };
}

/** Whether the page shows its form. */
export function takesSignUps({ availability }: PublicEvent): boolean {
  return availability === 'open' || availability === 'waitlist';
}

export const AVAILABILITY_NOTICES: Record<
  Exclude<Availability, 'open'>,
  { title: string; text: string }
> = {
  waitlist: {
    title: EVENT_FULL,
    text: "Join the waitlist, and we'll tell you as soon as a seat is yours.",
  },
  full: { title: EVENT_FULL, text: 'Every seat is taken. Check back, in case one is given up.' },
  closed: { title: 'Sign-ups have closed', text: 'This event is no longer taking new guests.' },
  past: { title: 'This event has ended', text: 'We hope to see you at the next one.' },
  cancelled: { title: 'This event was cancelled', text: "We're sorry for the change of plan." },
};
