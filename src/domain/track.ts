import type { LatLon } from './geo';
import type { Outline } from './outline';

export interface Totals {
  distanceM: number;
  movingTimeS: number;
  /** Leaves out pauses and time when the app was dead. Zero on an import without times. */
  elapsedTimeS: number;
  maxSpeedMs: number;
  avgSpeedMs: number;
  elevGainM: number;
  elevLossM: number;
  caloriesKcal: number;
}

export const NO_TOTALS: Totals = {
  distanceM: 0,
  movingTimeS: 0,
  elapsedTimeS: 0,
  maxSpeedMs: 0,
  avgSpeedMs: 0,
  elevGainM: 0,
  elevLossM: 0,
  caloriesKcal: 0,
};

export interface Track extends Totals {
  id: string;
  name: string;
  source: 'recorded' | 'imported';
  state: 'recording' | 'paused' | 'importing' | 'saved';
  startedAt: string;
  endedAt: string | null;
  pointCount: number;
  outline: Outline;
  /** Recognises a file that was imported before. */
  contentHash: string | null;
}

type TrackIdentity = Pick<Track, 'id' | 'name' | 'source' | 'state' | 'startedAt'>;

/** A track with no points and no totals, except as given. */
export function newTrack(fields: TrackIdentity & Partial<Track>): Track {
  return { ...NO_TOTALS, endedAt: null, pointCount: 0, outline: [], contentHash: null, ...fields };
}

export interface RideSums {
  rideCount: number;
  distanceM: number;
  elapsedTimeS: number;
}

export interface TrackPoint extends LatLon {
  /** Nothing is counted or drawn between points of different segments. */
  segment: number;
  altM: number | null;
  speedMs: number | null;
  accuracyM: number | null;
  epochMs: number | null;
}

/** A point that the app recorded, which always has a time. */
export interface RidePoint extends TrackPoint {
  epochMs: number;
}

export interface Waypoint extends LatLon {
  name: string;
}

export function splitBySegment<Point extends { segment: number }>(
  points: readonly Point[],
): Point[][] {
  const lines: Point[][] = [];
  let line: Point[] = [];
  for (const point of points) {
    if (point.segment !== line[0]?.segment) lines.push((line = []));
    line.push(point);
  }
  return lines;
}
