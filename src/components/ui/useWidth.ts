import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, which is 0 until it has been laid out, and the `onLayout` that measures it. */
export function useWidth(): [width: number, onLayout: (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0);
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A hidden screen may report 0; keeping the old width saves laying it out again on return.
    if (layout.width > 0) setWidth(layout.width);
  }, []);
  return [width, onLayout];
}
