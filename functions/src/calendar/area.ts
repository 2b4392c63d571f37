import type { calendarCallables } from '@/domain/calendar/callables';

import type { Area } from '../core/area';

export const calendarArea: Area<typeof calendarCallables> = {
  handlers: {},
};
