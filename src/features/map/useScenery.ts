import { useMemo } from 'react';
import type { Scenery } from '../../components/map/surface';
import type { LatLon } from '../../domain/geo';
import { directionMarks } from '../../domain/map/directionMarks';
import { linesInFrame } from '../../domain/map/linesInFrame';
import { pickedPin, pinsInFrame, poiPins, routePins } from '../../domain/map/pins';
import { useStoreInView } from '../../hooks/useInView';
import { useServices } from '../../hooks/useServices';

/** Each part is worked out again only when its source or the frame changes, and not for a fix. */
export function useScenery(pressedAt: LatLon | null): Scenery {
  const services = useServices();
  const frame = useStoreInView(services.map.view, (view) => view.frame);
  const frozen = useStoreInView(services.map.sketches, (sketches) => ({
    trail: sketches.trail.frozen,
    route: sketches.route.frozen,
  }));
  const { route: followed } = useStoreInView(services.route.followed, (state) => state);
  const { pois } = useStoreInView(services.pois.store, (state) => state);
  const { place } = useStoreInView(services.search.picked, (state) => state);

  const allPins = useMemo(() => {
    const picked = pressedAt ? { ...pressedAt, name: 'New POI' } : place;
    return [
      ...(picked ? [pickedPin(picked)] : []),
      ...poiPins(pois),
      ...(followed ? routePins(followed.lines, followed.waypoints) : []),
    ];
  }, [pressedAt, place, pois, followed]);

  const route = useMemo(() => linesInFrame(frozen.route, frame), [frozen.route, frame]);
  return {
    route,
    marks: useMemo(() => directionMarks(route, frame), [route, frame]),
    trail: useMemo(() => linesInFrame(frozen.trail, frame), [frozen.trail, frame]),
    pins: useMemo(() => pinsInFrame(allPins, frame), [allPins, frame]),
  };
}
