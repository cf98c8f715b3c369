/** Above what a still receiver reports, and below the slowest that anybody pushes a bicycle. */
export const REST_SPEED_MS = 0.4;

export const MIN_MOVING_SPEED_MS = 0.8;

/** Any slower and a bicycle is being wheeled or balanced, not ridden. */
export const RIDING_SPEED_MS = 2.5;

/** The pace of a rider who was not seen riding. */
export const TOURING_SPEED_MS = 5;

/** Further than the worst fixes drift apart. */
const SURELY_RIDDEN_M = 100;

/** A longer step could hide a stop, so the speed at its end does not speak for all of it. */
export const GAP_S = 3;

/** A spell of riding, and the ground that its speed covers. */
export interface Effort {
  movingS: number;
  coveredM: number;
}

export const NO_EFFORT: Effort = { movingS: 0, coveredM: 0 };

/**
 * How much of a step was spent moving, given the speeds at its two ends. A gap crossed at
 * anything like those speeds is a tunnel and counts in full. Any other held a wait, and is
 * credited only the time that its distance needs.
 */
export function effortOf(
  stepM: number,
  stepS: number,
  fromSpeedMs: number,
  toSpeedMs: number,
): Effort {
  if (stepS <= GAP_S) {
    return toSpeedMs >= MIN_MOVING_SPEED_MS
      ? { movingS: stepS, coveredM: toSpeedMs * stepS }
      : NO_EFFORT;
  }
  const likelySpeedMs = speedInGapMs(stepM, fromSpeedMs, toSpeedMs);
  if (stepM / stepS >= Math.max(likelySpeedMs / 2, MIN_MOVING_SPEED_MS)) {
    return { movingS: stepS, coveredM: stepM };
  }
  if (likelySpeedMs < MIN_MOVING_SPEED_MS) return NO_EFFORT;
  return { movingS: stepM / Math.max(likelySpeedMs, RIDING_SPEED_MS), coveredM: stepM };
}

function speedInGapMs(gapM: number, fromSpeedMs: number, toSpeedMs: number): number {
  if (Math.min(fromSpeedMs, toSpeedMs) >= RIDING_SPEED_MS) return (fromSpeedMs + toSpeedMs) / 2;
  const hasLeftUnseen = fromSpeedMs < MIN_MOVING_SPEED_MS && gapM > SURELY_RIDDEN_M;
  return Math.max(fromSpeedMs, toSpeedMs, hasLeftUnseen ? TOURING_SPEED_MS : 0);
}
