import { GOOD_ACCURACY_M } from './gates';
import { MIN_MOVING_SPEED_MS } from './movingTime';
import { observeNoise, smoothingGain, USUAL_NOISE, type Noise } from './smoothing';

/** A sprinter's standing start. */
const HARDEST_ACCELERATION_MS2 = 3;

/** A less accurate fix is allowed proportionally less acceleration. */
const TRUSTED_ACCURACY_M = 8;

/** Two readings this close bear each other out. */
const AGREEMENT_MS = 1;

/** A few pedal strokes: the smoothing at a steady pace. */
const CRUISE_SMOOTHING_S = 3;

/** Readings that stay this many noise levels to one side are a change of pace, not noise. */
const PACE_CHANGE_NOISES = 2;

/** Receivers report speed to a centimetre a second. */
const LEAST_NOISE_MS = 0.01;

export interface SpeedFilter {
  speedMs: number;
  /** The last reading that was believed. */
  readingMs: number;
  /** How far the readings have lately run to one side of the estimate. */
  leanMs: number;
  noise: Noise;
  /** The latest reading, when no bicycle could have reached it, and the time spent doubting. */
  doubted: { readingMs: number; spanS: number; isRepeated: boolean } | null;
}

/** Steady at a steady pace, yet quick to follow a sprint or the brakes. */
export function filterSpeed(
  filter: SpeedFilter | null,
  readingMs: number,
  stepS: number,
  accuracyM = TRUSTED_ACCURACY_M,
): SpeedFilter {
  if (!filter)
    return { speedMs: readingMs, readingMs, leanMs: 0, noise: USUAL_NOISE, doubted: null };
  const spanS = (filter.doubted?.spanS ?? 0) + stepS;
  if (!isBelievable(filter, readingMs, spanS, accuracyM)) {
    return { ...filter, doubted: { readingMs, spanS, isRepeated: repeats(filter, readingMs) } };
  }
  const errorMs = readingMs - filter.speedMs;
  const leanMs =
    filter.leanMs + (errorMs - filter.leanMs) * smoothingGain(spanS, CRUISE_SMOOTHING_S);
  const surprise = leanMs / (PACE_CHANGE_NOISES * Math.max(filter.noise.level, LEAST_NOISE_MS));
  const smoothingS = CRUISE_SMOOTHING_S / (1 + surprise * surprise);
  return {
    speedMs: filter.speedMs + errorMs * smoothingGain(spanS, smoothingS),
    readingMs,
    leanMs,
    // Receivers pin their speed to zero at rest, which says nothing of their noise on the move.
    noise:
      readingMs < MIN_MOVING_SPEED_MS
        ? filter.noise
        : observeNoise(filter.noise, readingMs - filter.readingMs, spanS),
    doubted: null,
  };
}

function isBelievable(
  filter: SpeedFilter,
  readingMs: number,
  spanS: number,
  accuracyM: number,
): boolean {
  const { speedMs, doubted } = filter;
  const trust = Math.min(1, TRUSTED_ACCURACY_M / accuracyM);
  const reachMs = HARDEST_ACCELERATION_MS2 * trust * Math.max(spanS, 1);
  if (Math.abs(readingMs - speedMs) <= reachMs) return true;
  if (!doubted) return false;
  // Brakes are far stronger than legs, so a second low reading is enough.
  if (readingMs < speedMs) return doubted.readingMs < speedMs;
  // A stray position gives two like readings, out and back, so a high one needs a third.
  return accuracyM <= GOOD_ACCURACY_M && doubted.isRepeated && repeats(filter, readingMs);
}

function repeats({ doubted }: SpeedFilter, readingMs: number): boolean {
  return doubted !== null && Math.abs(readingMs - doubted.readingMs) <= AGREEMENT_MS;
}
