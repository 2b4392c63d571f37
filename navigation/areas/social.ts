import type { NavigationArea } from '../area';

export const socialNavigation: NavigationArea = { lists: {}, screens: {} };
