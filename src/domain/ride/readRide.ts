import { shownArrow, trendOf } from './arrows';
import { gradientPct } from './elevation';
import { atTime, elapsedMs, type Ride } from './rideState';
import { FRESH_MS, shownElevation, shownSpeedMs } from './rider';
import { LONG_SILENCE_MS } from './silence';
import { totalsOf } from './tally';
import type { GpsState, LiveFigures, Measure, RideRules, Trend } from './types';

/** Further than a roll across the car park. */
const RIDING_ON_M = 100;

/** A receiver under open sky has locked on by now. */
const UNUSABLE_AFTER_MS = 20_000;

/** What the rider sees at `nowMs`. */
export function readRide(latest: Ride, rules: RideRules, nowMs: number): LiveFigures {
  const ride = atTime(latest, nowMs);
  const { phase, rider, history, signals } = ride;
  const receiverNowMs = nowMs - ride.skew.offsetMs;
  const isFresh = rider !== null && receiverNowMs - rider.fix.epochMs < FRESH_MS;
  const elevation = isFresh ? shownElevation(rider) : null;
  const reading = { speedMs: isFresh ? shownSpeedMs(rider) : null, altM: elevation?.altM ?? null };

  function liveTrend(measure: Measure): Trend {
    const trend = trendOf(history, reading, measure, rules.thresholdWindowS);
    if (trend.value === null || rules.thresholdWindowS !== signals.windowS) return trend;
    return { ...trend, arrow: shownArrow(signals[measure].arrow, trend.arrow, receiverNowMs) };
  }

  return {
    phase,
    gps: gpsState(ride, isFresh, nowMs),
    isSignalUnusable: isSignalUnusable(ride, nowMs),
    position: rider && {
      ...rider.position,
      accuracyM: rider.fix.accuracyM,
      headingDeg: rider.headingDeg,
      isStale: !isFresh,
    },
    speed: liveTrend('speed'),
    elevation: liveTrend('elevation'),
    gradientPct: elevation && gradientPct(elevation),
    totals: totalsOf(ride.tally, elapsedMs(ride, nowMs) / 1000),
    isRidingWhilePaused: phase === 'paused' && ride.riddenWhilePausedM >= RIDING_ON_M,
  };
}

function gpsState({ heard }: Ride, isFresh: boolean, nowMs: number): GpsState {
  if (!heard) return 'searching';
  if (nowMs - heard.epochMs >= FRESH_MS) return 'lost';
  return heard.isGood && isFresh ? 'good' : 'weak';
}

function isSignalUnusable({ heard, failingSinceMs }: Ride, nowMs: number): boolean {
  if (!heard || failingSinceMs === null || nowMs - heard.epochMs > LONG_SILENCE_MS) return false;
  return heard.epochMs - failingSinceMs >= UNUSABLE_AFTER_MS;
}
