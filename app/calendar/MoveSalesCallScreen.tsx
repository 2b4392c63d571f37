import { BookingForm } from '@/components/calendar/BookingForm';
import { LoadedScreen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useSalesCall } from '@/hooks/useSalesCalls';

export function MoveSalesCallScreen({ route }: ScreenProps<'MoveSalesCall'>) {
  const source = useSalesCall(route.params.salesCallId);
  return (
    <LoadedScreen title="Move call" noun="sales call" source={source}>
      {(call) => <BookingForm booked={call} />}
    </LoadedScreen>
  );
}
