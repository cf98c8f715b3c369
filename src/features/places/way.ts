import { getCompassDirection } from 'geolib';
import { bearingDeg, distanceM, type LatLon } from '../../domain/geo';
import type { Units } from '../../domain/settings';
import type { DistanceFormat } from '../../lib/distances';
import { withUnit } from '../../lib/format';

/** The straight line from the rider to a place. */
export interface Way {
  distance: string;
  /** "NNE". */
  point: string;
  /** "NNE 28°". */
  direction: string;
  bearingDeg: number;
  spoken: string;
}

const SPOKEN_POINTS: Record<string, string> = { N: 'north', E: 'east', S: 'south', W: 'west' };

export function wayBetween(from: LatLon, to: LatLon, units: Units, format: DistanceFormat): Way {
  const distance = format(distanceM(from, to), units);
  const degrees = Math.round(bearingDeg(from, to)) % 360;
  const point = getCompassDirection(from, to, () => degrees);
  const spokenPoint = [...point].map((letter) => SPOKEN_POINTS[letter]).join('-');
  return {
    distance: withUnit(distance),
    point,
    direction: `${point} ${degrees}°`,
    bearingDeg: degrees,
    spoken: `${distance.spoken} ${spokenPoint}`,
  };
}
