import { bearingDeg, distanceM, type LatLon } from '../geo';
import { filterElevation, type Elevation } from './elevation';
import { effortOf, MIN_MOVING_SPEED_MS, NO_EFFORT, type Effort } from './movingTime';
import { smoothPosition } from './position';
import { filterSpeed, type SpeedFilter } from './speed';
import { derivedSpeedMs, reportedSpeedMs, secondsBetween } from './speedReading';
import { creditOf, REST_SPEED_MS, standAt, watchForStart, type Standstill } from './standstill';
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
  elevation: Elevation | null;
  elevationEpochMs: number;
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
    elevation: fix.altM === null ? null : filterElevation(null, fix.altM, 0, 0),
    elevationEpochMs: fix.epochMs,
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
  const elevation =
    fix.altM === null
      ? before.elevation
      : filterElevation(before.elevation, fix.altM, stepM, stepS);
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
    elevation,
    elevationEpochMs: fix.altM === null ? before.elevationEpochMs : fix.epochMs,
  };
  const riseM =
    stepM > 0 && elevation && before.elevation ? elevation.altM - before.elevation.altM : 0;
  return { rider, stepM, stepS, riseM, effort };
}

export function shownSpeedMs({ fix, speed, standstill, isUnsure }: Rider): number | null {
  if (!speed) return fix.speedMs === 0 ? 0 : null;
  if (isUnsure && reportedSpeedMs(fix) === null) return null;
  const isAtRest = standstill && !standstill.isPullingAway && !isUnsure;
  return isAtRest || speed.speedMs < MIN_MOVING_SPEED_MS ? 0 : speed.speedMs;
}

export function shownElevation({ fix, elevation, elevationEpochMs }: Rider): Elevation | null {
  return fix.epochMs - elevationEpochMs < FRESH_MS ? elevation : null;
}

function nextSpeed({ speed, speedFix, standstill, headingDeg }: Rider, fix: Fix): SpeedFilter {
  const stepS = secondsBetween(speedFix, fix);
  if (speed && stepS < SHORTEST_READING_S) return speed;
  const speedReadingMs =
    reportedSpeedMs(fix) ?? derivedSpeedMs(speedFix, fix, standstill ? null : headingDeg);
  return filterSpeed(speed, speedReadingMs, stepS, fix.accuracyM);
}

function nextPlace(
  before: Rider,
  fix: Fix,
  speed: SpeedFilter,
): Pick<Rider, 'position' | 'standstill'> & { effort: Effort } {
  const stepS = secondsBetween(before.fix, fix);
  const isRolling = speed.speedReadingMs >= REST_SPEED_MS;
  const effort = effortOf(
    distanceM(before.fix, fix),
    stepS,
    before.speed?.speedMs ?? 0,
    isRolling ? speed.speedMs : 0,
  );
  if (!before.standstill && isRolling) {
    const position = smoothPosition(before.position, fix, stepS, speed.doubted !== null);
    return { position, standstill: null, effort };
  }
  const step = { from: before.fix, to: fix, isRolling, effort };
  const standstill = watchForStart(before.standstill ?? standAt(before.fix), step);
  if (standstill.verdict !== 'left') {
    return { position: before.position, standstill, effort: NO_EFFORT };
  }
  const position = { lat: fix.lat, lon: fix.lon };
  return {
    position,
    standstill: null,
    effort: creditOf(standstill, distanceM(before.position, fix)),
  };
}

function courseOf({ courseDeg, speedMs }: Fix): number | null {
  // A receiver that gives no speed has no course either, whatever number it puts there.
  return speedMs && courseDeg !== null && courseDeg >= 0 ? courseDeg : null;
}
