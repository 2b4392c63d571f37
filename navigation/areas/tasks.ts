import type { NavigationArea } from '../area';

export const tasksNavigation: NavigationArea = { lists: {}, screens: {} };
