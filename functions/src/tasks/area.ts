import type { taskCallables } from '@/domain/tasks/callables';

import type { Area } from '../core/area';
import { deleteTask, saveTask } from './tasks';

export const tasksArea: Area<typeof taskCallables> = { handlers: { saveTask, deleteTask } };
