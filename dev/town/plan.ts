import { displace, toRadians, type LatLon } from '../../src/domain/geo';

/** A spot on Alderford's street plan, in blocks. Whole numbers are street corners. */
export type Spot = readonly [column: number, row: number];

/** Metres from Market Square. */
export interface Ground {
  eastM: number;
  northM: number;
}

export const BLOCK_M = 120;

/** The river fills the blocks between the two quays, half a column to each side. */
export const RIVER_COLUMN = -1.5;

const TILT_RAD = toRadians(14);

/**
 * Market Square. It lies in the viewer's time zone, and south of the equator where summer time
 * falls in January, so that the automatic colours agree with the viewer's clock.
 */
export const TOWN_CENTRE: LatLon = (() => {
  const januaryMin = new Date(2026, 0).getTimezoneOffset();
  const julyMin = new Date(2026, 6).getTimezoneOffset();
  const meridian = {
    lat: januaryMin < julyMin ? -38 : 44,
    lon: -Math.max(januaryMin, julyMin) / 4,
  };
  return displace(meridian, 21_700, 35_400);
})();

/** Bends the square plan, most of all along the river, so that the town looks grown. */
export function groundOf([column, row]: Spot): Ground {
  const nearRiver = Math.exp(-(((column - RIVER_COLUMN) / 5.5) ** 2));
  const meanderM = 120 * Math.sin(row * 0.42) + 22 * Math.sin(row * 0.97);
  const acrossM = column * BLOCK_M + 16 * Math.sin(column * 1.3) + meanderM * nearRiver;
  const alongM = row * BLOCK_M + 18 * Math.sin(row * 1.7) + 70 * Math.sin(column * 0.27);
  return {
    eastM: acrossM * Math.cos(TILT_RAD) - alongM * Math.sin(TILT_RAD),
    northM: acrossM * Math.sin(TILT_RAD) + alongM * Math.cos(TILT_RAD),
  };
}

export function positionOf(spot: Spot): LatLon {
  const { eastM, northM } = groundOf(spot);
  return displace(TOWN_CENTRE, eastM, northM);
}

export function between(from: Spot, to: Spot, share: number): Spot {
  return [from[0] + (to[0] - from[0]) * share, from[1] + (to[1] - from[1]) * share];
}

export function blocksApart(from: Spot, to: Spot): number {
  return Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
}

/** Fills in spots between corners, so that a line follows the bends of the plan. */
export function trace(corners: readonly Spot[], stepBlocks = 0.25): Spot[] {
  return corners.flatMap((corner, index) => {
    const next = corners[index + 1];
    if (!next) return [corner];
    const steps = Math.ceil(blocksApart(corner, next) / stepBlocks);
    return Array.from({ length: steps }, (_, step) => between(corner, next, step / steps));
  });
}

/** Both ends included. */
export function range(from: number, to: number, step = 1): number[] {
  return Array.from(
    { length: Math.floor((to - from) / step) + 1 },
    (_, index) => from + index * step,
  );
}

export function grid(columns: number[], rows: number[]): Spot[] {
  return columns.flatMap((column) => rows.map((row): Spot => [column, row]));
}
