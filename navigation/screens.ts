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

// A section or a route that no area gives a screen fails the type check here.

export const SECTION_LISTS: SectionLists = {
  ...callsNavigation.lists,
  ...contactsNavigation.lists,
  ...eventsNavigation.lists,
  ...pagesNavigation.lists,
  ...salesNavigation.lists,
  ...sequencesNavigation.lists,
  ...settingsNavigation.lists,
  ...socialNavigation.lists,
  ...tasksNavigation.lists,
  ...templatesNavigation.lists,
};

export const DETAIL_SCREENS: DetailScreens = {
  ...callsNavigation.screens,
  ...contactsNavigation.screens,
  ...eventsNavigation.screens,
  ...pagesNavigation.screens,
  ...salesNavigation.screens,
  ...sequencesNavigation.screens,
  ...settingsNavigation.screens,
  ...socialNavigation.screens,
  ...tasksNavigation.screens,
  ...templatesNavigation.screens,
};

export function isWideScreen(name: string | undefined): boolean {
  return Object.entries(DETAIL_SCREENS).some(([each, { isWide }]) => each === name && isWide);
}
