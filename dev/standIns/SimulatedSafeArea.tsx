import type { PropsWithChildren, ReactNode } from 'react';
import { SafeAreaInsetsContext, SafeAreaProvider } from 'react-native-safe-area-context';

const NOTCHED = { top: 47, bottom: 34, left: 0, right: 0 };

export function SimulatedSafeArea({
  hasNotch,
  children,
}: PropsWithChildren<{ hasNotch: boolean }>): ReactNode {
  return (
    <SafeAreaProvider>
      {hasNotch ? (
        <SafeAreaInsetsContext value={NOTCHED}>{children}</SafeAreaInsetsContext>
      ) : (
        children
      )}
    </SafeAreaProvider>
  );
}
