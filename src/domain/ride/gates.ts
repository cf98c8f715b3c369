import { distanceM, isOnEarth } from '../geo';
import type { Fix } from './types';

export const MAX_ACCURACY_M = 30;

export const MAX_SPEED_MS = 30;

/** Under open sky a phone states 3 to 10 m. Much more means reflections or few satellites. */
export const GOOD_ACCURACY_M = 15;

/** Beyond Everest, either way, an altitude is some device's code for "unknown". */
const HIGHEST_GROUND_M = 9000;

/** Jumps that have agreed with each other for this long are the truth, and the track was wrong. */
const OVERRULE_MS = 10_000;

/** Fixes that jumped away from the track but agree with each other. */
export interface Strays {
  sinceMs: number;
  last: Fix;
}

export function isWellFormed(fix: Fix): boolean {
  return isOnEarth(fix) && Number.isFinite(fix.epochMs);
}

export function isAccurate({ accuracyM }: Fix): boolean {
  return accuracyM >= 0 && accuracyM <= MAX_ACCURACY_M;
}

export function usableAltitudeM(altM: number | null): number | null {
  return altM !== null && Math.abs(altM) <= HIGHEST_GROUND_M ? altM : null;
}

export function isJump(from: Fix, to: Fix): boolean {
  return Math.round(distanceM(from, to) * 1000) > MAX_SPEED_MS * (to.epochMs - from.epochMs);
}

export function addStray(strays: Strays | null, fix: Fix): Strays {
  const agrees = strays !== null && !isJump(strays.last, fix);
  return { sinceMs: agrees ? strays.sinceMs : fix.epochMs, last: fix };
}

/** A young track needs less to overrule it: two fixes outvote a false first one. */
export function overrulesTrack({ sinceMs, last }: Strays, trackAgeMs: number): boolean {
  const agreedMs = last.epochMs - sinceMs;
  return agreedMs >= OVERRULE_MS || agreedMs > trackAgeMs;
}
