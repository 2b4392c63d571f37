import type { Contact } from '@/domain/contacts/types';
import type { SendChannel } from '@/domain/messages/types';

import { hasReachedGoal, keyOf } from './enrollment';
import type { Enrollment, EventTriggerKind, LiveSequence, StopReason } from './types';

export interface GuestSignal {
  kind: EventTriggerKind;
  eventId: string;
  registrationId: string;
  allowsTexts: boolean;
}

/** Something that happened to a contact and may start or stop a sequence. */
export type Signal =
  /** `allowsTexts` is false when the form asked for a phone and its consent box was left unticked. */
  | { kind: 'formSubmitted'; pageId: string; allowsTexts: boolean }
  | { kind: 'tagsAdded'; tags: string[] }
  | { kind: 'stageChanged' }
  | { kind: 'replied' }
  | { kind: 'optedOut'; channel: SendChannel }
  | { kind: 'deleted' }
  | { kind: 'bookedCall' }
  | { kind: 'paid' }
  | GuestSignal
  | { kind: 'registrationCancelled'; eventId: string; registrationId: string };

export function causeOf({ kind, registrationId }: GuestSignal): string {
  return `${kind}:${registrationId}`;
}

/** Whether this registration, booking or payment is one of the sequence's goals. */
export function isGoalOf({ goals }: LiveSequence, signal: Signal): boolean {
  const canBeGoal =
    signal.kind === 'registered' || signal.kind === 'bookedCall' || signal.kind === 'paid';
  return canBeGoal && goals.map(keyOf).includes(keyOf(signal));
}

interface Standing {
  contact: Contact;
  enrollment: Enrollment;
  sequence: LiveSequence;
}

/** Why this signal ends the enrollment, or null if it goes on. */
export function stopReasonFor(signal: Signal, standing: Standing): StopReason | null {
  const { contact, enrollment, sequence } = standing;
  const wasStartedAs = (kind: EventTriggerKind, guest: GuestSignal) =>
    enrollment.causeId === causeOf({ ...guest, kind });
  switch (signal.kind) {
    case 'formSubmitted':
      return null;
    case 'replied':
      return enrollment.status === 'active' ? 'replied' : null;
    case 'deleted':
      return 'contactDeleted';
    case 'optedOut': {
      const hasTexts = sequence.steps.some(({ channel }) => channel === 'sms');
      return signal.channel === 'sms' && hasTexts ? 'optedOut' : null;
    }
    case 'tagsAdded':
    case 'stageChanged':
      return hasReachedGoal(contact, sequence.goals) ? 'goal' : null;
    case 'bookedCall':
    case 'paid':
    case 'registered':
      return isGoalOf(sequence, signal) ? 'goal' : null;
    case 'attended':
      if (wasStartedAs('didNotAttend', signal)) return 'registrationChanged';
      // A walk-in attends without ever having registered.
      return stopReasonFor({ ...signal, kind: 'registered' }, standing);
    case 'didNotAttend':
      return wasStartedAs('attended', signal) ? 'registrationChanged' : null;
    case 'registrationCancelled':
      return enrollment.registration?.id === signal.registrationId ? 'registrationChanged' : null;
  }
}
