import type { ComponentType } from 'react';

import type { RouteName, ScreenProps } from '@/constants/routes';
import type { Section } from '@/constants/sections';

export interface ScreenEntry<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** An editor takes both of a tablet's panes. */
  isWide?: boolean;
}

export type SectionLists = Record<Section, ComponentType>;
export type DetailScreens = { [Name in RouteName]: ScreenEntry<Name> };

/** What one part of the app adds to the navigation. Declare it with `satisfies`, to keep its names. */
export interface NavigationArea {
  lists: Partial<SectionLists>;
  screens: Partial<DetailScreens>;
}
