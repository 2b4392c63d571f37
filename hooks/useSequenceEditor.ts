import { useState } from 'react';

import { MAX_STEPS, newStep, withStepAt } from '@/domain/sequences/content';
import { findProblems } from '@/domain/sequences/problems';
import type { SequenceContent, SequenceDraft, Step, StepChannel } from '@/domain/sequences/types';
import { newId } from '@/services/ids';
import { showDone, showProblem } from '@/services/toast';

import { useAction } from './core/useAction';
import { useKeptState } from './core/useKeptState';
import { useNavigator } from './core/useNavigator';
import { useServer } from './core/useServer';
import { useSession } from './core/useSession';
import { useDeployment } from './useDeployment';
import type { DraftHandle } from './useDrafts';

export type SequenceEditor = ReturnType<typeof useSequenceEditor>;

export function useSequenceEditor({ id, content }: SequenceDraft, draft: DraftHandle<'sequences'>) {
  const { steps } = content;
  const [firstBlankId] = useState(() => steps.find(({ body }) => !body)?.id ?? null);
  const [openStepId, openStep] = useKeptState(`sequence.${id}.openStep`, firstBlankId);
  const editSteps = (change: (current: Step[]) => Step[]) =>
    draft.edit((current) => ({ ...current, steps: change(current.steps) }));

  function place(step: Step, index: number) {
    editSteps((current) => {
      const placed = withStepAt(current, index, step);
      if (placed.length <= MAX_STEPS) return placed;
      showProblem(`A sequence holds at most ${MAX_STEPS} steps`);
      return current;
    });
    openStep(step.id);
  }

  return {
    sequenceId: id,
    content,
    isReadOnly: !draft.isMine,
    openStepId,
    openStep,
    change: (patch: Partial<SequenceContent>) =>
      draft.edit((current) => ({ ...current, ...patch })),
    changeStep: (stepId: string, patch: Partial<Step>) =>
      editSteps((all) => all.map((step) => (step.id === stepId ? { ...step, ...patch } : step))),
    addStep(channel: StepChannel) {
      const delay = { amount: steps.length === 0 ? 0 : 1, unit: 'days' } as const;
      place(newStep({ id: newId(), channel, delay }), steps.length);
    },
    moveStep: (step: Step, by: -1 | 1) => place(step, steps.indexOf(step) + by),
    duplicateStep: (step: Step) => place({ ...step, id: newId() }, steps.indexOf(step) + 1),
    deleteStep(step: Step) {
      const index = steps.indexOf(step);
      editSteps((all) => all.filter((other) => other.id !== step.id));
      showDone(`Step ${index + 1} was deleted`, {
        label: 'Undo',
        onPress: () => place(step, index),
      });
    },
  };
}

export function useSequencePublishing(
  { id: sequenceId, content, live, revision }: SequenceDraft,
  draft: DraftHandle<'sequences'>,
  isNew: boolean,
) {
  const call = useServer();
  const navigator = useNavigator();
  const { workspace } = useSession();
  const hasEmail = useDeployment()?.email !== null;
  return {
    hasChanges: live?.revision !== revision || draft.saveState !== 'saved',
    problems: findProblems(content, { workspace, hasEmail }),
    publish: useAction(async () => {
      await draft.flush();
      await call('publishSequence', { sequenceId });
      showDone(live ? 'Changes published' : 'Sequence activated');
      if (isNew) navigator.replace('SequenceDetail', { sequenceId });
      else navigator.back();
    }),
  };
}
