import { displace, type LatLon } from '../../geo';
import { createRouteLine, extendRouteLine } from '../routeLine';

/** Metres east and north of an origin. */
export type Spot = [eastM: number, northM: number];

export const ORIGIN: LatLon = { lat: 12, lon: 5 };

/** The spots from each corner to the next, about `stepM` apart. */
export function through(corners: Spot[], stepM: number): Spot[] {
  return corners.flatMap(([east, north], index): Spot[] => {
    const [fromEast, fromNorth] = corners[index - 1] ?? [east, north];
    const length = Math.max(1, Math.round(Math.hypot(east - fromEast, north - fromNorth) / stepM));
    return Array.from({ length }, (_, step) => [
      fromEast + ((east - fromEast) * (step + 1)) / length,
      fromNorth + ((north - fromNorth) * (step + 1)) / length,
    ]);
  });
}

export function lineOf(segments: Spot[][], origin = ORIGIN) {
  const line = createRouteLine();
  segments.forEach((spots, segment) =>
    extendRouteLine(
      line,
      spots.map((spot) => ({ ...displace(origin, ...spot), segment })),
    ),
  );
  return line;
}

/** Reads corners written as "0,0 0,1000". */
export function cornersOf(sketch: string): Spot[] {
  return sketch.split(' ').map((corner) => corner.split(',').map(Number) as Spot);
}
