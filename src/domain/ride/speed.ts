import { GOOD_ACCURACY_M } from './gates';
import { MIN_MOVING_SPEED_MS } from './movingTime';
import { observeNoise, smoothingGain, USUAL_NOISE, type Noise } from './smoothing';

/** A sprinter's standing start. */
const HARDEST_ACCELERATION_MS2 = 3;

/** A less accurate fix is allowed less acceleration, but always enough to pull away. */
const TRUSTED_ACCURACY_M = 8;

/** Two readings this close bear each other out. */
const SPEED_AGREEMENT_MS = 1;

/** A few pedal strokes: the smoothing at a steady pace. */
const CRUISE_SMOOTHING_S = 3;

/** Readings that stay this many noise levels to one side are a change of pace, not noise. */
const PACE_CHANGE_NOISES = 2;

/** Receivers report speed to a centimetre a second. */
const LEAST_SPEED_NOISE_MS = 0.01;

export interface SpeedFilter {
  speedMs: number;
  /** The last reading that was believed. */
  speedReadingMs: number;
  /** How far the readings have lately run to one side of the estimate. */
  speedLeanMs: number;
  noise: Noise;
  /** The latest reading, when no bicycle could have reached it, and the time spent doubting. */
  doubted: { speedReadingMs: number; spanS: number; isRepeated: boolean } | null;
}

/** Steady at a steady pace, yet quick to follow a sprint or the brakes. */
export function filterSpeed(
  filter: SpeedFilter | null,
  speedReadingMs: number,
  stepS: number,
  accuracyM = TRUSTED_ACCURACY_M,
): SpeedFilter {
  if (!filter)
    return {
      speedMs: speedReadingMs,
      speedReadingMs,
      speedLeanMs: 0,
      noise: USUAL_NOISE,
      doubted: null,
    };
  const spanS = (filter.doubted?.spanS ?? 0) + stepS;
  if (!isBelievable(filter, speedReadingMs, spanS, accuracyM)) {
    return {
      ...filter,
      doubted: { speedReadingMs, spanS, isRepeated: repeats(filter, speedReadingMs) },
    };
  }
  const speedErrorMs = speedReadingMs - filter.speedMs;
  const speedLeanMs =
    filter.speedLeanMs +
    (speedErrorMs - filter.speedLeanMs) * smoothingGain(spanS, CRUISE_SMOOTHING_S);
  const surprise =
    speedLeanMs / (PACE_CHANGE_NOISES * Math.max(filter.noise.level, LEAST_SPEED_NOISE_MS));
  const smoothingS = CRUISE_SMOOTHING_S / (1 + surprise * surprise);
  return {
    speedMs: filter.speedMs + speedErrorMs * smoothingGain(spanS, smoothingS),
    speedReadingMs,
    speedLeanMs,
    // Receivers pin their speed to zero at rest, which says nothing of their noise on the move.
    noise:
      speedReadingMs < MIN_MOVING_SPEED_MS
        ? filter.noise
        : observeNoise(filter.noise, speedReadingMs - filter.speedReadingMs, spanS),
    doubted: null,
  };
}

function isBelievable(
  filter: SpeedFilter,
  speedReadingMs: number,
  spanS: number,
  accuracyM: number,
): boolean {
  const { speedMs, doubted } = filter;
  const trust = Math.min(1, TRUSTED_ACCURACY_M / Math.min(accuracyM, GOOD_ACCURACY_M));
  const speedReachMs = HARDEST_ACCELERATION_MS2 * trust * Math.max(spanS, 1);
  if (Math.abs(speedReadingMs - speedMs) <= speedReachMs) return true;
  if (!doubted) return false;
  // Brakes are far stronger than legs, so a second low reading is enough.
  if (speedReadingMs < speedMs) return doubted.speedReadingMs < speedMs;
  // A stray position gives two like readings, out and back, so a high one needs a third.
  return accuracyM <= GOOD_ACCURACY_M && doubted.isRepeated && repeats(filter, speedReadingMs);
}

function repeats({ doubted }: SpeedFilter, speedReadingMs: number): boolean {
  return (
    doubted !== null && Math.abs(speedReadingMs - doubted.speedReadingMs) <= SPEED_AGREEMENT_MS
  );
}
