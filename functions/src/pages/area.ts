import type { pageCallables } from '@/domain/pages/callables';

import type { Area } from '../core/area';

export const pagesArea: Area<typeof pageCallables> = {
  handlers: {},
};
