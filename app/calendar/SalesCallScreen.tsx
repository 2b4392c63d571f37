import { OutcomeForm } from '@/components/calendar/OutcomeForm';
import { UpcomingCall } from '@/components/calendar/UpcomingCall';
import { LoadedScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { hasStarted } from '@/domain/calendar/slots';
import { useNow } from '@/hooks/core/useFormat';
import { useSalesCall } from '@/hooks/useSalesCalls';

export function SalesCallScreen({ route }: ScreenProps<'SalesCallDetail'>) {
  const now = useNow();
  const source = useSalesCall(route.params.salesCallId);
  return (
    <LoadedScreen title="Sales call" noun="sales call" source={source}>
      {(call) =>
        hasStarted(call, now) ? <OutcomeForm call={call} /> : <UpcomingCall call={call} />
      }
    </LoadedScreen>
  );
}
