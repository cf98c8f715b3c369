import { wrapDegrees, type LatLon } from '../geo';
import { smoothingGain } from './smoothing';

/** At a town pace of about 7 m/s, the time that it takes to ride through a metre of error. */
const SMOOTHING_S_PER_M = 0.15;

/** Takes out the zigzag that would lengthen a ride. The worse the fix, the less it pulls. */
export function smoothPosition(from: LatLon, to: LatLon, accuracyM: number, stepS: number): LatLon {
  const gain = smoothingGain(stepS, SMOOTHING_S_PER_M * accuracyM);
  return {
    lat: from.lat + (to.lat - from.lat) * gain,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * gain),
  };
}
