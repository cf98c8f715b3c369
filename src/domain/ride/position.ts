import { wrapDegrees, type LatLon } from '../geo';
import { GOOD_ACCURACY_M, MAX_ACCURACY_M } from './gates';
import { smoothingGain } from './smoothing';
import type { Fix } from './types';

/** At a town pace of about 7 m/s, the time that it takes to ride through a metre of error. */
const SMOOTHING_S_PER_M = 0.15;

/** Takes out the zigzag that would lengthen a ride. The worse the fix, the less it pulls. */
export function smoothPosition(from: LatLon, to: Fix, stepS: number, isDoubted: boolean): LatLon {
  // A fix with an impossible speed is as bad as the worst, whatever it claims. The others are
  // capped, so that the line stays within 2 s of the rider on a weak signal.
  const accuracyM = isDoubted ? MAX_ACCURACY_M : Math.min(to.accuracyM, GOOD_ACCURACY_M);
  const gain = smoothingGain(stepS, SMOOTHING_S_PER_M * accuracyM);
  return {
    lat: from.lat + (to.lat - from.lat) * gain,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * gain),
  };
}
