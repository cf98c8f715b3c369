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

/** A glitch that lasts this long is the new level. */
const NEW_LEVEL_S = 10;

/** The stretch of road that the gradient speaks of on clean altitude. Slack lengthens it. */
const GRADIENT_RUN_M = 40;

export interface Elevation {
  /** What the rider sees. */
  altM: number;
  smoothedM: number;
  readingM: number;
  /** How long readings have been out of reach of that one. */
  doubtedS: number | null;
  /** The part of the latest change that was ridden. */
  climbedM: number;
  noise: Noise;
  /** The recent rise and run, both fading with distance. */
  riseM: number;
  runM: number;
}

/**
 * The smoothed altitude tows the shown one on a slack line. Wander within the slack moves
 * nothing, while a real hill pulls it taut and is followed with no further lag. At rest it is frozen.
 */
export function filterElevation(
  elevation: Elevation | null,
  readingM: number,
  stepM: number,
  stepS: number,
): Elevation {
  if (!elevation) return { ...levelAt(readingM), noise: USUAL_NOISE, riseM: 0, runM: 0 };
  if (stepM === 0 && elevation.runM > 0) return freeze(elevation, readingM);
  const changeM = readingM - elevation.readingM;
  if (Math.abs(changeM) > GLITCH_M + STEEPEST_SLOPE * stepM) {
    return doubt(elevation, readingM, stepS);
  }
  if (stepM === 0) return settle(elevation, readingM, stepS);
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
    doubtedS: null,
    climbedM: riseM,
    noise,
    riseM: elevation.riseM * kept + riseM,
    runM: elevation.runM * kept + stepM,
  };
}

/** Null until there is enough road behind the rider to tell. */
export function gradientPct({ riseM, runM }: Elevation): number | null {
  return runM < GRADIENT_RUN_M / 2 ? null : (100 * riseM) / runM;
}

function levelAt(readingM: number): Omit<Elevation, 'noise' | 'riseM' | 'runM'> {
  return { altM: readingM, smoothedM: readingM, readingM, doubtedS: null, climbedM: 0 };
}

/** Nobody rode such a leap, so it is never climb: it passes, or it becomes the new level. */
function doubt(elevation: Elevation, readingM: number, stepS: number): Elevation {
  const doubtedS = elevation.doubtedS === null ? 0 : elevation.doubtedS + stepS;
  return {
    ...elevation,
    ...(doubtedS < NEW_LEVEL_S ? { doubtedS, climbedM: 0 } : levelAt(readingM)),
  };
}

/** A leap during a rest is not taken up, so that it is still doubted when the rider moves off. */
function freeze(elevation: Elevation, readingM: number): Elevation {
  const isLeap = Math.abs(readingM - elevation.smoothedM) > GLITCH_M;
  return {
    ...elevation,
    readingM: isLeap ? elevation.readingM : readingM,
    doubtedS: null,
    climbedM: 0,
  };
}

/** Until the rider first sets off, the receiver's opening guess may still improve. */
function settle(elevation: Elevation, readingM: number, stepS: number): Elevation {
  const altM = approach(elevation.altM, readingM, stepS, SMOOTHING_S_PER_NOISE_M);
  return { ...elevation, ...levelAt(altM), readingM };
}

function approach(fromM: number, toM: number, stepS: number, smoothingS: number): number {
  return fromM + (toM - fromM) * smoothingGain(stepS, smoothingS);
}
