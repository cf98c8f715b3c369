import { memo, useLayoutEffect, useMemo, type ReactNode } from 'react';
import { GivenSurface } from '../../components/map/GivenSurface';
import type { MapListener } from '../../components/map/surface';
import { useMayAnimate } from '../../components/ui/motion';
import type { LatLon } from '../../domain/geo';
import type { CameraMove } from '../../domain/map/camera';
import { useInView, useStoreInView } from '../../hooks/useInView';
import { useLive } from '../../hooks/useLive';
import { useServices } from '../../hooks/useServices';
import { useSetting } from '../../hooks/useSetting';
import { useScenery } from './useScenery';

interface Props extends Pick<MapListener, 'onLongPress' | 'onPoiPress'> {
  bottomInset: number;
  /** The place of a long press, marked while its sheet is open. */
  pressedAt: LatLon | null;
}

/** Hands the ride to the surface, and the surface's gestures to the tracking rule. */
export const LiveMap = memo(function LiveMap(props: Props): ReactNode {
  const { bottomInset, pressedAt, onLongPress, onPoiPress } = props;
  const { map } = useServices();
  const isInView = useInView();
  const mayAnimate = useMayAnimate();
  const order = useStoreInView(map.view, ({ tracking }) => tracking.move);
  const { tail } = useStoreInView(map.sketches, ({ trail }) => trail);
  const rider = useLive(({ position }) => position);
  const lineWidth = useSetting('lineWidthPx');
  const scenery = useScenery(pressedAt);

  useLayoutEffect(() => (isInView ? map.watch() : undefined), [map, isInView]);

  const move = useMemo(
    (): CameraMove => (mayAnimate ? order : { ...order, motion: 'jump' }),
    [order, mayAnimate],
  );
  const listener = useMemo(
    (): MapListener => ({
      onGrab: () => map.steer({ kind: 'grab' }),
      onRelease: (camera, strokes) => map.steer({ kind: 'release', camera, strokes }),
      onLongPress,
      onPoiPress,
    }),
    [map, onLongPress, onPoiPress],
  );

  return <GivenSurface {...{ ...scenery, move, rider, tail, lineWidth, bottomInset, listener }} />;
});
