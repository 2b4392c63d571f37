import { activeMembersQuery } from '@/domain/workspaces/queries';

import { useDocument } from './core/useDocument';
import { useList } from './core/useList';

export function useMemberList() {
  return useList(activeMembersQuery);
}

/** Rows that name the same member share one read. Undefined while loading, or with no id. */
export function useMemberName(memberId: string | null | undefined): string | undefined {
  const { value: member } = useDocument('members', memberId);
  return memberId && member === null ? 'A former member' : member?.displayName;
}
