import { BookingForm } from '@/components/calendar/BookingForm';
import type { ScreenProps } from '@/constants/routes';

export function BookCallScreen({ route }: ScreenProps<'BookCall'>) {
  return <BookingForm {...route.params} />;
}
