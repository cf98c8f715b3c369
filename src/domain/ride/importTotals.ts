import { distanceM } from '../geo';
import type { Totals, TrackPoint } from '../track';
import { filterElevation, type Elevation } from './elevation';
import { MAX_SPEED_MS, usableAltitudeM } from './gates';
import { createImportClock } from './importClock';
import { effortOf, TOURING_SPEED_MS } from './movingTime';
import { filterSpeed, type SpeedFilter } from './speed';
import { addLeg, NO_TALLY, totalsOf } from './tally';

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
    // Altitude is smoothed over time, so a step with no usable time is taken at a touring pace.
    const isTimed = sinceAltitudeM < MAX_SPEED_MS * stepS;
    const spanS = isTimed ? stepS : sinceAltitudeM / TOURING_SPEED_MS;
    elevation = filterElevation(elevation, altM, sinceAltitudeM, spanS);
    sinceAltitudeM = 0;
    return elevation.climbedM;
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
    const movingSpeedMs = movingM / sums.movingTimeS;
    // Nobody rode to such times. They tell when a planned route's points were made.
    if (movingSpeedMs > MAX_SPEED_MS) {
      return { ...sums, movingTimeS: 0, elapsedTimeS: 0, avgSpeedMs: 0, maxSpeedMs: 0 };
    }
    // A handful of points is too few for the smoothed maximum to reach their own pace.
    const maxSpeedMs = Math.max(sums.maxSpeedMs, movingSpeedMs);
    // Only the timed part of a track can have a speed.
    const avgSpeedMs = timedM / sums.movingTimeS;
    if (avgSpeedMs <= maxSpeedMs) return { ...sums, maxSpeedMs, avgSpeedMs };
    // A slow walk's steps hide their moving parts, but no ground was covered above the top speed.
    const movingTimeS = Math.min(timedM / maxSpeedMs, sums.elapsedTimeS);
    return { ...sums, movingTimeS, maxSpeedMs, avgSpeedMs: maxSpeedMs };
  }

  return { add, totals };
}
