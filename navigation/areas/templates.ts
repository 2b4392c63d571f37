import type { NavigationArea } from '../area';

export const templatesNavigation: NavigationArea = { lists: {}, screens: {} };
