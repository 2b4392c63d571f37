import type { Section } from '../sections';
import type { CallRoutes } from './calls';
import type { ContactRoutes } from './contacts';
import type { EventRoutes } from './events';
import type { PageRoutes } from './pages';
import type { SalesRoutes } from './sales';
import type { SequenceRoutes } from './sequences';
import type { SettingsRoutes } from './settings';
import type { SocialRoutes } from './social';
import type { TaskRoutes } from './tasks';
import type { TemplateRoutes } from './templates';

/** The screens that open over a section's list, with their params. */
export type DetailRoutes = CallRoutes &
  ContactRoutes &
  EventRoutes &
  PageRoutes &
  SalesRoutes &
  SequenceRoutes &
  SettingsRoutes &
  SocialRoutes &
  TaskRoutes &
  TemplateRoutes;

export type RouteName = keyof DetailRoutes;

export type Routes = { Section: { section: Section } } & DetailRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: { params: Routes[Name] };
}

/** A route's name, followed by its params if it has any. */
export type Destination = {
  [Name in RouteName]: DetailRoutes[Name] extends undefined ? [Name] : [Name, DetailRoutes[Name]];
}[RouteName];
