import type { Totals } from '../track';
import { countClimb, NO_CLIMB, type Climb } from './climb';
import { NO_TOP_SPEED, trackTopSpeed, type TopSpeed } from './topSpeed';

/** The running sums of a track, recorded or imported. */
export interface Tally {
  distanceM: number;
  movingTimeS: number;
  caloriesKcal: number;
  top: TopSpeed;
  climb: Climb;
}

export const NO_TALLY: Tally = {
  distanceM: 0,
  movingTimeS: 0,
  caloriesKcal: 0,
  top: NO_TOP_SPEED,
  climb: NO_CLIMB,
};

/** The way from one point to the next in the same segment. */
interface Leg {
  stepM: number;
  stepS: number;
  movingS: number;
  riseM: number;
  kcal: number;
  /** Null when it is unknown or in doubt. */
  speedMs: number | null;
}

export function addLeg(tally: Tally, leg: Leg): Tally {
  return {
    distanceM: tally.distanceM + leg.stepM,
    movingTimeS: tally.movingTimeS + leg.movingS,
    caloriesKcal: tally.caloriesKcal + leg.kcal,
    top: leg.speedMs === null ? tally.top : trackTopSpeed(tally.top, leg.speedMs, leg.stepS),
    climb: leg.riseM === 0 ? tally.climb : countClimb(tally.climb, leg.riseM),
  };
}

export function totalsOf(
  { distanceM, movingTimeS, caloriesKcal, top, climb }: Tally,
  elapsedTimeS: number,
): Totals {
  return {
    distanceM,
    movingTimeS,
    elapsedTimeS,
    maxSpeedMs: top.maxSpeedMs,
    avgSpeedMs: movingTimeS > 0 ? distanceM / movingTimeS : 0,
    elevGainM: climb.gainM,
    elevLossM: climb.lossM,
    caloriesKcal,
  };
}

export function tallyOf(totals: Totals): Tally {
  const { distanceM, movingTimeS, caloriesKcal, maxSpeedMs, elevGainM, elevLossM } = totals;
  return {
    distanceM,
    movingTimeS,
    caloriesKcal,
    top: { ...NO_TOP_SPEED, maxSpeedMs: maxSpeedMs },
    climb: { ...NO_CLIMB, gainM: elevGainM, lossM: elevLossM },
  };
}
