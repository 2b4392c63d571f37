import type { reviewCallables } from '@/domain/reviews/callables';

import type { Area } from '../core/area';
import { reviewLinkRoutes } from './clicks';
import { sendReviewRequest, setReviewLink } from './requests';

export const reviewsArea: Area<typeof reviewCallables> = {
  handlers: { setReviewLink, sendReviewRequest },
  routes: reviewLinkRoutes,
};
