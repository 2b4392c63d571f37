import type { DetailScreens, SectionLists } from './area';
import { callsNavigation } from './areas/calls';
import { contactsNavigation } from './areas/contacts';
import { eventsNavigation } from './areas/events';
import { pagesNavigation } from './areas/pages';
import { salesNavigation } from './areas/sales';
import { sequencesNavigation } from './areas/sequences';
import { settingsNavigation } from './areas/settings';
import { socialNavigation } from './areas/social';
import { tasksNavigation } from './areas/tasks';
import { templatesNavigation } from './areas/templates';

const areas = [
  callsNavigation,
  contactsNavigation,
  eventsNavigation,
  pagesNavigation,
  salesNavigation,
  sequencesNavigation,
  settingsNavigation,
  socialNavigation,
  tasksNavigation,
  templatesNavigation,
];

export const SECTION_LISTS: Partial<SectionLists> = Object.assign(
  {},
  ...areas.map((area) => area.lists),
);
export const DETAIL_SCREENS: DetailScreens = Object.assign(
  {},
  ...areas.map((area) => area.screens),
);

export function isWideScreen(name: string | undefined): boolean {
  return Object.entries(DETAIL_SCREENS).some(([each, { isWide }]) => each === name && isWide);
}
