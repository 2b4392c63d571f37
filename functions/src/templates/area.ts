import type { templateCallables } from '@/domain/templates/callables';

import type { Area } from '../core/area';

export const templatesArea: Area<typeof templateCallables> = {
  handlers: {},
};
