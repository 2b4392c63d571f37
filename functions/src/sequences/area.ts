import type { sequenceCallables } from '@/domain/sequences/callables';

import type { Area } from '../core/area';

export const sequencesArea: Area<typeof sequenceCallables> = {
  handlers: {},
};
