import { TaskFormScreen } from '@/app/tasks/TaskFormScreen';
import { TaskListScreen } from '@/app/tasks/TaskListScreen';

import type { NavigationArea } from '../area';

export const tasksNavigation = {
  lists: { tasks: TaskListScreen },
  screens: { TaskForm: { component: TaskFormScreen } },
} satisfies NavigationArea;
