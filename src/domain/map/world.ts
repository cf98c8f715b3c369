import { toRadians, wrapDegrees, type Bounds, type LatLon } from '../geo';
import { clamp } from '../numbers';

/** On the screen, in dp; or on Web Mercator's world, a square of side 1. `y` runs downwards. */
export interface Point {
  x: number;
  y: number;
}

/** Part of the world. One that crosses the date line runs past 0 or 1. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** Where Web Mercator's square ends. */
const MAX_LAT = 85.051129;

export function toWorld({ lat, lon }: LatLon): Point {
  const sinLat = Math.sin(toRadians(clamp(lat, -MAX_LAT, MAX_LAT)));
  return { x: lon / 360 + 0.5, y: 0.5 - Math.atanh(sinLat) / (2 * Math.PI) };
}

export function fromWorld({ x, y }: Point): LatLon {
  const latRad = Math.atan(Math.sinh((0.5 - clamp(y, 0, 1)) * 2 * Math.PI));
  return { lat: (latRad * 180) / Math.PI, lon: wrapDegrees((x - 0.5) * 360) };
}

/** The world repeats sideways: this is the copy of `x` that lies nearest to `nearX`. */
export function nearestCopy(x: number, nearX: number): number {
  return x + Math.round(nearX - x);
}

export function middleOf({ left, top, right, bottom }: Box): Point {
  return { x: (left + right) / 2, y: (top + bottom) / 2 };
}

export function boxAround(points: readonly Point[]): Box {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    if (x < box.left) box.left = x;
    if (x > box.right) box.right = x;
    if (y < box.top) box.top = y;
    if (y > box.bottom) box.bottom = y;
  }
  return box;
}

export function boxOfBounds({ south, west, north, east }: Bounds): Box {
  return boxAround([
    toWorld({ lat: south, lon: west }),
    toWorld({ lat: north, lon: east < west ? east + 360 : east }),
  ]);
}

/** The box around two others, the short way round the world. */
export function joinBoxes(first: Box, second: Box): Box {
  const laps = Math.round(middleOf(first).x - middleOf(second).x);
  return {
    left: Math.min(first.left, second.left + laps),
    top: Math.min(first.top, second.top),
    right: Math.max(first.right, second.right + laps),
    bottom: Math.max(first.bottom, second.bottom),
  };
}
