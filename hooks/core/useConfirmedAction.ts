import { useAction, type Action } from './useAction';
import { useConfirm, type Question } from './useConfirm';

/** An action that asks first, and runs only once the person has agreed. */
export function useConfirmedAction(question: Question, work: () => Promise<unknown>): Action {
  const confirm = useConfirm();
  const { run, isRunning } = useAction(work);
  return { run: async () => (await confirm(question)) && run(), isRunning };
}
