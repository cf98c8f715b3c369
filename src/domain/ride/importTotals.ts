import { distanceM } from '../geo';
import type { Totals, TrackPoint } from '../track';
import { filterElevation, type Elevation } from './elevation';
import { usableAltitudeM } from './gates';
import { effortOf, MIN_MOVING_SPEED_MS } from './movingTime';
import { filterSpeed, type SpeedFilter } from './speed';
import { addLeg, NO_TALLY, totalsOf } from './tally';

/** Points with no usable time are taken at a touring pace, so that their altitude can be smoothed. */
const ASSUMED_SPEED_MS = 5;

/** A longer step within a segment is a wrong date, not a rest. */
const LONGEST_STEP_S = 86_400;

interface ImportTotals {
  add(point: TrackPoint): void;
  totals(): Totals;
}

/**
 * Sums up an imported track, a point at a time. Every point counts towards distance. Speed comes
 * from positions, since files disagree on the unit of theirs.
 */
export function createImportTotals(): ImportTotals {
  let tally = NO_TALLY;
  let elapsedTimeS = 0;
  let timedM = 0;
  let movingM = 0;
  let last: TrackPoint | null = null;
  let speed: SpeedFilter | null = null;
  let elevation: Elevation | null = null;
  /** The last time seen, and the way ridden since: points in between may have none of their own. */
  let timedEpochMs: number | null = null;
  let sinceTimedM = 0;
  let sinceAltitudeM = 0;

  function beginSegment(): void {
    speed = elevation = timedEpochMs = null;
    sinceTimedM = sinceAltitudeM = 0;
  }

  function riseTo(point: TrackPoint, stepM: number, stepS: number): number {
    sinceAltitudeM += stepM;
    const altM = usableAltitudeM(point.altM);
    if (altM === null) return 0;
    const fromM = elevation?.altM ?? altM;
    elevation = filterElevation(
      elevation,
      altM,
      sinceAltitudeM,
      stepS || sinceAltitudeM / ASSUMED_SPEED_MS,
    );
    sinceAltitudeM = 0;
    return elevation.altM - fromM;
  }

  function add(point: TrackPoint): void {
    const { epochMs } = point;
    if (last?.segment !== point.segment) beginSegment();
    const stepM = last?.segment === point.segment ? distanceM(last, point) : 0;
    const stepS = usableStepS(timedEpochMs, epochMs);
    const riseM = riseTo(point, stepM, stepS);
    let movingS = 0;
    let speedMs = null;
    sinceTimedM += stepM;
    if (stepS > 0) {
      const fromMs = speed?.speedMs ?? 0;
      speed = filterSpeed(speed, sinceTimedM / stepS, stepS);
      const effort = effortOf(sinceTimedM, stepS, fromMs, speed.readingMs);
      movingS = effort.movingS;
      movingM += effort.coveredM;
      elapsedTimeS += stepS;
      timedM += sinceTimedM;
      if (!speed.doubted) speedMs = speed.speedMs < MIN_MOVING_SPEED_MS ? 0 : speed.speedMs;
    }
    if (epochMs !== null && epochMs !== timedEpochMs) {
      timedEpochMs = epochMs;
      sinceTimedM = 0;
    }
    tally = addLeg(tally, { stepM, stepS, movingS, riseM, kcal: 0, speedMs });
    last = point;
  }

  function totals(): Totals {
    const sums = totalsOf(tally, elapsedTimeS);
    if (sums.movingTimeS === 0) return sums;
    return {
      ...sums,
      // Only the timed part of a track can have a speed.
      avgSpeedMs: timedM / sums.movingTimeS,
      // A handful of points is too few for the smoothed maximum to reach their own pace.
      maxSpeedMs: Math.max(sums.maxSpeedMs, movingM / sums.movingTimeS),
    };
  }

  return { add, totals };
}

function usableStepS(fromEpochMs: number | null, toEpochMs: number | null): number {
  const stepS = fromEpochMs === null || toEpochMs === null ? 0 : (toEpochMs - fromEpochMs) / 1000;
  return stepS > 0 && stepS <= LONGEST_STEP_S ? stepS : 0;
}
