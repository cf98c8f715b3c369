import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LatLon } from '../../domain/geo';
import { EMPTY_SKETCH, extendSketch, liftPen, type Sketch } from '../../domain/map/sketch';
import { splitBySegment } from '../../domain/track';
import { yieldToScreen } from '../../lib/queue';
import type { Recorder } from '../recorder/types';
import type { RouteService } from '../route/routeService';

/** About a frame's worth of work on a phone. */
const POINTS_A_STEP = 1500;

export interface Sketches {
  trail: Sketch;
  route: Sketch;
}

/** Keeps the ride and the followed route ready to draw, whether or not the map is showing. */
export function createSketches(
  recorder: Pick<Recorder, 'observe'>,
  followed: RouteService['followed'],
): StoreApi<Sketches> {
  const store = createStore<Sketches>(() => ({ trail: EMPTY_SKETCH, route: EMPTY_SKETCH }));
  let segment: number | undefined;
  let sketching: AbortController | undefined;

  recorder.observe({
    clear: () => store.setState({ trail: EMPTY_SKETCH }),
    add(points) {
      let { trail } = store.getState();
      for (const line of splitBySegment(points)) {
        trail = extendSketch(line[0]?.segment === segment ? trail : liftPen(trail), line);
        segment = line[0]?.segment;
      }
      store.setState({ trail });
    },
  });

  async function sketchRoute(
    lines: readonly (readonly LatLon[])[],
    signal: AbortSignal,
  ): Promise<void> {
    let route = EMPTY_SKETCH;
    let pointsThisStep = 0;
    for (const line of lines) {
      for (let from = 0; from < line.length; from += POINTS_A_STEP) {
        if (pointsThisStep >= POINTS_A_STEP) {
          await yieldToScreen();
          if (signal.aborted) return;
          pointsThisStep = 0;
        }
        const points = line.slice(from, from + POINTS_A_STEP);
        route = extendSketch(route, points);
        pointsThisStep += points.length;
      }
      route = liftPen(route);
    }
    store.setState({ route });
  }

  followed.subscribe(({ route }, before) => {
    if (route?.lines === before.route?.lines) return;
    sketching?.abort();
    sketching = new AbortController();
    store.setState({ route: EMPTY_SKETCH });
    if (route) void sketchRoute(route.lines, sketching.signal);
  });

  return store;
}
