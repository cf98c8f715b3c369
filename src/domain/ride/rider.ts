import { bearingDeg, distanceM, type LatLon } from '../geo';
import { filterElevation, type Elevation } from './elevation';
import { hasLostLock, isGuess, reportsRest } from './gates';
import { effortOf, MIN_MOVING_SPEED_MS, NO_EFFORT, REST_SPEED_MS, type Effort } from './movingTime';
import { smoothPosition } from './position';
import { filterSpeed, type SpeedFilter } from './speed';
import { derivedSpeedMs, reportedSpeedMs, secondsBetween } from './speedReading';
import { creditOf, standAt, watchForStart, type Standstill } from './standstill';
import type { Fix } from './types';

/** An older reading backs no figure. The screen looks twice a second, so dashes come within 5 s. */
export const FRESH_MS = 4500;

/** Receivers solve once a second. Fixes in between repeat or extrapolate, so they give no speed. */
const SHORTEST_READING_S = 0.75;

/** A rider who was moving at their first fix has left its error circle by now. */
const UNSURE_MS = 10_000;

/** The best estimate of where the rider is, how fast and how high, after their latest fix. */
export interface Rider {
  fix: Fix;
  /** When this unbroken run of fixes began. */
  sinceMs: number;
  position: LatLon;
  headingDeg: number | null;
  standstill: Standstill | null;
  /** Seen neither to rest nor to leave since the run began. */
  isUnsure: boolean;
  speed: SpeedFilter | null;
  /** The fix at which speed was last read. */
  speedFix: Fix;
  /** The rider left while the receiver reported rest, and it has reported nothing else since. */
  isSpeedStuck: boolean;
  elevation: Elevation | null;
  /** When altitude was last read, and the distance ridden since. */
  elevationEpochMs: number;
  sinceElevationM: number;
}

/** What happened between two fixes. */
export interface Move {
  rider: Rider;
  stepM: number;
  stepS: number;
  riseM: number;
  effort: Effort;
}

/** Begins a run of fixes. Any earlier estimate still limits the speed that can be believed. */
export function placeRider(earlier: Rider | null, fix: Fix): Rider {
  const speedReadingMs = reportedSpeedMs(fix);
  const stepS = earlier ? secondsBetween(earlier.fix, fix) : 0;
  return {
    fix,
    sinceMs: fix.epochMs,
    position: { lat: fix.lat, lon: fix.lon },
    headingDeg: earlier?.headingDeg ?? null,
    standstill: standAt(fix),
    isUnsure: true,
    speed:
      speedReadingMs === null
        ? null
        : filterSpeed(earlier?.speed ?? null, speedReadingMs, stepS, fix.accuracyM),
    speedFix: fix,
    isSpeedStuck: false,
    elevation: fix.altM === null ? null : filterElevation(null, fix.altM, 0, 0),
    elevationEpochMs: fix.epochMs,
    sinceElevationM: 0,
  };
}

/** Forgets unconfirmed movement, so that none from before a segment is credited to it. */
export function settleRider(rider: Rider): Rider {
  const { fix, standstill } = rider;
  if (!standstill) return rider;
  return { ...rider, position: { lat: fix.lat, lon: fix.lon }, standstill: standAt(fix) };
}

export function moveRider(before: Rider, fix: Fix): Move {
  const stepS = secondsBetween(before.fix, fix);
  const speed = nextSpeed(before, fix);
  const { position, standstill, effort } = nextPlace(before, fix, speed);
  const stepM = standstill ? 0 : distanceM(before.position, position);
  const { riseM, ...height } = nextHeight(before, fix, stepM, standstill);
  const rider: Rider = {
    fix,
    sinceMs: before.sinceMs,
    position,
    headingDeg:
      stepM > 0 ? (courseOf(fix) ?? bearingDeg(before.position, position)) : before.headingDeg,
    standstill,
    isUnsure:
      before.isUnsure &&
      Boolean(standstill?.rollingFrom) &&
      fix.epochMs - before.sinceMs < UNSURE_MS,
    speed,
    speedFix: speed === before.speed ? before.speedFix : fix,
    isSpeedStuck: reportsRest(fix) && (before.isSpeedStuck || (!standstill && !isRolling(speed))),
    ...height,
  };
  return { rider, stepM, stepS, riseM, effort };
}

