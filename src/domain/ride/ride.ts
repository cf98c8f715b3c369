import { bearingDeg, distanceM } from '../geo';
import { NO_TOTALS, type RidePoint, type Totals } from '../track';
import { burnsOf } from './calories';
import { extendHistory, NO_HISTORY, rollingAverage, type History } from './rollingAverage';
import type {
  Beep,
  CalorieBurn,
  Fix,
  LiveFigures,
  Measure,
  RidePhase,
  RideRules,
  Trend,
} from './types';

export { HISTORY_S } from './rollingAverage';

export interface Ride {
  phase: RidePhase;
  sinceMs: number;
  segment: number;
  last: (Fix & RidePoint) | null;
  totals: Totals;
  history: History;
  savedAtMs: number;
}

export interface RideStep {
  ride: Ride;
  point: RidePoint | null;
  burns: CalorieBurn[];
  beeps: Beep[];
}

export function createRide(): Ride {
  return {
    phase: 'idle',
    sinceMs: 0,
    segment: 0,
    last: null,
    totals: NO_TOTALS,
    history: NO_HISTORY,
    savedAtMs: 0,
  };
}

export function startRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase !== 'idle') return ride;
  return {
    ...createRide(),
    last: ride.last && { ...ride.last, segment: -1 },
    phase: 'recording',
    sinceMs: epochMs,
  };
}

export function pauseRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase !== 'recording') return ride;
  return { ...ride, phase: 'paused', totals: totalsAt(ride, epochMs) };
}

export function resumeRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase !== 'paused') return ride;
  return { ...ride, phase: 'recording', sinceMs: epochMs, segment: ride.segment + 1 };
}

export function stopRide(ride: Ride, epochMs: number): Ride {
  if (ride.phase === 'idle') return ride;
  return { ...pauseRide(ride, epochMs), phase: 'idle' };
}

export function interruptRide(ride: Ride): Ride {
  return pauseRide(ride, ride.savedAtMs);
}

export function stepRide(ride: Ride, fix: Fix, rules: RideRules, nowMs: number): RideStep {
  const { last, segment } = ride;
  const stepS = last ? (fix.epochMs - last.epochMs) / 1000 : 1;
  const stepM = last ? distanceM(last, fix) : 0;
  const joined = last?.segment === segment;
  if (fix.accuracyM > 30 || stepS <= 0 || (joined && stepM / stepS > 30))
    return { ride, point: null, burns: [], beeps: [] };
  const speedMs = fix.speedMs ?? stepM / stepS;
  const { lat, lon, epochMs, altM, accuracyM } = fix;
  const point = {
    lat,
    lon,
    epochMs,
    altM,
    accuracyM,
    segment,
    speedMs: speedMs < 0.8 ? 0 : speedMs,
  };
  const courseDeg = last && point.speedMs > 0 ? bearingDeg(last, fix) : (last?.courseDeg ?? null);
  const next = {
    ...ride,
    last: { ...point, courseDeg },
    history: extendHistory(ride.history, point),
  };
  if (ride.phase !== 'recording' || epochMs < ride.sinceMs)
    return { ride: next, point: null, burns: [], beeps: [] };
  const movingS = joined && point.speedMs > 0 ? stepS : 0;
  const burns = burnsOf(epochMs, movingS, speedMs, rules.weightKg);
  next.totals = {
    ...ride.totals,
    distanceM: ride.totals.distanceM + (joined ? stepM : 0),
    movingTimeS: ride.totals.movingTimeS + movingS,
    maxSpeedMs: Math.max(ride.totals.maxSpeedMs, point.speedMs),
    caloriesKcal: burns.reduce((sum, { kcal }) => sum + kcal, ride.totals.caloriesKcal),
  };
  const beeps = (['speed', 'elevation'] as const).flatMap((measure): Beep[] => {
    const direction = readRide(next, rules, nowMs)[measure].arrow;
    const isOn = measure === 'speed' ? rules.speedBeep : rules.elevBeep;
    return isOn && direction !== 'flat' && direction !== readRide(ride, rules, nowMs)[measure].arrow
      ? [{ measure, direction }]
      : [];
  });
  return { ride: next, point, burns, beeps };
}

export function readRide(ride: Ride, rules: RideRules, nowMs: number): LiveFigures {
  const { last } = ride;
  const isStale = !last || nowMs - last.epochMs >= 5000;
  const trend = (measure: Measure, value: number | null, margin: number): Trend => {
    const threshold = rollingAverage(ride.history, measure, rules.thresholdWindowS);
    if (isStale || value === null) return { value: null, threshold: null, arrow: 'flat' };
    const lead = value - (threshold ?? value);
    return { value, threshold, arrow: lead > margin ? 'up' : lead < -margin ? 'down' : 'flat' };
  };
  return {
    phase: ride.phase,
    gps: !last ? 'searching' : isStale ? 'lost' : 'good',
    position: last && {
      lat: last.lat,
      lon: last.lon,
      accuracyM: last.accuracyM,
      headingDeg: last.courseDeg,
      isStale,
    },
    speed: trend('speed', last?.speedMs ?? null, 0.3),
    elevation: trend('elevation', last?.altM ?? null, 2),
    gradientPct: null,
    totals: totalsAt(ride, nowMs),
    isRidingWhilePaused: false,
  };
}

export function checkpointOf(ride: Ride, nowMs: number): string {
  return JSON.stringify({ ...ride, history: undefined, savedAtMs: nowMs });
}

export function restoreRide(checkpoint: string, recentPoints: readonly RidePoint[]): Ride {
  return {
    ...(JSON.parse(checkpoint) as Ride),
    history: recentPoints.reduce(extendHistory, NO_HISTORY),
  };
}

function totalsAt({ phase, totals, sinceMs }: Ride, nowMs: number): Totals {
  return {
    ...totals,
    avgSpeedMs: totals.movingTimeS && totals.distanceM / totals.movingTimeS,
    elapsedTimeS:
      totals.elapsedTimeS + (phase === 'recording' ? Math.max(0, nowMs - sinceMs) / 1000 : 0),
  };
}
