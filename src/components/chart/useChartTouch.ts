import { useEffect, useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

/** A finger that moves sooner is swiping to another pane or scrolling, and is left to do so. */
const HOLD_MS = 200;
const TAP_SLOP_DP = 10;

/** Time to read the value once the finger is out of the way. */
const LINGER_MS = 4000;

/** Where across the chart the rider has tapped, or is holding and sliding. */
export function useChartTouch(): [x: number | null, gesture: ComposedGesture] {
  const [touch, setTouch] = useState<{ x: number; isDown: boolean } | null>(null);

  useEffect(() => {
    if (!touch || touch.isDown) return undefined;
    const timer = setTimeout(() => setTouch(null), LINGER_MS);
    return () => clearTimeout(timer);
  }, [touch]);

  const gesture = useMemo(() => {
    const hold = ({ x }: { x: number }): void => setTouch({ x, isDown: true });
    const lift = ({ x }: { x: number }): void => setTouch({ x, isDown: false });
    return Gesture.Race(
      Gesture.Pan()
        .runOnJS(true)
        .activateAfterLongPress(HOLD_MS)
        .onStart(hold)
        .onUpdate(hold)
        .onEnd(lift),
      Gesture.Tap().runOnJS(true).maxDistance(TAP_SLOP_DP).onEnd(lift),
    );
  }, []);

  return [touch?.x ?? null, gesture];
}