export function shownSpeedMs({ fix, speed, standstill, isUnsure }: Rider): number | null {
  if (standstill?.isUnplaced) return null;
  if (!speed) return fix.speedMs === 0 ? 0 : null;
  if (isUnsure && reportedSpeedMs(fix) === null) return null;
  const isAtRest = standstill && !standstill.isPullingAway && !isUnsure;
  return isAtRest || speed.speedMs < MIN_MOVING_SPEED_MS ? 0 : speed.speedMs;
}

export function shownElevation({ fix, elevation, elevationEpochMs }: Rider): Elevation | null {
  return fix.epochMs - elevationEpochMs < FRESH_MS ? elevation : null;
}

function nextSpeed(before: Rider, fix: Fix): SpeedFilter {
  const { speed, speedFix, isSpeedStuck, standstill, headingDeg } = before;
  const stepS = secondsBetween(speedFix, fix);
  if (speed && stepS < SHORTEST_READING_S) return speed;
  const speedReadingMs =
    (isSpeedStuck && reportsRest(fix) ? null : reportedSpeedMs(fix)) ??
    derivedSpeedMs(speedFix, fix, standstill ? null : headingDeg);
  return filterSpeed(speed, speedReadingMs, stepS, fix.accuracyM);
}

function nextPlace(
  before: Rider,
  fix: Fix,
  speed: SpeedFilter,
): Pick<Rider, 'position' | 'standstill'> & { effort: Effort } {
  const stepS = secondsBetween(before.fix, fix);
  const effort = effortOf(
    distanceM(before.fix, fix),
    stepS,
    before.speed?.speedMs ?? 0,
    isRolling(speed) ? speed.speedMs : 0,
  );
  // The first fix out of a tunnel may be far off, so a guess there is confirmed as a start is.
  const needsProof = before.standstill || (hasLostLock(before.fix, fix) && isGuess(fix));
  if (!needsProof && isRolling(speed)) {
    const position = smoothPosition(before.position, fix, stepS, speed);
    return { position, standstill: null, effort };
  }
  const step = { from: before.fix, to: fix, isRolling: isRolling(speed), effort };
  const { standstill, hasLeft } = watchForStart(before.standstill ?? standAt(before.fix), step);
  if (!hasLeft) return { position: before.position, standstill, effort: NO_EFFORT };
  const position = { lat: fix.lat, lon: fix.lon };
  return {
    position,
    standstill: null,
    effort: creditOf(standstill, distanceM(before.position, fix)),
  };
}

function nextHeight(
  before: Rider,
  { altM, epochMs }: Fix,
  stepM: number,
  standstill: Standstill | null,
): Pick<Rider, 'elevation' | 'elevationEpochMs' | 'sinceElevationM'> & { riseM: number } {
  const { elevationEpochMs } = before;
  const sinceElevationM = before.sinceElevationM + stepM;
  if (altM === null || standstill?.isUnplaced) {
    return { elevation: before.elevation, elevationEpochMs, sinceElevationM, riseM: 0 };
  }
  // A rider who seems to have left may be climbing, which must not pass for the altitude settling.
  const spanS = standstill?.outsideFrom ? 0 : (epochMs - elevationEpochMs) / 1000;
  const elevation = filterElevation(before.elevation, altM, sinceElevationM, spanS);
  return { elevation, elevationEpochMs: epochMs, sinceElevationM: 0, riseM: elevation.climbedM };
}

function isRolling({ speedReadingMs }: SpeedFilter): boolean {
  return speedReadingMs >= REST_SPEED_MS;
}

function courseOf({ courseDeg, speedMs }: Fix): number | null {
  // A receiver that gives no speed has no course either, whatever number it puts there.
  return speedMs && courseDeg !== null && courseDeg >= 0 ? courseDeg : null;
}
