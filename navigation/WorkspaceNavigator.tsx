import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ComponentType, type ReactNode } from 'react';

import { OverlayHost } from '@/components/ui/Overlay';
import { PaneContext, type Pane } from '@/hooks/core/useNavigator';
import { useLayout } from '@/hooks/core/useTheme';
import { DeploymentContext, useAskDeployment } from '@/hooks/useDeployment';

import { OfflineFrame } from './OfflineFrame';
import { DETAIL_SCREENS, isWideScreen } from './screens';
import { SectionScreen } from './SectionList';
import { Shell } from './Shell';

const Stack = createNativeStackNavigator();

function DetailPane({ isFirst, children }: { isFirst: boolean; children: ReactNode }) {
  const { isTablet } = useLayout();
  const place = isTablet && isFirst ? 'besideList' : 'stacked';
  const pane = useMemo<Pane>(() => ({ place }), [place]);
  return <PaneContext value={pane}>{children}</PaneContext>;
}

/** One stack serves every section: its list at the bottom, and any screen on top of that. */
export function WorkspaceNavigator() {
  return (
    <DeploymentContext value={useAskDeployment()}>
      {/* Sheets are drawn here, where they can still reach the session. */}
      <OverlayHost>
        <OfflineFrame>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            layout={({ state, children }) => <Shell routes={state.routes}>{children}</Shell>}
            screenLayout={({ route, navigation, children }) => (
              <DetailPane
                isFirst={
                  navigation.getState().routes[1]?.key === route.key && !isWideScreen(route.name)
                }
              >
                {children}
              </DetailPane>
            )}
          >
            <Stack.Screen
              name="Section"
              component={SectionScreen as ComponentType}
              initialParams={{ section: 'inbox' }}
              options={{ animation: 'none' }}
            />
            {Object.entries(DETAIL_SCREENS).map(([name, { component }]) => (
              <Stack.Screen key={name} name={name} component={component as ComponentType} />
            ))}
          </Stack.Navigator>
        </OfflineFrame>
      </OverlayHost>
    </DeploymentContext>
  );
}
