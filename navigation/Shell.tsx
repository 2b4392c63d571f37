import type { NavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Routes } from '@/constants/routes';
import { size } from '@/constants/theme';
import { useHardwareBack } from '@/hooks/core/useHardwareBack';
import { useNavigator } from '@/hooks/core/useNavigator';
import { makeStyles, useLayout } from '@/hooks/core/useTheme';

import { PillBar } from './PillBar';
import { isWideScreen } from './screens';
import { SectionList } from './SectionList';
import { Sidebar } from './Sidebar';

interface Props {
  routes: NavigationState['routes'];
  children: ReactNode;
}

/** The frame around the stack, which keeps its place in the tree so that rotating loses nothing. */
export function Shell({ routes, children }: Props) {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  const { isTablet, isWideTablet } = useLayout();
  const [bottom, selected] = routes;
  const { section } = bottom?.params as Routes['Section'];
  const isListCovered = isWideScreen(routes.at(-1)?.name);
  const width = isWideTablet ? size.listPane : size.narrowListPane;
  const { showSection } = useNavigator();
  useHardwareBack(selected || section === 'inbox' ? null : () => showSection('inbox'));

  return (
    <View style={[styles.shell, { paddingLeft: left, paddingRight: right }]}>
      {isTablet && <Sidebar current={section} />}
      {isTablet && (
        <View
          aria-hidden={isListCovered}
          collapsable={false}
          style={[styles.list, { width }, isListCovered && styles.covered]}
        >
          <SectionList section={section} selected={selected} />
        </View>
      )}
      <View style={styles.stack}>{children}</View>
      {!isTablet && !selected && <PillBar current={section} />}
    </View>
  );
}

const useStyles = makeStyles((palette) => ({
  shell: { flex: 1, flexDirection: 'row', backgroundColor: palette.card },
  list: { borderRightWidth: 1, borderRightColor: palette.border },
  // A list under `display: none` has no height, so it would lose its place and load more rows.
  covered: { position: 'absolute', top: 0, bottom: 0, opacity: 0, pointerEvents: 'none' },
  stack: { flex: 1, minWidth: 0, overflow: 'hidden' },
}));
