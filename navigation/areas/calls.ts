import type { NavigationArea } from '../area';

export const callsNavigation: NavigationArea = { lists: {}, screens: {} };
