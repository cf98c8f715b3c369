import type { RidePoint, Totals } from '../track';
import { CLOCK_TOLERANCE_MS, NO_SKEW, observeSkew, type ClockSkew } from './clockSkew';
import type { Strays } from './gates';
import type { Rider } from './rider';
import { extendHistory, NO_HISTORY, type History } from './rollingAverage';
import { NO_SIGNALS, type Signals } from './signals';
import { NO_TALLY, tallyOf, type Tally } from './tally';
import type { RidePhase } from './types';

/** Plain data of a bounded size. All but `history` is stored as JSON while a ride is open. */
export interface Ride {
  phase: RidePhase;
  /** The time of the last Start or Resume. */
  sinceMs: number;
  /** Elapsed time before that. */
  earlierMs: number;
  tally: Tally;
  /** The segment of the last stored point, or -1. */
  segment: number;
  /** The next point may be joined to the last one. */
  isJoined: boolean;
  /** The recording that Pause ended, while fixes taken during it may still be on their way. */
  endedSpell: { sinceMs: number; untilMs: number } | null;
  riddenWhilePausedM: number;
  /** The phone's clock when it was last looked at. */
  clockMs: number;
  skew: ClockSkew;
  /** The last sign of life from the receiver, whether or not that fix passed. */
  heard: { epochMs: number; isGood: boolean } | null;
  /** The first of the fixes heard since one last passed. */
  failingSinceMs: number | null;
  rider: Rider | null;
  strays: Strays | null;
  history: History;
  signals: Signals;
}

const NOTHING_RIDDEN = {
  earlierMs: 0,
  tally: NO_TALLY,
  segment: -1,
  isJoined: false,
  endedSpell: null,
  riddenWhilePausedM: 0,
} satisfies Partial<Ride>;

const NOTHING_SEEN = {
  heard: null,
  failingSinceMs: null,
  rider: null,
  strays: null,
  history: NO_HISTORY,
  signals: NO_SIGNALS,
} satisfies Partial<Ride>;

export function createRide(): Ride {
  return {
    phase: 'idle',
    sinceMs: 0,
    clockMs: 0,
    skew: NO_SKEW,
    ...NOTHING_RIDDEN,
    ...NOTHING_SEEN,
  };
}

export function startRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase !== 'idle') return ride;
  return { ...atTime(ride, epochMs), ...NOTHING_RIDDEN, phase: 'recording', sinceMs: epochMs };
}

export function pauseRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase !== 'recording') return ride;
  const timed = closeSpell(atTime(ride, epochMs));
  return {
    ...timed,
    phase: 'paused',
    earlierMs: elapsedMs(timed, epochMs),
    endedSpell: { sinceMs: timed.sinceMs, untilMs: epochMs },
    riddenWhilePausedM: 0,
  };
}

/** No more fixes from before the last Pause will be recorded. */
export function closeSpell(ride: Ride): Ride {
  return ride.endedSpell ? { ...ride, endedSpell: null, isJoined: false } : ride;
}

export function resumeRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase !== 'paused') return ride;
  return { ...atTime(ride, epochMs), phase: 'recording', sinceMs: epochMs };
}

export function stopRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase === 'idle') return ride;
  return { ...closeSpell(pauseRide(ride, epochMs)), phase: 'idle' };
}

export function discardRide(ride: Ride, epochMs: number): Ride {
  return { ...stopRide(ride, epochMs), ...NOTHING_RIDDEN };
}

/** The app died. Pauses a restored ride as of its checkpoint, which leaves the dead time out. */
export function interruptRide(ride: Ride): Ride {
  return pauseRide(ride, ride.clockMs);
}

export function checkpointOf(ride: Ride, nowMs: number): string {
  const { history, ...stored } = atTime(ride, nowMs);
  return JSON.stringify(stored);
}

/** `recentPoints` are those within `HISTORY_S` of the last stored one, oldest first. */
export function restoreRide(checkpoint: string, recentPoints: readonly RidePoint[]): Ride {
  const stored = JSON.parse(checkpoint) as Omit<Ride, 'history'>;
  const history = stored.isJoined ? recentPoints.reduce(extendHistory, NO_HISTORY) : NO_HISTORY;
  return { ...stored, history };
}

/** A paused ride with these totals, for one whose checkpoint a migration has dropped. */
export function rideFromTotals(totals: Totals, segment = NOTHING_RIDDEN.segment): Ride {
  const earlierMs = totals.elapsedTimeS * 1000;
  return { ...createRide(), phase: 'paused', earlierMs, tally: tallyOf(totals), segment };
}

export function elapsedMs({ phase, earlierMs, sinceMs }: Ride, nowMs: number): number {
  return earlierMs + (phase === 'recording' ? Math.max(0, nowMs - sinceMs) : 0);
}

/** Notes the phone's time. Elapsed time survives a clock that is set back. */
export function atTime(ride: Ride, nowMs: number): Ride {
  const setBackMs = ride.clockMs - nowMs;
  if (setBackMs <= CLOCK_TOLERANCE_MS) return { ...ride, clockMs: nowMs };
  return { ...forgetFixes(ride), sinceMs: ride.sinceMs - setBackMs, clockMs: nowMs };
}

/** Notes the phone's time and the receiver's. */
export function compareClocks(before: Ride, stampMs: number, nowMs: number): Ride {
  const ride = { ...atTime(before, nowMs), skew: observeSkew(before.skew, stampMs, nowMs) };
  const isNewOffset = ride.skew.offsetMs !== before.skew.offsetMs;
  const setBackMs = (ride.rider?.fix.epochMs ?? stampMs) - stampMs;
  return isNewOffset && setBackMs > CLOCK_TOLERANCE_MS ? forgetFixes(ride) : ride;
}

/** When a fix or a stored point was taken, by the phone's clock. */
export function clockTimeOf(
  { skew }: Ride,
  { epochMs }: { epochMs: number },
  nowMs: number,
): number {
  return Math.min(Math.round(epochMs) + skew.offsetMs, nowMs);
}

/** After either clock is set back, every new fix would seem older than the last. */
function forgetFixes(ride: Ride): Ride {
  return { ...ride, ...NOTHING_SEEN, isJoined: false, endedSpell: null };
}
