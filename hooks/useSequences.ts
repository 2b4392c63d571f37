import { truncate } from '@/domain/core/text';
import { MAX_TITLE_LENGTH } from '@/domain/drafts/types';
import { isOutbound } from '@/domain/messages/types';
import { newSequence, newStep } from '@/domain/sequences/content';
import {
  eventSequencesQuery,
  liveSequencesQuery,
  longestQueuedQuery,
  sequencesQuery,
  sequenceStatsQuery,
} from '@/domain/sequences/queries';
import { resultsOf, type Results } from '@/domain/sequences/results';
import type { SequenceContent, SequenceDraft } from '@/domain/sequences/types';
import { sequenceTitle } from '@/domain/sequences/wording';
import { newId } from '@/services/ids';
import { showDone } from '@/services/toast';

import { useAction } from './core/useAction';
import { useConfirmedAction } from './core/useConfirmedAction';
import { useDocument } from './core/useDocument';
import { useList } from './core/useList';
import type { Loadable } from './core/useLive';
import { useNavigator } from './core/useNavigator';
import { useServer } from './core/useServer';
import { useCreateDraft, useDraft, useDraftList } from './useDrafts';

export function useSequenceList() {
  return useDraftList(sequencesQuery);
}

export function useLiveSequenceList() {
  return useList(liveSequencesQuery);
}

export function useEventSequences(eventId: string) {
  return useList(eventSequencesQuery(eventId));
}

export function useLiveSequence(sequenceId: string) {
  return useDocument('liveSequences', sequenceId);
}

export function useSequenceResults(sequenceId: string | null): Loadable<Results> {
  const stats = useList(sequenceId ? sequenceStatsQuery(sequenceId) : null);
  return { ...stats, value: stats.value && resultsOf(stats.value) };
}

/** A message of the sequence that something holds back, such as the daily limit, if there is one. */
export function useHeldMessage(sequenceId: string) {
  const queued = useList(longestQueuedQuery(sequenceId)).value ?? [];
  return queued.filter(isOutbound).find(({ reason }) => reason !== null);
}

export function useNewSequence() {
  const create = useCreateDraft('sequences');
  const { open } = useNavigator();
  return (fields: Partial<SequenceContent> = {}) => {
    const steps = [newStep({ id: newId(), channel: 'email' })];
    open('SequenceEditor', { sequenceId: create(newSequence({ steps, ...fields })), isNew: true });
  };
}

export function useSequenceActions({ id: sequenceId, content, live }: SequenceDraft) {
  const call = useServer();
  const navigator = useNavigator();
  const openNew = useNewSequence();
  const draft = useDraft('sequences', sequenceId);
  const title = sequenceTitle(content);
  const question = {
    title: `Delete ${title}?`,
    message: live ? 'It stops for everyone who is in it, and its results are lost.' : undefined,
    confirmLabel: 'Delete',
    isDestructive: true,
  };
  return {
    isMine: draft.isMine,
    duplicate: () => openNew({ ...content, title: truncate(`Copy of ${title}`, MAX_TITLE_LENGTH) }),
    setActive: useAction(async (active: boolean) => {
      await call('setSequenceActive', { sequenceId, active });
      showDone(active ? 'Sequence resumed' : 'Sequence paused');
    }),
    remove: useConfirmedAction(question, async () => {
      await draft.flush();
      await call('deleteSequence', { sequenceId });
      draft.forget();
      navigator.back();
    }),
  };
}
