import { clamp } from '../numbers';
import { observeNoise, smoothingGain, USUAL_NOISE, type Noise } from './smoothing';

/** A metre of noise, as from satellites alone, is averaged over this long. */
const SMOOTHING_S_PER_NOISE_M = 5;

/** A barometer's. A signal this quiet has no slow error worth hiding. */
const CLEAN_NOISE_M = 0.1;

/** Satellite altitude also wanders, by several times its noise and too slowly to average out. */
const SLACK_PER_NOISE = 5;

/** Any more would hide a motorway bridge, 7 m from foot to crown. */
const MAX_SLACK_M = 3.5;

/** On a level road the slack is taken up over this long, so that no offset stays. */
const SETTLING_S = 60;

/** Nothing rideable is steeper. */
const STEEPEST_SLOPE = 0.5;

/** From one reading to the next, noise stays within this. More is a glitch or a change of source. */
const GLITCH_M = 15;

/** The stretch of road that the gradient speaks of on clean altitude. Slack lengthens it. */
const GRADIENT_RUN_M = 40;

export interface Elevation {
  /** What the rider sees. */
  altM: number;
  smoothedM: number;
  readingM: number;
  noise: Noise;
  /** The recent rise and run, both fading with distance. */
  riseM: number;
  runM: number;
}

/**
 * The smoothed altitude tows the shown one on a slack line. Wander within the slack moves
 * nothing, while a real hill pulls it taut and is followed with no further lag.
 */
export function filterElevation(
  elevation: Elevation | null,
  readingM: number,
  stepM: number,
  stepS: number,
): Elevation {
  if (!elevation) {
    return { altM: readingM, smoothedM: readingM, readingM, noise: USUAL_NOISE, riseM: 0, runM: 0 };
  }
  if (stepM === 0) return atRest(elevation, readingM, stepS);
  const changeM = readingM - elevation.readingM;
  if (Math.abs(changeM) > GLITCH_M + STEEPEST_SLOPE * stepM) return { ...elevation, readingM };
  const noise = observeNoise(elevation.noise, changeM, stepS);
  const smoothedM = approach(
    elevation.smoothedM,
    readingM,
    stepS,
    SMOOTHING_S_PER_NOISE_M * noise.level,
  );
  const slackM = clamp(SLACK_PER_NOISE * (noise.level - CLEAN_NOISE_M), 0, MAX_SLACK_M);
  const settledM = approach(elevation.altM, smoothedM, stepS, SETTLING_S);
  const towedM = clamp(settledM, smoothedM - slackM, smoothedM + slackM);
  const riseM = clamp(towedM - elevation.altM, -STEEPEST_SLOPE * stepM, STEEPEST_SLOPE * stepM);
  const kept = 1 - smoothingGain(stepM, GRADIENT_RUN_M * (1 + slackM));
  return {
    altM: elevation.altM + riseM,
    smoothedM,
    readingM,
    noise,
    riseM: elevation.riseM * kept + riseM,
    runM: elevation.runM * kept + stepM,
  };
}

/** Null until there is enough road behind the rider to tell. */
export function gradientPct({ riseM, runM }: Elevation): number | null {
  return runM < GRADIENT_RUN_M / 2 ? null : (100 * riseM) / runM;
}

/** A rider at rest keeps their height, except that a receiver's first guess may still improve. */
function atRest(elevation: Elevation, readingM: number, stepS: number): Elevation {
  if (elevation.runM > 0) return { ...elevation, readingM };
  const altM = approach(elevation.altM, readingM, stepS, SMOOTHING_S_PER_NOISE_M);
  return { ...elevation, altM, smoothedM: altM, readingM };
}

function approach(fromM: number, toM: number, stepS: number, smoothingS: number): number {
  return fromM + (toM - fromM) * smoothingGain(stepS, smoothingS);
}
