import { createContext } from 'react';

/** A mouse drag ends in a click, which must not press the control that a swipe began on. */
interface TapGuard {
  hold(): void;
  release(): void;
  isHeld(): boolean;
}

export function createTapGuard(): TapGuard {
  let isHeld = false;
  return {
    hold: () => void (isHeld = true),
    // The click comes straight after the end of the drag.
    release: () => void setTimeout(() => (isHeld = false), 0),
    isHeld: () => isHeld,
  };
}

export const TapGuardContext = createContext<TapGuard | null>(null);
