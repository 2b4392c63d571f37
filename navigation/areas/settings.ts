import type { NavigationArea } from '../area';

export const settingsNavigation: NavigationArea = { lists: {}, screens: {} };
