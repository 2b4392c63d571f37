import type { callCallables } from '@/domain/calls/callables';

import type { Area } from '../core/area';

export const callsArea: Area<typeof callCallables> = {
  handlers: {},
};
