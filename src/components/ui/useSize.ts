import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { Size } from '../../domain/map/camera';

type OnLayout = (event: LayoutChangeEvent) => void;

/** A view's size, which is null until it has been laid out, and the `onLayout` that measures it. */
export function useSize(): [size: Size | null, onLayout: OnLayout] {
  const [size, setSize] = useState<Size | null>(null);
  const onLayout = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    const { width, height } = nativeEvent.layout;
    // A hidden screen may report 0, and the same size again on its return.
    if (width === 0) return;
    setSize((old) => (old?.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}

/** The same for a width alone, which is 0 until then. */
export function useWidth(): [width: number, onLayout: OnLayout] {
  const [size, onLayout] = useSize();
  return [size?.width ?? 0, onLayout];
}
