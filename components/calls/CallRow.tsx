import { ListCard } from '@/components/ui';
import type { Call } from '@/domain/calls/types';
import { formatLength, otherNumber, otherParty } from '@/domain/calls/wording';
import { useFormat } from '@/hooks/core/useFormat';
import { useMemberName } from '@/hooks/useMembers';

import { lookOfCall } from './callLooks';

interface Props {
  call: Call;
  selected: boolean;
  onPress: () => void;
}

export function CallRow({ call, ...card }: Props) {
  const format = useFormat();
  const memberName = useMemberName(call.placedByMemberId ?? call.answeredByMemberId);
  const { label, tone } = lookOfCall(call);
  const { transcript, durationSeconds } = call;
  const title = otherParty(call);
  const phone = otherNumber(call);
  const number = phone && format.phone(phone);
  const people = [number !== title && number, memberName].filter(Boolean).join(' · ');
  return (
    <ListCard
      {...card}
      title={title}
      subtitle={transcript || people}
      status={{ label, tone }}
      details={[
        { icon: 'calendar-outline', text: format.dateTime(call.createdAt) },
        durationSeconds > 0 && { icon: 'time-outline', text: formatLength(durationSeconds) },
      ]}
    />
  );
}
