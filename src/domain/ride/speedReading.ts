import { bearingDeg, distanceM, wrapDegrees } from '../geo';
import { MAX_SPEED_MS } from './gates';
import { GAP_S } from './movingTime';
import type { Fix } from './types';

/** No bicycle turns this sharply from one second to the next, but a wandering position does. */
const REVERSAL_DEG = 120;

/** The receiver's own speed. Zero does not count: Android also reports it for "unknown". */
export function reportedSpeedMs({ speedMs }: Pick<Fix, 'speedMs'>): number | null {
  return speedMs !== null && speedMs > 0 && speedMs <= MAX_SPEED_MS ? speedMs : null;
}

/** Speed from two positions, given the way that the rider was moving, if they were. */
export function derivedSpeedMs(from: Fix, to: Fix, headingDeg: number | null): number {
  const stepS = secondsBetween(from, to);
  const turnDeg = headingDeg === null ? 0 : wrapDegrees(bearingDeg(from, to) - headingDeg);
  return stepS <= GAP_S && Math.abs(turnDeg) > REVERSAL_DEG ? 0 : distanceM(from, to) / stepS;
}

export function secondsBetween(from: Fix, to: Fix): number {
  return (to.epochMs - from.epochMs) / 1000;
}
