import { anyoneOnDutyQuery, callsQuery, type CallView } from '@/domain/calls/queries';
import type { CallFacts } from '@/domain/calls/types';
import { formatPhone } from '@/domain/core/phone';

import { useDocument } from './core/useDocument';
import { useKeptState } from './core/useKeptState';
import { useList } from './core/useList';
import { useSession } from './core/useSession';
import { useDeployment } from './useDeployment';
import { useMemberName } from './useMembers';

/** What calls still lack: a phone service, a business number or someone on duty. */
export type SetupGap = 'service' | 'number' | 'duty';

export function useCall(callId: string | undefined) {
  return useDocument('calls', callId);
}

export function useCallLog() {
  const [view, setView] = useKeptState<CallView>('calls.view', 'all');
  const isNobodyOnDuty = useList(anyoneOnDutyQuery).value?.length === 0;
  return { calls: useList(callsQuery(view)), view, setView, isNobodyOnDuty };
}

/** The business number as people write it, and what keeps it from making calls. */
export function useBusinessLine(): { number: string | null; gap: SetupGap | null } {
  const { centralNumber, country } = useSession().workspace;
  const hasNoService = useDeployment()?.hasTelephony === false;
  const number = centralNumber && formatPhone(centralNumber, country);
  if (hasNoService) return { number, gap: 'service' };
  return { number, gap: number ? null : 'number' };
}

/** Who on the team made the call or answered it, in words. */
export function useWhoHandled({
  placedByMemberId,
  answeredByMemberId,
}: CallFacts): string | undefined {
  const name = useMemberName(placedByMemberId ?? answeredByMemberId);
  return name && `${placedByMemberId ? 'Made' : 'Answered'} by ${name}`;
}
