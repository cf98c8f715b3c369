import { clamp } from '../numbers';
import type { RidePoint } from '../track';

type Timed = Pick<RidePoint, 'epochMs' | 'segment'>;

/** However long a pause was, it takes up this much of a chart. */
const PAUSE_MS = 1000;

/** Gives each point in turn its seconds since the first one, with pauses left out. */
export function createRideTimer(): (point: Timed) => number {
  let last: Timed | undefined;
  let riddenMs = 0;
  return (point) => {
    const longestMs = point.segment === last?.segment ? Infinity : PAUSE_MS;
    riddenMs += clamp(point.epochMs - (last ?? point).epochMs, 0, longestMs);
    last = point;
    return riddenMs / 1000;
  };
}
