import type { calendarCallables } from '@/domain/calendar/callables';

import type { Area } from '../core/area';
import { bookSalesCall, moveSalesCall, removeSalesCall } from './bookings';
import { setSalesCallOutcome } from './outcome';

export const calendarArea: Area<typeof calendarCallables> = {
  handlers: { bookSalesCall, moveSalesCall, removeSalesCall, setSalesCallOutcome },
};
