import { distanceM } from '../geo';
import { GOOD_ACCURACY_M, hasLostLock, isGuess, reportsRest } from './gates';
import { NO_EFFORT, type Effort } from './movingTime';
import type { Fix } from './types';

/** A receiver at rest reports up to this much. */
const SPEED_NOISE_MS = 0.3;

/** How far a still receiver wanders within seconds, however good it claims to be. */
const WOBBLE_M = 10;

/** How far it drifts over minutes, beyond its stated accuracy. */
const DRIFT_M = 15;

/** How much longer than the straight line a rider's path may be while they shuffle off. */
const WEAVE = 1.5;

/** A rider whose position is held until they are seen to leave. */
export interface Standstill {
  anchor: Fix;
  /** Where an unconfirmed start began. */
  rollingFrom: Fix | null;
  /** The receiver reports a growing speed. That is shown at once, while distance waits. */
  isPullingAway: boolean;
  /** Apparent riding, held back until a start is confirmed. */
  owed: Effort;
  /** The first of a run of fixes outside the error circle. One fix out there may be a stray. */
  outsideFrom: Fix | null;
  /** That run followed a silence, so the rider is not known to be still. */
  isUnplaced: boolean;
}

interface Step {
  from: Fix;
  to: Fix;
  isRolling: boolean;
  effort: Effort;
}

export function standAt(anchor: Fix): Standstill {
  return {
    anchor,
    rollingFrom: null,
    isPullingAway: false,
    owed: NO_EFFORT,
    outsideFrom: null,
    isUnplaced: false,
  };
}

/** The standstill after one more fix, and whether that fix confirms a start. */
export function watchForStart(
  before: Standstill,
  step: Step,
): { standstill: Standstill; hasLeft: boolean } {
  const { anchor, outsideFrom } = before;
  const { from, to, isRolling, effort } = step;
  // A receiver that reports a speed as soon as there is one meant its zeros, so the rest was drift.
  const wasDrift = !outsideFrom && !from.speedMs && !reportsRest(to);
  const owed = wasDrift ? NO_EFFORT : before.owed;
  const hasSpedUp =
    before.isPullingAway || (to.speedMs ?? 0) - (from.speedMs ?? 0) > SPEED_NOISE_MS;
  const rollingFrom = isRolling ? (before.rollingFrom ?? from) : null;
  const verdict = verdictOn(before, rollingFrom, step);
  const isOutside = verdict === 'outside';
  const standstill: Standstill = {
    anchor,
    rollingFrom,
    isPullingAway: hasSpedUp && isVouchedFor(step),
    owed: { movingS: owed.movingS + effort.movingS, coveredM: owed.coveredM + effort.coveredM },
    outsideFrom: isOutside ? (outsideFrom ?? to) : null,
    isUnplaced: isOutside && (before.isUnplaced || hasLostLock(from, to)),
  };
  return { standstill, hasLeft: verdict === 'left' };
}

/** The owed riding that the rider's real progress bears out. The rest was drift. */
export function creditOf({ owed }: Standstill, progressM: number): Effort {
  if (owed.coveredM <= progressM * WEAVE) return owed;
  const share = (progressM * WEAVE) / owed.coveredM;
  return { movingS: owed.movingS * share, coveredM: owed.coveredM * share };
}

function verdictOn(
  { anchor, outsideFrom }: Standstill,
  rollingFrom: Fix | null,
  step: Step,
): 'inside' | 'outside' | 'left' {
  const { to } = step;
  const origin = rollingFrom ?? to;
  const awayM = distanceM(anchor, to);
  // Drifting back towards the anchor is no way to leave it.
  const rolledM = Math.min(distanceM(origin, to), awayM);
  // The receiver measures speed apart from position, so the two together need little distance.
  if (isVouchedFor(step) && rolledM > Math.max(origin.accuracyM, to.accuracyM)) return 'left';
  const isOutside =
    rolledM > Math.max(WOBBLE_M, origin.accuracyM + to.accuracyM) ||
    awayM > DRIFT_M + anchor.accuracyM + to.accuracyM;
  if (!isOutside) return 'inside';
  if (!outsideFrom) return hasLostLock(step.from, to) && reportsMovement(to) ? 'left' : 'outside';
  // Indoors a position hops between guesses and sits at each, while a rider keeps going.
  return isGuess(to) && distanceM(outsideFrom, to) <= WOBBLE_M ? 'outside' : 'left';
}

function isVouchedFor({ from, to }: Step): boolean {
  return reportsMovement(from) && reportsMovement(to);
}

function reportsMovement(fix: Fix): boolean {
  return !reportsRest(fix) && fix.accuracyM <= GOOD_ACCURACY_M;
}
