import { wrapDegrees, type LatLon } from '../geo';
import { GOOD_ACCURACY_M, MAX_ACCURACY_M } from './gates';
import { smoothingGain } from './smoothing';
import type { SpeedFilter } from './speed';
import type { Fix } from './types';

/** Smoothing lasts as long as riding through the error takes, at this speed or a faster rider's. */
const TOWN_SPEED_MS = 24 / 3.6;

/** Takes out the zigzag that would lengthen a ride. The worse the fix, the less it pulls. */
export function smoothPosition(from: LatLon, to: Fix, stepS: number, speed: SpeedFilter): LatLon {
  // A fix with an impossible speed is as bad as the worst, whatever it claims. The others are
  // capped, so that the line stays within 2 s of the rider on a weak signal.
  const accuracyM = speed.doubted ? MAX_ACCURACY_M : Math.min(to.accuracyM, GOOD_ACCURACY_M);
  const gain = smoothingGain(stepS, accuracyM / Math.max(TOWN_SPEED_MS, speed.speedMs));
  return {
    lat: from.lat + (to.lat - from.lat) * gain,
    lon: wrapDegrees(from.lon + wrapDegrees(to.lon - from.lon) * gain),
  };
}
