import type { NavigationArea } from '../area';

export const eventsNavigation: NavigationArea = { lists: {}, screens: {} };
