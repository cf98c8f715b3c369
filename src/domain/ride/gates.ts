import { distanceM, isOnEarth } from '../geo';
import type { Range } from '../numbers';
import { REST_SPEED_MS } from './movingTime';
import type { Fix } from './types';

export const MAX_ACCURACY_M = 30;

export const MAX_SPEED_MS = 30;

/** Under open sky a phone states 3 to 10 m. Much more means reflections or few satellites. */
export const GOOD_ACCURACY_M = 15;

/** From below the Dead Sea to above Everest. Any other is a code for "unknown", such as −999. */
export const BELIEVABLE_ALTITUDES_M: Range = { min: -500, max: 9000 };

/** After a longer silence the receiver has had to find its satellites again. */
const LOST_LOCK_MS = 15_000;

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

/** The receiver gives no speed, or no more than a still one does. */
export function reportsRest({ speedMs }: Fix): boolean {
  return (speedMs ?? 0) < REST_SPEED_MS;
}

/** Weak, and with no speed to back it: the mark of a position from Wi-Fi, masts or a cache. */
export function isGuess(fix: Fix): boolean {
  return fix.accuracyM > GOOD_ACCURACY_M && reportsRest(fix);
}

export function hasLostLock(from: Fix, to: Fix): boolean {
  return to.epochMs - from.epochMs > LOST_LOCK_MS;
}

export function usableAltitudeM(altM: number | null): number | null {
  const { min, max } = BELIEVABLE_ALTITUDES_M;
  return altM !== null && altM >= min && altM <= max ? altM : null;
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
