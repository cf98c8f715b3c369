import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';
import { useSetting } from '../../hooks/useSetting';

/** Keeps the theme and the status bar on the scheme that applies. */
export function SchemeSwitch(): ReactNode {
  const scheme = useSetting('colorMode') === 'night' ? 'night' : 'day';
  useLayoutEffect(() => UnistylesRuntime.setTheme(scheme), [scheme]);
  return <StatusBar style={scheme === 'night' ? 'light' : 'dark'} />;
}
