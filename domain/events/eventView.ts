import { countOf } from '@/domain/core/text';
import type { Instant } from '@/domain/core/time';
import type { EventView } from '@/domain/pages/types';

import { availabilityOf, EVENT_FULL, seatsForNewcomers, type Availability } from './seats';
import type { EventDetails, LiveEvent } from './types';
import { eventDate, eventHours, eventPlace } from './wording';

const FEW_SEATS = 10;

const NOTICES: Record<Availability, EventView['notice']> = {
  open: null,
  waitlist: {
    title: EVENT_FULL,
    text: "Join the waitlist, and we'll tell you as soon as a seat is yours.",
  },
  full: { title: EVENT_FULL, text: 'Every seat is taken. Check back, in case one is given up.' },
  closed: { title: 'Sign-ups have closed', text: 'This event is no longer taking new guests.' },
  past: { title: 'This event has ended', text: 'We hope to see you at the next one.' },
  cancelled: { title: 'This event was cancelled', text: "We're sorry for the change of plan." },
};

/** An event as its page will show it before anyone has signed up. */
export function viewOfDraft(event: EventDetails): EventView {
  return {
    title: event.title,
    description: event.description,
    cover: event.cover,
    date: eventDate(event),
    time: eventHours(event),
    place: eventPlace(event),
    seats: null,
    notice: null,
    signUp: 'open',
  };
}

/** All that the public page may know of an event, which leaves out the join link. */
export function viewOfEvent(event: LiveEvent, now: Instant): EventView {
  const availability = availabilityOf(event, now);
  const seats = seatsForNewcomers(event);
  const areFewLeft = availability === 'open' && seats <= FEW_SEATS;
  return {
    ...viewOfDraft(event),
    seats: areFewLeft ? `${countOf(seats, 'seat')} left` : null,
    notice: NOTICES[availability],
    signUp: availability === 'open' || availability === 'waitlist' ? availability : 'closed',
  };
}
