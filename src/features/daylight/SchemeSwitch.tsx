import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useLayoutEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';
import { THEMES } from '../../theme/tokens';
import { useSchemeReading } from './useSchemeReading';

/**
 * Keeps the theme, the root view and the system bars on the scheme that applies. Unistyles takes up
 * a theme a moment after it is set, so the children wait for the first: a night start stays dark.
 */
export function SchemeSwitch({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useSchemeReading();
  const barInk = scheme === 'night' ? 'light' : 'dark';
  const [isDressed, setIsDressed] = useState(false);

  useLayoutEffect(() => {
    const showChildren = (): void => setIsDressed(true);
    UnistylesRuntime.setTheme(scheme);
    // Android rejects when it has no activity, and then there is no root view to be seen.
    setBackgroundColorAsync(THEMES[scheme].colors.page).then(showChildren, showChildren);
  }, [scheme]);

  return (
    <>
      <StatusBar style={barInk} />
      <NavigationBar style={barInk} />
      {isDressed && children}
    </>
  );
}
