import { distanceM } from '../geo';
import { FRESH_MS } from '../ride/rider';
import type { RidePhase, RiderPosition } from '../ride/types';
import type { RouteLine } from './routeLine';
import { locate, whereaboutsAt, type Whereabouts } from './whereabouts';

/** Only a rider who is `on` the route can go `off` it: riding to its start is not being lost. */
type Stage = 'approaching' | 'on' | 'off' | 'finished';

export interface Following {
  stage: Stage;
  where: Whereabouts;
  position: RiderPosition | null;
  strayedAtMs: number | null;
  /** How far the rider has gone along the line, either way. */
  coveredM: number;
}

export interface Moment {
  position: RiderPosition | null;
  phase: RidePhase;
  epochMs: number;
}

export interface RouteProgress {
  /** Along the route to its end. */
  leftM: number;
  /** How far the route is. Null unless the off-route notice is up. */
  offRouteM: number | null;
  /** How far the route is, for a rider who has yet to reach it. */
  approachM: number | null;
  isFinished: boolean;
}

/** Clears a cycle path beside a wide road. The fix's own uncertainty is added to it. */
const OFF_ROUTE_M = 40;

/** Less than `OFF_ROUTE_M`, so that riding along the limit raises one alert. */
const ON_ROUTE_M = 30;

/** Longer than one fix stays fresh, so that a stray one cannot raise the alert alone. */
const OFF_ROUTE_MS = FRESH_MS + 1000;

/** More than crossing the route takes. Also how near an end of the line counts as being there. */
const JOIN_M = 100;

/** After the finish, the way home may well share the first streets of a loop. */
const NEXT_LAP_M = 500;

/** Whoever reaches a loop's end after less of it than this was riding to its start. */
const LEAST_LAP_SHARE = 0.25;

/** `riddenM` picks the lap or leg for a rider who is already under way. */
export function startFollowing(riddenM = 0): Following {
  return {
    stage: 'approaching',
    where: whereaboutsAt(riddenM),
    position: null,
    strayedAtMs: null,
    coveredM: riddenM,
  };
}

/** The ride is over, so leaving the route is no mistake. */
export function standDown(following: Following): Following {
  if (following.stage === 'finished') return following;
  return { ...following, stage: 'approaching', where: { ...following.where, followedM: 0 } };
}

export function stepFollowing(line: RouteLine, before: Following, moment: Moment): Following {
  const { position, phase, epochMs } = moment;
  if (!position || position.isStale) return { ...before, strayedAtMs: null };
  const where =
    position === before.position
      ? before.where
      : locate(line, before.where, position, reachOf(position));
  // A paused rider has gone to the café on purpose.
  const isStraying = phase !== 'paused' && (where.awayM ?? 0) > reachOf(position);
  const strayedAtMs = isStraying ? (before.strayedAtMs ?? epochMs) : null;
  const hasLeft = strayedAtMs !== null && epochMs - strayedAtMs >= OFF_ROUTE_MS;
  const stage = hasLeft
    ? stageAway(line, before.stage, where)
    : stageNear(line, before.stage, where, phase);
  const stepM = where.followedM && Math.abs(where.followedM - before.where.followedM);
  const coveredM = before.coveredM + stepM;
  if (stage === 'finished' && coveredM < LEAST_LAP_SHARE * line.lengthM && isLoop(line)) {
    return startFollowing();
  }
  const followedM = stage === before.stage ? where.followedM : 0;
  return { stage, where: { ...where, followedM }, position, strayedAtMs, coveredM };
}

function isLoop({ points }: RouteLine): boolean {
  const [start, end] = [points[0], points.at(-1)];
  return start !== undefined && end !== undefined && distanceM(start, end) <= JOIN_M;
}

function reachOf({ accuracyM }: RiderPosition): number {
  return OFF_ROUTE_M + accuracyM;
}

function stageAway(line: RouteLine, stage: Stage, { alongM }: Whereabouts): Stage {
  if (stage !== 'on') return stage;
  const isAt = (endM: number): boolean => Math.abs(endM - alongM) <= JOIN_M;
  if (isAt(line.lengthM)) return 'finished';
  return line.gapsAtM.some(isAt) ? 'approaching' : 'off';
}

function stageNear(line: RouteLine, stage: Stage, where: Whereabouts, phase: RidePhase): Stage {
  const { alongM, awayM, followedM, matchedAt } = where;
  if (!matchedAt || awayM === null || awayM > ON_ROUTE_M) return stage;
  if (line.lengthM - alongM <= ON_ROUTE_M) return 'finished';
  if (stage === 'finished') return followedM >= NEXT_LAP_M ? 'on' : stage;
  if (stage !== 'approaching') return 'on';
  const isSettingOff = phase === 'recording' && alongM <= JOIN_M;
  return isSettingOff || Math.abs(followedM) >= JOIN_M ? 'on' : stage;
}

export function progressOf(line: RouteLine, { stage, where, position }: Following): RouteProgress {
  const isAway = position !== null && (where.awayM ?? 0) > reachOf(position);
  return {
    leftM: stage === 'finished' ? 0 : Math.max(0, line.lengthM - where.alongM),
    offRouteM: stage === 'off' ? where.awayM : null,
    approachM: stage === 'approaching' && isAway ? where.awayM : null,
    isFinished: stage === 'finished',
  };
}
