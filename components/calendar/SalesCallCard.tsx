import { ListCard, type PillProps } from '@/components/ui';
import type { Tone } from '@/constants/theme';
import { formatSlot, hasStarted } from '@/domain/calendar/slots';
import { OUTCOME_LABELS, type Outcome, type SalesCall } from '@/domain/calendar/types';
import type { Instant } from '@/domain/core/time';
import { useNow } from '@/hooks/core/useFormat';
import { useSession } from '@/hooks/core/useSession';
import { useMemberName } from '@/hooks/useMembers';
import { useHasMemberLeft } from '@/hooks/useSalesCalls';

export const OUTCOME_TONES: Record<Outcome, Tone> = {
  completed: 'green',
  noShow: 'red',
  rescheduled: 'grey',
  cancelled: 'grey',
};

function statusPill(call: SalesCall, now: Instant, hasMemberLeft: boolean): PillProps {
  const { outcome } = call;
  if (outcome !== 'scheduled') {
    return { label: OUTCOME_LABELS[outcome], tone: OUTCOME_TONES[outcome] };
  }
  if (hasStarted(call, now)) return { label: 'Needs outcome', tone: 'amber' };
  if (hasMemberLeft) return { label: 'Member left', tone: 'amber' };
  return { label: 'Scheduled', tone: 'blue' };
}

interface Props {
  call: SalesCall;
  title: string;
  subtitle: string;
  selected?: boolean;
  onPress?: () => void;
}

/** A call's status, time and member, in the calendar and at the top of its own screen. */
export function SalesCallCard({ call, ...card }: Props) {
  const now = useNow();
  const { timezone } = useSession().workspace;
  const memberName = useMemberName(call.memberId);
  const hasMemberLeft = useHasMemberLeft(call);
  return (
    <ListCard
      {...card}
      status={statusPill(call, now, hasMemberLeft)}
      details={[
        { icon: 'time-outline', text: formatSlot(call, timezone), color: 'text' },
        memberName && { icon: 'headset-outline', text: memberName },
      ]}
    />
  );
}
