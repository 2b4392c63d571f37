import { DAY, type Instant } from '@/domain/core/time';
import type { SendChannel } from '@/domain/messages/types';

export const STAGES = ['lead', 'qualified', 'customer', 'lost'] as const;
export type Stage = (typeof STAGES)[number];
export const STAGE_LABELS: Record<Stage, string> = {
  lead: 'Lead',
  qualified: 'Qualified',
  customer: 'Customer',
  lost: 'Lost',
};

export const TEXT_CONSENTS = ['given', 'declined', 'notAsked'] as const;
export type TextConsent = (typeof TEXT_CONSENTS)[number];

export const TEXT_CONSENT_LABELS: Record<TextConsent, string> = {
  given: 'Given',
  declined: 'Declined',
  notAsked: 'Not asked',
};

export const MAX_NAME_LENGTH = 120;

export const TIME_UNTIL_PURGE = 30 * DAY;

export interface ContactAddress {
  channel: SendChannel;
  value: string;
}

export interface Contact {
  id: string;
  name: string;
  /** False while `name` only stands in for a stranger who has not told us theirs. */
  isNamed: boolean;
  phone: string | null;
  email: string | null;
  messengerId: string | null;
  /** When they last wrote on Messenger, which opens Meta's 24-hour window. */
  lastMessengerAt: Instant | null;
  /** Kept from merges. What comes from them is filed here, but nothing is sent to them. */
  otherAddresses: ContactAddress[];
  tags: string[];
  stage: Stage;
  source: string;
  /** The campaign or site that first brought them to a page. */
  trafficSource: string | null;
  /** The member in charge. */
  ownerMemberId: string | null;
  smsConsent: TextConsent;
  /** These three copy the address records for the screens. The sender reads the records. */
  smsOptOut: boolean;
  emailOptOut: boolean;
  emailBounced: boolean;
  /** Contacts who may be the same person. */
  possibleDuplicateIds: string[];
  searchKeys: string[];
  createdAt: Instant;
  deletedAt: Instant | null;
}

/** How a record points at a contact, so that a list needs no read per row. */
export interface AboutContact {
  contactId: string;
  contactName: string;
}

export type ActivityKind =
  'contact' | 'submission' | 'sequence' | 'registration' | 'booking' | 'payment' | 'review';

/** A timeline entry for anything but a message or a call. */
export interface Activity {
  id: string;
  contactId: string;
  kind: ActivityKind;
  title: string;
  detail: string;
  /** What a tap opens: the submission, sequence, event, sales call or payment link. */
  targetId: string | null;
  createdAt: Instant;
}

/** A tag that is in use, for pickers and filters. */
export interface Tag {
  id: string;
  name: string;
}
