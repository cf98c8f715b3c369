import { displace, toRadians, type LatLon } from '../../src/domain/geo';
import type { Fix } from '../../src/domain/ride/types';

export const HOME: LatLon = { lat: 52.09, lon: 5.12 };

export interface Leg {
  seconds: number;
  kmh: number;
  /** Ramps evenly from `kmh` to this. */
  toKmh?: number;
  headingDeg?: number;
  climbM?: number;
  accuracyM?: number;
}

/** A rider with a perfect receiver. Set `at` to carry them somewhere else. */
export interface TestRider {
  at: LatLon;
  altM: number;
  /** One fix a second, the first a second after `afterEpochMs`. */
  ride(leg: Leg, afterEpochMs: number): Fix[];
}

export function createTestRider(at: LatLon = HOME): TestRider {
  const rider: TestRider = {
    at,
    altM: 100,
    ride: (
      { seconds, kmh, toKmh = kmh, headingDeg = 0, climbM = 0, accuracyM = 5 },
      afterEpochMs,
    ) =>
      Array.from({ length: seconds }, (_, index) => {
        const speedMs = (kmh + ((toKmh - kmh) * (index + 1)) / seconds) / 3.6;
        const heading = toRadians(headingDeg);
        rider.at = displace(rider.at, speedMs * Math.sin(heading), speedMs * Math.cos(heading));
        rider.altM += climbM / seconds;
        const epochMs = afterEpochMs + (index + 1) * 1000;
        const courseDeg = speedMs > 0 ? headingDeg : null;
        return { ...rider.at, altM: rider.altM, epochMs, accuracyM, speedMs, courseDeg };
      }),
  };
  return rider;
}
