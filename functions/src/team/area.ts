import type { teamCallables } from '@/domain/team/callables';

import type { Area } from '../core/area';

export const teamArea: Area<typeof teamCallables> = {
  handlers: {},
};
