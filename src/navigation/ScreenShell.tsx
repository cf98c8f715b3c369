import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { useStore } from 'zustand';
import { CrashGuard } from '../components/CrashGuard';
import { InViewContext } from '../hooks/useInView';
import { useServices } from '../hooks/useServices';

/** Tells a screen whether the rider can see it, and keeps its crash from taking the others. */
export function ScreenShell({ children }: PropsWithChildren): ReactNode {
  const isFocused = useIsFocused();
  const { isInFront } = useStore(useServices().lifecycle.front);
  return (
    <InViewContext value={isFocused && isInFront}>
      <CrashGuard>{children}</CrashGuard>
    </InViewContext>
  );
}
