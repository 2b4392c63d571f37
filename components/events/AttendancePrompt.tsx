import { Banner } from '@/components/ui';
import { countOf } from '@/domain/core/text';
import { awaitsAttendance } from '@/domain/events/attendance';
import type { LiveEvent } from '@/domain/events/types';
import { useNow } from '@/hooks/core/useFormat';
import { useFinishAttendance } from '@/hooks/useDoor';

export function AttendancePrompt({ event }: { event: LiveEvent }) {
  const finish = useFinishAttendance(event);
  if (!awaitsAttendance(event, useNow())) return null;
  return (
    <Banner
      tone="amber"
      title={`${countOf(event.counts.going, 'guest is', 'guests are')} not checked in`}
      text="Check in anyone else who came, then finish. The follow-up for no-shows waits until you do."
      action={{ label: 'Finish', onPress: finish.run }}
    />
  );
}
