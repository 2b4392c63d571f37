import { useEffect, useState } from 'react';

import { countOf } from '@/domain/core/text';
import { SECOND } from '@/domain/core/time';
import { selectUnsentCount } from '@/store/outbox';
import { selectStage } from '@/store/session';
import { signIn, signOut } from '@/store/sessionThunks';

import { useAction } from './core/useAction';
import { useConfirm } from './core/useConfirm';
import { useAppDispatch, useAppSelector } from './core/useStore';

const SIGN_IN_TIMEOUT = 15 * SECOND;

type Problem = 'refused' | 'timedOut';

export function useSignIn() {
  const dispatch = useAppDispatch();
  const isLoadingWorkspace = useAppSelector(selectStage) === 'loading';
  const [isAsking, setIsAsking] = useState(false);
  const [problem, setProblem] = useState<Problem | null>(null);
  const isWaiting = (isAsking || isLoadingWorkspace) && problem === null;

  // Timing out only offers a retry. Someone who took their time with Google still gets in.
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => setProblem('timedOut'), SIGN_IN_TIMEOUT);
    return () => clearTimeout(timer);
  }, [isWaiting]);

  function start() {
    setProblem(null);
    setIsAsking(true);
    dispatch(signIn())
      .catch(() => setProblem('refused'))
      .finally(() => setIsAsking(false));
  }

  return { start, isWaiting, problem };
}

export function useSignOut() {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentCount = useAppSelector(selectUnsentCount);
  return useAction(async () => {
    const mayGo =
      unsentCount === 0 ||
      (await confirm({
        title: 'Sign out and lose unsent work?',
        message: `This device still holds ${countOf(unsentCount, 'unsent message or change', 'unsent messages or changes')}.`,
        confirmLabel: 'Sign out anyway',
        isDestructive: true,
      }));
    if (mayGo) await dispatch(signOut());
  });
}

export function useUser() {
  return useAppSelector((state) => state.session.user);
}
