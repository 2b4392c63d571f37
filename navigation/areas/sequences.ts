import type { NavigationArea } from '../area';

export const sequencesNavigation: NavigationArea = { lists: {}, screens: {} };
