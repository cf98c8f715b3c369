import { distanceM, type LatLon } from '../geo';

export interface RoutePoint extends LatLon {
  segment: number;
  /** From the start, as the track's own distance counts it: nothing between segments. */
  alongM: number;
  /** The same with the gaps between segments. */
  pathM: number;
}

export interface RouteLine {
  points: RoutePoint[];
  /** The `alongM` of each place where the line stops and carries on somewhere else. */
  gapsAtM: number[];
  lengthM: number;
}

/** Segments that end and begin closer than this are one road to the rider. */
const GAP_M = 50;

export function createRouteLine(): RouteLine {
  return { points: [], gapsAtM: [], lengthM: 0 };
}

/** Adds a page of points in place, so that a long route is prepared in short steps. */
export function extendRouteLine(
  line: RouteLine,
  page: readonly (LatLon & { segment: number })[],
): void {
  for (const { lat, lon, segment } of page) {
    const last = line.points[line.points.length - 1];
    const stepM = last ? distanceM(last, { lat, lon }) : 0;
    if (segment === last?.segment) line.lengthM += stepM;
    else if (stepM > GAP_M) line.gapsAtM.push(line.lengthM);
    line.points.push({
      lat,
      lon,
      segment,
      alongM: line.lengthM,
      pathM: (last?.pathM ?? 0) + stepM,
    });
  }
}
