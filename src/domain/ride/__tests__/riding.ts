import { HOME } from '../../../../dev/rig/testRider';
import { seededChance } from '../../../../dev/town/chance';
import { displace, distanceM } from '../../geo';
import { DEFAULT_SETTINGS } from '../../settings';
import type { RidePoint } from '../../track';
import { createRide, readRide, startRide, stepRide, type Ride } from '../ride';
import type { Fix, RideRules } from '../types';

export const START_MS = Date.UTC(2027, 4, 9, 8);

export const RULES: RideRules = { ...DEFAULT_SETTINGS, speedBeep: true, elevBeep: true };

export const at = (seconds: number) => START_MS + Math.round(seconds * 1000);

/** Seconds, km/h, and the km/h to ramp to. */
export type Stretch = [seconds: number, kmh: number, toKmh?: number];

/** A perfect receiver on a level road north, from second 0 to the end. `everyS` repeats. */
export function road(stretches: Stretch[], everyS: readonly number[] = [1]): Fix[] {
  const endS = stretches.reduce((sum, [seconds]) => sum + seconds, 0);
  const fixes: Fix[] = [];
  for (let s = 0, index = 0; s < endS - 0.001; s += everyS[index++ % everyS.length]!) {
    fixes.push(fixOn(stretches, s));
  }
  return [...fixes, fixOn(stretches, endS)];
}

function fixOn(stretches: Stretch[], atS: number): Fix {
  let [leftS, northM, speedMs] = [atS, 0, 0];
  for (const [seconds, kmh, toKmh = kmh] of stretches) {
    const spentS = Math.min(leftS, seconds);
    speedMs = (kmh + ((toKmh - kmh) * spentS) / seconds) / 3.6;
    northM += ((kmh / 3.6 + speedMs) / 2) * spentS;
    leftS -= spentS;
    if (leftS <= 0) break;
  }
  return {
    ...displace(HOME, 0, northM),
    epochMs: at(atS),
    accuracyM: 5,
    altM: 100,
    speedMs,
    courseDeg: null,
  };
}

export const moved = (fix: Fix, eastM: number, northM = 0): Fix => ({
  ...fix,
  ...displace(fix, eastM, northM),
});

export const later =
  (seconds: number) =>
  (fix: Fix): Fix => ({ ...fix, epochMs: fix.epochMs + seconds * 1000 });

export const outside = (fromS: number, toS: number) => (fix: Fix) =>
  fix.epochMs <= at(fromS) || fix.epochMs >= at(toS);

/** Puts each fix anywhere within `radiusM` of the truth. */
export function wandering(radiusM: number, seed: number) {
  const chance = seededChance(seed);
  return (fix: Fix) => {
    const [offM, angle] = [radiusM * Math.sqrt(chance()), 2 * Math.PI * chance()];
    return moved(fix, offM * Math.cos(angle), offM * Math.sin(angle));
  };
}

interface Conditions {
  from?: Ride;
  rules?: RideRules;
  /** The phone's clock when a fix arrives. */
  clock?: (fix: Fix, index: number) => number;
}

/** Feeds the fixes to a ride that started at second 0, and reports all that the rider saw. */
export function play(fixes: readonly Fix[], conditions: Conditions = {}) {
  const { rules = RULES, clock = (fix) => fix.epochMs } = conditions;
  let ride = conditions.from ?? startRide(createRide(), START_MS);
  const steps = fixes.map((fix, index) => {
    const nowMs = clock(fix, index);
    const step = stepRide(ride, fix, rules, nowMs);
    ride = step.ride;
    return { ...step, nowMs, seen: readRide(ride, rules, nowMs) };
  });
  const seen = steps.map((step) => step.seen);
  return {
    ride,
    steps,
    seen,
    last: seen.at(-1)!,
    totals: seen.at(-1)!.totals,
    points: steps.flatMap(({ point }) => point ?? []),
    beeps: steps.flatMap(({ beeps }) => beeps),
    burns: steps.flatMap(({ burns }) => burns),
  };
}

export function lengthM(points: readonly RidePoint[]) {
  return points.reduce((sum, point, index) => {
    const before = points[index - 1];
    return before?.segment === point.segment ? sum + distanceM(before, point) : sum;
  }, 0);
}

export function expectNear(value: number | null | undefined, target: number, tolerance: number) {
  expect(value).toBeGreaterThanOrEqual(target - tolerance);
  expect(value).toBeLessThanOrEqual(target + tolerance);
}
