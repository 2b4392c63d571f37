import { ContactLink } from '@/components/contacts/ContactLink';
import type { SalesCall } from '@/domain/calendar/types';
import { useFormat } from '@/hooks/core/useFormat';

import { SalesCallCard } from './SalesCallCard';

export function SalesCallSummary({ call }: { call: SalesCall }) {
  const day = useFormat().nearDay(call.startAt);
  return (
    <>
      <SalesCallCard call={call} title={day} subtitle={`${call.durationMin} minutes`} />
      <ContactLink contactId={call.contactId} contactName={call.contactName} />
    </>
  );
}
