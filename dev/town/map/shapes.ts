import { groundOf, range, trace, type Ground, type Spot } from '../plan';

/** A line or an area, with a circle around it for telling quickly whether it is in view. */
export interface Shape {
  points: Ground[];
  centre: Ground;
  radiusM: number;
}

export function shapeOf(corners: readonly Spot[]): Shape {
  const points = trace(corners).map(groundOf);
  const mean = (axis: keyof Ground): number =>
    points.reduce((sumM, point) => sumM + point[axis], 0) / points.length;
  const centre = { eastM: mean('eastM'), northM: mean('northM') };
  return {
    points,
    centre,
    radiusM: Math.max(...points.map((point) => metresApart(point, centre))),
  };
}

export function plot([west, south]: Spot, [east, north]: Spot): Shape {
  // prettier-ignore
  return shapeOf([[west, south], [east, south], [east, north], [west, north], [west, south]]);
}

/** A rounded patch, the more uneven the greater its `roughness` (from 0 to about 0.3). */
export function patch([column, row]: Spot, radiusBlocks: number, roughness: number): Shape {
  const sides = roughness === 0 ? 12 : 48;
  return shapeOf(
    range(0, sides).map((side) => {
      const angle = (side / sides) * 2 * Math.PI;
      const swell = Math.sin(2 * angle + column) + 0.6 * Math.sin(3 * angle + row);
      const reach = radiusBlocks * (1 + roughness * swell);
      return [column + reach * Math.cos(angle), row + reach * Math.sin(angle)];
    }),
  );
}

export function metresApart(from: Ground, to: Ground): number {
  return Math.hypot(to.eastM - from.eastM, to.northM - from.northM);
}
