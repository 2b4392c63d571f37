import type { reviewCallables } from '@/domain/reviews/callables';

import type { Area } from '../core/area';

export const reviewsArea: Area<typeof reviewCallables> = {
  handlers: {},
};
