import type { socialCallables } from '@/domain/social/callables';

import type { Area } from '../core/area';

export const socialArea: Area<typeof socialCallables> = {
  handlers: {},
};
