import { keyOf, type Entry } from '@/domain/sequences/enrollment';
import { causeOf, isGoalOf, type GuestSignal, type Signal } from '@/domain/sequences/signals';
import type { LiveSequence } from '@/domain/sequences/types';

import { collection, doc, readData, readList } from '../core/documents';
import type { Tenant } from '../core/server';
import { shareQuery } from '../core/sharedQuery';
import type { Start } from './enter';
import { findSequence } from './records';

async function findTriggered(tenant: Tenant, keys: string[]): Promise<LiveSequence[]> {
  const sequences = collection(tenant, 'liveSequences');
  async function findForAll(asked: readonly string[]) {
    const found = await readList(sequences.where('triggerKeys', 'array-contains-any', asked));
    return asked.map((key) => found.filter(({ triggerKeys }) => triggerKeys.includes(key)));
  }
  const queryName = `${sequences.path} by trigger`;
  return (await Promise.all(keys.map((key) => shareQuery(queryName, key, findForAll)))).flat();
}

async function findLinked(tenant: Tenant, pageId: string): Promise<LiveSequence[]> {
  const link = await readData(doc(tenant, 'formLinks', pageId));
  const sequence = link && (await findSequence(tenant, link.sequenceId));
  return sequence ? [sequence] : [];
}

function isGuestSignal(signal: Signal): signal is GuestSignal {
  return 'registrationId' in signal && signal.kind !== 'registrationCancelled';
}

function findStartedBy(tenant: Tenant, signal: Signal): Promise<LiveSequence[]> {
  if (signal.kind === 'formSubmitted') return findLinked(tenant, signal.pageId);
  if (isGuestSignal(signal)) return findTriggered(tenant, [keyOf(signal)]);
  const tags = signal.kind === 'tagsAdded' ? signal.tags : [];
  const keys = tags.map((tag) => keyOf({ kind: 'tag', tag }));
  return findTriggered(tenant, keys);
}

/** The tags that a form adds are part of the sign-up, so its consent holds for them too. */
function entryBy(signal: Signal, all: Signal[]): Entry {
  const guest = isGuestSignal(signal) ? signal : null;
  return {
    causeId: guest && causeOf(guest),
    registration: guest && { id: guest.registrationId, eventId: guest.eventId },
    mayRepeat: guest !== null,
    isSignUp: all.some(({ kind }) => kind === 'formSubmitted'),
    allowsTexts: all.every((each) => !('allowsTexts' in each) || each.allowsTexts),
  };
}

/** The sequences that these signals start. A registration's come first, since they know more. */
export async function findStarts(tenant: Tenant, signals: Signal[]): Promise<Start[]> {
  const ordered = [...new Set([...signals.filter(isGuestSignal), ...signals])];
  const starts = await Promise.all(
    ordered.map(async (signal) => {
      const sequences = await findStartedBy(tenant, signal);
      return sequences.map((sequence) => ({ sequence, entry: entryBy(signal, signals) }));
    }),
  );
  // An event's form may add the very tag that starts the invitations to that event.
  return starts.flat().filter(({ sequence }) => !signals.some((each) => isGoalOf(sequence, each)));
}
