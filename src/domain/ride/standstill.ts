import { distanceM } from '../geo';
import { GOOD_ACCURACY_M } from './gates';
import { NO_EFFORT, type Effort } from './movingTime';
import type { Fix } from './types';

/** A receiver at rest reports up to this much. */
const SPEED_NOISE_MS = 0.3;

/** Above that noise, and below 0.5 m/s, the slowest that anybody pushes a bicycle. */
export const REST_SPEED_MS = 0.4;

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
  /** `outside` its error circle is not yet `left`: one fix out there may be a stray. */
  verdict: 'inside' | 'outside' | 'left';
}

interface Step {
  from: Fix;
  to: Fix;
  isRolling: boolean;
  effort: Effort;
}

export function standAt(anchor: Fix): Standstill {
  return { anchor, rollingFrom: null, isPullingAway: false, owed: NO_EFFORT, verdict: 'inside' };
}

export function watchForStart(standstill: Standstill, step: Step): Standstill {
  const { anchor, owed } = standstill;
  const { from, to, isRolling, effort } = step;
  const hasSpedUp =
    standstill.isPullingAway || (to.speedMs ?? 0) - (from.speedMs ?? 0) > SPEED_NOISE_MS;
  const rollingFrom = isRolling ? (standstill.rollingFrom ?? from) : null;
  return {
    anchor,
    rollingFrom,
    isPullingAway: hasSpedUp && isVouchedFor(step),
    owed: { movingS: owed.movingS + effort.movingS, coveredM: owed.coveredM + effort.coveredM },
    verdict: verdictOn(standstill, rollingFrom, step),
  };
}

/** The owed riding that the rider's real progress bears out. The rest was drift. */
export function creditOf({ owed }: Standstill, progressM: number): Effort {
  if (owed.coveredM <= progressM * WEAVE) return owed;
  const share = (progressM * WEAVE) / owed.coveredM;
  return { movingS: owed.movingS * share, coveredM: owed.coveredM * share };
}

function verdictOn(
  { anchor, verdict }: Standstill,
  rollingFrom: Fix | null,
  step: Step,
): Standstill['verdict'] {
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
  return verdict === 'outside' ? 'left' : 'outside';
}

function isVouchedFor({ from, to }: Step): boolean {
  return reportsMovement(from) && reportsMovement(to);
}

function reportsMovement({ speedMs, accuracyM }: Fix): boolean {
  return speedMs !== null && speedMs >= REST_SPEED_MS && accuracyM <= GOOD_ACCURACY_M;
}
