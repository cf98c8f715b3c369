import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { createTapGuard, TapGuardContext } from './tapGuard';

/** Moves one pane to the right (1) or to the left (-1). */
export const PaneStepContext = createContext<(step: 1 | -1) => void>(() => undefined);

const CLAIM_DP = 24;
const SCROLL_DP = 20;
const SWIPE_DP = 60;

/** A sideways swipe here changes pane. */
export function SwipeArea(view: ViewProps): ReactNode {
  const stepPane = useContext(PaneStepContext);
  const [tapGuard] = useState(createTapGuard);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-CLAIM_DP, CLAIM_DP])
        .failOffsetY([-SCROLL_DP, SCROLL_DP])
        .onStart(tapGuard.hold)
        .onFinalize(tapGuard.release)
        .onEnd(({ translationX }, isComplete) => {
          if (isComplete && Math.abs(translationX) >= SWIPE_DP) stepPane(translationX < 0 ? 1 : -1);
        }),
    [stepPane, tapGuard],
  );
  return (
    <TapGuardContext value={tapGuard}>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false} {...view} />
      </GestureDetector>
    </TapGuardContext>
  );
}
