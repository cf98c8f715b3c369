/** Reception changes with the street, so the estimate remembers about a minute of readings. */
const NOISE_MEMORY = 60;

/** Over a longer step the road itself changes too much to tell noise from it. */
const NOISE_STEP_LIMIT_S = 10;

/**
 * How restless a signal is. A bicycle's speed and height change smoothly, so the change in their
 * rate from one reading to the next is mostly the sensor's.
 */
export interface Noise {
  /** In the signal's own unit. */
  level: number;
  lastRate: number;
  readings: number;
}

/** A decent phone's. It counts for a few readings, so that one odd value cannot replace it. */
export const USUAL_NOISE: Noise = { level: 0.3, lastRate: 0, readings: 3 };

export function observeNoise(noise: Noise, change: number, stepS: number): Noise {
  if (stepS > NOISE_STEP_LIMIT_S) return noise;
  const spanS = Math.max(stepS, 1);
  const rate = change / spanS;
  // A receiver's error wanders, so it grows with the root of the time between readings.
  const jolt = Math.abs(rate - noise.lastRate) * Math.sqrt(spanS);
  const readings = Math.min(noise.readings + 1, NOISE_MEMORY);
  return { level: noise.level + (jolt - noise.level) / readings, lastRate: rate, readings };
}

/** How far to move towards a new reading, so that smoothing is the same at any rate of fixes. */
export function smoothingGain(step: number, constant: number): number {
  return 1 - Math.exp(-step / constant);
}
