import type { NavigationArea } from '../area';

export const salesNavigation: NavigationArea = { lists: {}, screens: {} };
