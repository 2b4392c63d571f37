import type { Contact } from '@/domain/contacts/types';
import type { SendChannel } from '@/domain/messages/types';

import type { Changes } from '../core/changes';
import type { Tenant } from '../core/server';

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
  | {
      kind: 'registered' | 'attended' | 'didNotAttend';
      eventId: string;
      registrationId: string;
      allowsTexts: boolean;
    };

/**
 * The one door from the rest of the server into sequences. Call it at most once for a contact in
 * one set of changes, with everything that happened, and with the contact as they will be.
 */
export async function signalSequences(
  tenant: Tenant,
  changes: Changes,
  contact: Contact,
  signals: Signal[],
): Promise<void> {}
