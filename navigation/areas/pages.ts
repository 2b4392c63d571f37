import type { NavigationArea } from '../area';

export const pagesNavigation: NavigationArea = { lists: {}, screens: {} };
