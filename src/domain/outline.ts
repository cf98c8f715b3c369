import { offsetM, type LatLon } from './geo';

/** A track's shape for thumbnails: lines of whole-number points in a square, y downwards. */
export type Outline = [x: number, y: number][][];

export const OUTLINE_SIDE = 100;

/** How many evenly spread points of a track an outline needs. */
export const OUTLINE_POINTS = 64;

export function outlineOf(lines: readonly (readonly LatLon[])[]): Outline {
  const origin = lines[0]?.[0];
  if (!origin) return [];
  const offsets = lines.map((line) => line.map((point) => offsetM(origin, point)));
  const east = extent(offsets.flat().map(({ eastM }) => eastM));
  const north = extent(offsets.flat().map(({ northM }) => northM));
  const scale = OUTLINE_SIDE / Math.max(east.size, north.size, 1);
  return offsets.map((line) =>
    line.map(({ eastM, northM }) => [
      Math.round(OUTLINE_SIDE / 2 + (eastM - east.middle) * scale),
      Math.round(OUTLINE_SIDE / 2 - (northM - north.middle) * scale),
    ]),
  );
}

function extent(values: number[]): { middle: number; size: number } {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return { middle: (min + max) / 2, size: max - min };
}
