import {
  createContext,
  useContext,
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';
import { METRICS } from '../../theme/tokens';

const MotionContext = createContext(true);

export function MotionProvider({ children }: PropsWithChildren): ReactNode {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return <MotionContext value={!isReduced}>{children}</MotionContext>;
}

/** False under the system's Reduce Motion. */
export function useMayAnimate(): boolean {
  return useContext(MotionContext);
}

/** A value for a transform or an opacity that eases briefly to each new `target`. */
export function useGlide(target: number, from: number = target): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  const headedFor = useRef(from);
  const mayAnimate = useMayAnimate();
  useEffect(() => {
    if (headedFor.current === target) return;
    headedFor.current = target;
    Animated.timing(value, {
      toValue: target,
      duration: mayAnimate ? METRICS.motionMs : 0,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [value, target, mayAnimate]);
  return value;
}
