import { distanceM } from '../geo';
import type { Totals, TrackPoint } from '../track';
import { filterElevation, type Elevation } from './elevation';
import { usableAltitudeM } from './gates';
import { createImportClock } from './importClock';
import { effortOf } from './movingTime';
import { filterSpeed, type SpeedFilter } from './speed';
import { addLeg, NO_TALLY, totalsOf } from './tally';

/** Points with no usable time are taken at a touring pace, so that altitude can be smoothed. */
const ASSUMED_SPEED_MS = 5;

interface ImportTotals {
  add(point: TrackPoint): void;
  totals(): Totals;
}

/**
 * Sums up an imported track, a point at a time. Every point counts towards distance. Speed comes
 * from positions, since files disagree on the unit of theirs.
 */
export function createImportTotals(): ImportTotals {
  const clock = createImportClock();
  let tally = NO_TALLY;
  let last: TrackPoint | null = null;
  let speed: SpeedFilter | null = null;
  let elevation: Elevation | null = null;
  // A point may lack a time or an altitude, so each is measured from the last point that had one.
  let sinceTimeM = 0;
  let sinceAltitudeM = 0;
  let timedM = 0;
  let movingM = 0;

  function riseTo(altM: number | null, stepS: number): number {
    if (altM === null) return 0;
    const fromM = elevation?.altM ?? altM;
    const spanS = stepS || sinceAltitudeM / ASSUMED_SPEED_MS;
    elevation = filterElevation(elevation, altM, sinceAltitudeM, spanS);
    const riseM = sinceAltitudeM > 0 ? elevation.altM - fromM : 0;
    sinceAltitudeM = 0;
    return riseM;
  }

  function movingPartOf(stepS: number): number {
    const fromSpeedMs = speed?.speedMs ?? 0;
    speed = filterSpeed(speed, sinceTimeM / stepS, stepS);
    const { movingS, coveredM } = effortOf(sinceTimeM, stepS, fromSpeedMs, speed.speedReadingMs);
    timedM += sinceTimeM;
    movingM += coveredM;
    return movingS;
  }

  function add(point: TrackPoint): void {
    const from = last?.segment === point.segment ? last : null;
    if (!from) {
      clock.restart();
      speed = elevation = null;
      sinceTimeM = sinceAltitudeM = 0;
    }
    const stepM = from ? distanceM(from, point) : 0;
    sinceTimeM += stepM;
    sinceAltitudeM += stepM;
    const tickS = clock.tick(point.epochMs);
    const stepS = tickS ?? 0;
    const movingS = stepS > 0 ? movingPartOf(stepS) : 0;
    if (tickS !== null) sinceTimeM = 0;
    const speedMs = movingS > 0 && speed && !speed.doubted ? speed.speedMs : null;
    const riseM = riseTo(usableAltitudeM(point.altM), stepS);
    tally = addLeg(tally, { stepM, stepS, movingS, riseM, kcal: 0, speedMs });
    last = point;
  }

  function totals(): Totals {
    const sums = totalsOf(tally, clock.elapsedS());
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
