import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useCallback, type PropsWithChildren, type ReactNode } from 'react';
import { PaneStepContext, SwipeArea } from '../components/ui/SwipeArea';
import { PaneBar } from './PaneBar';
import { PANES } from './panes';
import type { PaneName, PaneRoutes } from './routes';
import { ScreenShell } from './ScreenShell';

const Tabs = createBottomTabNavigator<PaneRoutes>();

const FILL = { flex: 1 };

export function PaneTabs(): ReactNode {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ route, children }) => <Pane name={route.name}>{children}</Pane>}
      tabBar={(props) => <PaneBar {...props} />}
    >
      {PANES.map(({ name, Screen }) => (
        <Tabs.Screen key={name} name={name} component={Screen} />
      ))}
    </Tabs.Navigator>
  );
}

function Pane({ name, children }: PropsWithChildren<{ name: PaneName }>): ReactNode {
  const navigation = useNavigation();
  const stepPane = useCallback(
    (step: number) => {
      const next = PANES[PANES.findIndex((pane) => pane.name === name) + step];
      if (next) navigation.navigate('Panes', { screen: next.name });
    },
    [name, navigation],
  );
  return (
    <PaneStepContext value={stepPane}>
      <ScreenShell>
        {/* A drag on the map pans it, so there only the strip of figures takes a swipe. */}
        {name === 'Map' ? children : <SwipeArea style={FILL}>{children}</SwipeArea>}
      </ScreenShell>
    </PaneStepContext>
  );
}
