import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { createContext, useContext, useMemo } from 'react';
import { Keyboard } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { Destination, DetailRoutes, RouteName } from '@/constants/routes';
import type { Section } from '@/constants/sections';

export interface Pane {
  /** A section's list, the first screen beside that list on a tablet, or any other screen. */
  place: 'list' | 'besideList' | 'stacked';
  /** The screen that the list has open beside it. */
  selected?: { name: string; params?: object };
}

export const PaneContext = createContext<Pane>({ place: 'stacked' });

export function useNavigator() {
  const { dispatch } = useNavigation();
  const isList = useContext(PaneContext).place === 'list';

  return useMemo(() => {
    const routeOf = ([name, params]: Destination) => ({ name, params });
    return {
      /** From a list this takes the place of what is open beside it. Elsewhere it goes on top. */
      open(...destination: Destination) {
        const route = routeOf(destination);
        Keyboard.dismiss();
        dispatch(({ routes }) => {
          if (isList) {
            const list = routes.slice(0, 1).map(keep);
            return CommonActions.reset({ index: 1, routes: [...list, route] });
          }
          const top = routes.at(-1);
          const isSecondTap = top?.name === route.name && shallowEqual(top.params, route.params);
          return isSecondTap
            ? CommonActions.navigate(route.name, route.params)
            : StackActions.push(route.name, route.params);
        });
      },
      replace(...[name, params]: Destination) {
        dispatch(StackActions.replace(name, params));
      },
      back() {
        dispatch(CommonActions.goBack());
      },
      showSection(section: Section, destination?: Destination) {
        const list = { name: 'Section', params: { section } };
        const routes = destination ? [list, routeOf(destination)] : [list];
        dispatch(CommonActions.reset({ index: routes.length - 1, routes }));
      },
    };
  }, [dispatch, isList]);
}

function keep({ key, name, params }: { key: string; name: string; params?: object }) {
  return { key, name, params };
}

/** The params of the screen beside this list, if it is the named one: for marking the chosen row. */
export function useSelected<Name extends RouteName>(name: Name): DetailRoutes[Name] | undefined {
  const { selected } = useContext(PaneContext);
  return selected?.name === name ? (selected.params as DetailRoutes[Name]) : undefined;
}

export function useSelectedName(): string | undefined {
  return useContext(PaneContext).selected?.name;
}
