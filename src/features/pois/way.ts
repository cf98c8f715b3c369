import { getCompassDirection } from 'geolib';
import { bearingDeg, distanceM, type LatLon } from '../../domain/geo';
import type { Units } from '../../domain/settings';
import { quantityOf, withUnit, type Quantity } from '../../lib/format';
import { SCALES } from '../../lib/units';

/** The straight line from the rider to a place. */
export interface Way {
  distance: string;
  /** "NNE 28°". */
  direction: string;
  bearingDeg: number;
  spoken: string;
}

export type DistanceFormat = (metres: number, units: Units) => Quantity;

const SPOKEN_POINTS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

/** Up to 10 km, or one mile, a target is counted down in whole metres or feet. */
const COUNTDOWN_M: Record<Units, number> = {
  metric: 9999.5,
  imperial: 1 / SCALES.distance.imperial.perSi,
};

export const exactDistance: DistanceFormat = (metres, units) => {
  if (metres < COUNTDOWN_M[units]) return quantityOf('elevation', metres, units);
  return longDistance(metres, units, 2);
};

/** For lists, where a figure that changed with every fix would only flicker. */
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

export function wayBetween(from: LatLon, to: LatLon, units: Units, format: DistanceFormat): Way {
  const distance = format(distanceM(from, to), units);
  const degrees = Math.round(bearingDeg(from, to)) % 360;
  const point = getCompassDirection(from, to, () => degrees);
  const spokenPoint = [...point].map((letter) => SPOKEN_POINTS[letter]).join('-');
  return {
    distance: withUnit(distance),
    direction: `${point} ${degrees}°`,
    bearingDeg: degrees,
    spoken: `${distance.spoken} ${spokenPoint}`,
  };
}
