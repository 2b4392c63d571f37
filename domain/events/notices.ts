import type { Instant } from '@/domain/core/time';
import type { MergeField } from '@/domain/sequences/mergeFields';

import type { ChangeOfPlan } from './content';
import { reminderStaleAt } from './reminders';
import type { EventDetails, GuestChannel, ReminderKind } from './types';

export const GUEST_MERGE_FIELDS: readonly MergeField[] = [
  'first_name',
  'name',
  'event_title',
  'event_date',
  'event_time',
  'event_place',
  'ticket_link',
  'business',
  'business_phone',
];

/** Something to tell a guest. Its texts still hold their merge fields. */
export interface Notice {
  /** Names the message in the conversation. */
  label: string;
  subject: string;
  /** It goes on each channel that has a text. */
  texts: Partial<Record<GuestChannel, string>>;
  /** What the email's calendar file does, if it has one. */
  calendar: 'REQUEST' | 'CANCEL' | null;
  /** The end of the event, unless given. */
  usefulUntil?: Instant;
}

const GREETING = 'Hi {{first_name|there}},';
const WHEN = '{{event_date}} at {{event_time}}';
const FACTS = `When: ${WHEN}\nWhere: {{event_place}}`;

const paragraphs = (...parts: string[]) => parts.join('\n\n');

function ticketParagraphs({ format }: EventDetails): string {
  const use = format === 'online' ? 'Join from your ticket' : 'Show your ticket at the door';
  return paragraphs(
    FACTS,
    'Open your ticket: {{ticket_link}}',
    `${use}. If your plans change, you can cancel there too, so that someone else gets the seat.`,
  );
}

export function confirmation(event: EventDetails): Notice {
  return {
    label: 'Confirmation',
    subject: "You're registered: {{event_title}}",
    texts: {
      email: paragraphs(
        GREETING,
        "You're registered for {{event_title}}.",
        ticketParagraphs(event),
      ),
      sms: `{{business}}: You're registered for {{event_title}}, ${WHEN}. Your ticket: {{ticket_link}}`,
    },
    calendar: 'REQUEST',
  };
}

export function waitlisting(): Notice {
  const news =
    "{{event_title}} is full, so you're on the waitlist. We'll tell you as soon as a seat is yours.";
  return {
    label: 'Waitlist',
    subject: "You're on the waitlist: {{event_title}}",
    texts: {
      email: paragraphs(GREETING, news, FACTS, 'See your place in line: {{ticket_link}}'),
      sms: `{{business}}: ${news} Your place: {{ticket_link}}`,
    },
    calendar: null,
  };
}

export function promotion(event: EventDetails): Notice {
  const news = "A seat has opened at {{event_title}}, and it's yours.";
  return {
    label: 'Seat given',
    subject: 'A seat is yours: {{event_title}}',
    texts: {
      email: paragraphs(GREETING, news, ticketParagraphs(event)),
      sms: `{{business}}: ${news} ${WHEN}. Your ticket: {{ticket_link}}`,
    },
    calendar: 'REQUEST',
  };
}

export function reminder(event: EventDetails, kind: ReminderKind): Notice {
  const { message } = event.reminders[kind];
  return {
    label: 'Reminder',
    subject: `${kind === 'day' ? 'Tomorrow' : 'In an hour'}: {{event_title}}`,
    texts: {
      email: paragraphs(message, ticketParagraphs(event)),
      sms: `{{business}}: ${message} Your ticket for {{event_time}}: {{ticket_link}}`,
    },
    calendar: null,
    usefulUntil: reminderStaleAt(kind, event),
  };
}

export function planChange(event: EventDetails, change: ChangeOfPlan, hasSeat: boolean): Notice {
  const news = `{{event_title}} has a new ${change}.`;
  const stillWaiting = paragraphs(FACTS, 'See your place in line: {{ticket_link}}');
  return {
    label: 'Change of plan',
    subject: `New ${change}: {{event_title}}`,
    texts: {
      email: paragraphs(GREETING, news, hasSeat ? ticketParagraphs(event) : stillWaiting),
      sms: `{{business}}: ${news} ${WHEN}. {{event_place}}. Details: {{ticket_link}}`,
    },
    calendar: hasSeat ? 'REQUEST' : null,
  };
}

function cancellation(subject: string, news: string, hadSeat: boolean): Notice {
  return {
    label: 'Cancellation',
    subject,
    texts: { email: paragraphs(GREETING, news), sms: `{{business}}: ${news}` },
    calendar: hadSeat ? 'CANCEL' : null,
  };
}

export function registrationCancellation(hadSeat: boolean): Notice {
  const news = hadSeat
    ? 'Your registration for {{event_title}} on {{event_date}} is cancelled.'
    : "You're no longer on the waitlist for {{event_title}} on {{event_date}}.";
  return cancellation('Registration cancelled: {{event_title}}', news, hadSeat);
}

export function eventCancellation(hadSeat: boolean): Notice {
  const news = "We're sorry: {{event_title}} on {{event_date}} is cancelled.";
  return cancellation('Cancelled: {{event_title}}', news, hadSeat);
}
