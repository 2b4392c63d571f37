import type { taskCallables } from '@/domain/tasks/callables';

import type { Area } from '../core/area';

export const tasksArea: Area<typeof taskCallables> = {
  handlers: {},
};
