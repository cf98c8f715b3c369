import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactNode } from 'react';
import { useUnistyles } from 'react-native-unistyles';
import { OptionsScreen } from '../screens/OptionsScreen';
import { TrackDetailScreen } from '../screens/TrackDetailScreen';
import { PaneTabs } from './PaneTabs';
import type { StackRoutes } from './routes';
import { ScreenShell } from './ScreenShell';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootStack(): ReactNode {
  const { scheme, colors } = useUnistyles().theme;
  // The navigator paints behind screens as they slide, which must not flash white at night.
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'night',
      colors: { ...DefaultTheme.colors, background: colors.page },
    }),
    [scheme, colors.page],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Panes" component={PaneTabs} />
        <Stack.Group screenLayout={({ children }) => <ScreenShell>{children}</ScreenShell>}>
          <Stack.Screen name="TrackDetail" component={TrackDetailScreen} />
          <Stack.Screen name="Options" component={OptionsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
