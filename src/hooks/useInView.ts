import { createContext, useContext, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { StoreApi } from 'zustand/vanilla';

export const InViewContext = createContext(true);

/** False while another screen covers this one, or the app is in the background. */
export function useInView(): boolean {
  return useContext(InViewContext);
}

const ignoreChanges = (): (() => void) => () => undefined;

/**
 * Re-renders only when the selection changes (compared one level deep), and never while out of
 * view. Select finished strings, so that a fix that changes no digit draws nothing.
 */
export function useStoreInView<State, Selection>(
  store: StoreApi<State>,
  select: (state: State) => Selection,
): Selection {
  const selectStable = useShallow(select);
  const subscribe = useInView() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => selectStable(store.getState()));
}
