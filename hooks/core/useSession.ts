import { createContext, useContext, useMemo } from 'react';

import type { Member, Workspace } from '@/domain/workspaces/types';
import type { Connection } from '@/services/backend';

import { useEnvironment } from './useEnvironment';

export interface Session {
  workspace: Workspace;
  member: Member;
  isOwner: boolean;
}

export const SessionContext = createContext<Session | null>(null);

/** The workspace and the signed-in member, for every screen past Sign in and Create workspace. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession must be used inside a workspace');
  return session;
}

export function useConnection(): Connection {
  const { backend } = useEnvironment();
  const { workspace, member } = useSession();
  return useMemo(
    () => ({ ...backend, workspaceId: workspace.id, uid: member.id }),
    [backend, workspace.id, member.id],
  );
}
