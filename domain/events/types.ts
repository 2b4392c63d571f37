import type { AboutContact } from '@/domain/contacts/types';
import type { Instant } from '@/domain/core/time';
import type { Draft } from '@/domain/drafts/types';
import type { Answer, Picture } from '@/domain/pages/types';

export const EVENT_FORMATS = ['online', 'inPerson'] as const;
export type EventFormat = (typeof EVENT_FORMATS)[number];

export const REMINDER_KINDS = ['day', 'hour'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface Reminder {
  isOn: boolean;
  /** The time, the place and the guest's personal link are added under it. */
  message: string;
}

export interface EventDetails {
  title: string;
  /** Markdown. */
  description: string;
  cover: Picture | null;
  startAt: Instant;
  endAt: Instant;
  timezone: string;
  format: EventFormat;
  /** Never public. Guests reach it through their personal page. */
  joinUrl: string | null;
  venue: string;
  capacity: number | null;
  /** Null keeps sign-ups open until the event ends. */
  closesAt: Instant | null;
  hasWaitlist: boolean;
  reminders: Record<ReminderKind, Reminder>;
}

/** What a duplicate takes from the event that it repeats, when it is first published. */
export interface CarryOver {
  eventId: string;
  address: boolean;
  sequences: boolean;
}

export interface EventContent extends EventDetails {
  carryOver: CarryOver | null;
}

/** An event and its registration page share one id. `live.revision` is the one last published. */
export type EventDraft = Draft<EventContent, { revision: number }>;

export const GUEST_STATUSES = ['going', 'waiting', 'attended', 'noShow', 'cancelled'] as const;
export type GuestStatus = (typeof GUEST_STATUSES)[number];
export const GUEST_STATUS_LABELS: Record<GuestStatus, string> = {
  going: 'Going',
  waiting: 'Waiting',
  attended: 'Attended',
  noShow: 'No-show',
  cancelled: 'Cancelled',
};

export const GUEST_CHANNELS = ['email', 'sms'] as const;
export type GuestChannel = (typeof GUEST_CHANNELS)[number];

export type GuestCounts = Record<GuestStatus, number>;

/**
 * An event as it is published. It is also its own seat counter, so that a sign-up can cross
 * neither another sign-up nor a change of capacity, a new time or a cancellation.
 */
export interface LiveEvent extends EventDetails {
  id: string;
  counts: GuestCounts;
  /** The last place in line that was given out. */
  lastPlace: number;
  /** Rises with every change that guests' calendars must follow. */
  version: number;
  /** Set by the minute job, for the Upcoming and Past lists. Rules go by `endAt`. */
  isPast: boolean;
  cancelledAt: Instant | null;
  attendanceFinishedAt: Instant | null;
  publishedAt: Instant;
}

export interface Registration extends AboutContact {
  id: string;
  eventId: string;
  status: GuestStatus;
  /** The order of signing up, and so of the waitlist. */
  place: number;
  /** As typed at sign-up. Tickets show this one, so that they give away nothing about a contact. */
  guestName: string;
  /** Where the first confirmation went, and where every later message goes. */
  email: string | null;
  phone: string | null;
  allowsTexts: boolean;
  answers: Answer[];
  /** Null for a guest whom a member added. */
  submissionId: string | null;
  searchKeys: string[];
  sortName: string;
  /** Set while it is cancelled because its contact was deleted, so that Undo can bring it back. */
  statusBeforeDeletion: 'going' | 'waiting' | null;
  /** Rises with every change of status that the guest is told of. */
  version: number;
  /** How many confirmations went since `since`. */
  confirmations: { since: Instant; count: number };
  registeredAt: Instant;
  /** When they got their seat. A reminder that was due before is not for them. */
  seatedAt: Instant | null;
  attendedAt: Instant | null;
}

export interface EventCollections {
  events: EventDraft;
  liveEvents: LiveEvent;
  registrations: Registration;
}
