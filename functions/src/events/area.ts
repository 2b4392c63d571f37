import type { eventCallables } from '@/domain/events/callables';

import type { Area } from '../core/area';

export const eventsArea: Area<typeof eventCallables> = {
  handlers: {},
};
