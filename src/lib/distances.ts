import type { Units } from '../domain/settings';
import { quantityOf, type Quantity } from './format';
import { SCALES } from './units';

export type DistanceFormat = (metres: number, units: Units) => Quantity;

/** Up to 10 km, or one mile, a target is counted down in whole metres or feet. */
const COUNTDOWN_M: Record<Units, number> = {
  metric: 9999.5,
  imperial: 1 / SCALES.distance.imperial.perSi,
};

export const exactDistance: DistanceFormat = (metres, units) => {
  if (metres < COUNTDOWN_M[units]) return quantityOf('elevation', metres, units);
  return longDistance(metres, units, 2);
};

/** In tens, since a fix is no better and a digit that changes every second draws the eye. */
export const roughDistance: DistanceFormat = (metres, units) => {
  const { perSi } = SCALES.elevation[units];
  const inTens = Math.round((metres * perSi) / 10) * 10;
  if (inTens < 1000) return quantityOf('elevation', inTens / perSi, units);
  return longDistance(metres, units, 1);
};

function longDistance(metres: number, units: Units, decimals: number): Quantity {
  const isFar = metres * SCALES.distance[units].perSi >= 99.95;
  return quantityOf('distance', metres, units, isFar ? 0 : decimals);
}
