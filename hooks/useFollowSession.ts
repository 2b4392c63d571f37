import { useEffect, useMemo } from 'react';

import { selectStage } from '@/store/session';
import {
  followAccount,
  followConnection,
  followForeground,
  followUser,
  followWorkspace,
} from '@/store/sessionThunks';

import type { Session } from './core/useSession';
import { useAppDispatch, useAppSelector } from './core/useStore';

/** Keeps the store in step with who is signed in, where they work, and the connection. */
export function useFollowSession() {
  const dispatch = useAppDispatch();
  const stage = useAppSelector(selectStage);
  const { user, account, workspace, member } = useAppSelector((state) => state.session);
  const uid = user?.uid;
  const workspaceId = account?.workspaceId;

  useEffect(() => dispatch(followConnection()), [dispatch]);
  useEffect(() => dispatch(followForeground()), [dispatch]);
  useEffect(() => dispatch(followUser()), [dispatch]);
  useEffect(() => (uid ? dispatch(followAccount(uid)) : undefined), [dispatch, uid]);
  useEffect(
    () => (uid && workspaceId ? dispatch(followWorkspace(workspaceId, uid)) : undefined),
    [dispatch, uid, workspaceId],
  );

  const session = useMemo<Session | null>(
    () => workspace && member && { workspace, member, isOwner: member.role === 'owner' },
    [workspace, member],
  );
  return { stage, session };
}
