import type { RidePoint } from '../track';
import { burnsOf } from './calories';
import { isFromTheFuture } from './clockSkew';
import {
  addStray,
  GOOD_ACCURACY_M,
  isAccurate,
  isJump,
  isWellFormed,
  overrulesTrack,
  usableAltitudeM,
} from './gates';
import { clockTimeOf, closeSpell, compareClocks, type Ride } from './rideState';
import { RIDING_SPEED_MS } from './movingTime';
import {
  FRESH_MS,
  moveRider,
  placeRider,
  settleRider,
  shownElevation,
  shownSpeedMs,
  type Move,
  type Rider,
} from './rider';
import { extendHistory, NO_HISTORY } from './rollingAverage';
import { stepSignals } from './signals';
import { breaksLine, LONG_SILENCE_MS } from './silence';
import { addLeg } from './tally';
import type { Beep, CalorieBurn, Fix, RideRules } from './types';

/** The segment that readings belong to before Start and while paused. */
const UNRECORDED = -1;

export interface RideStep {
  ride: Ride;
  point: RidePoint | null;
  burns: CalorieBurn[];
  beeps: Beep[];
}

interface Advance {
  ride: Ride;
  rider: Rider;
  burns: CalorieBurn[];
}

/** Takes one fix. Figures go by the fix's time; `nowMs` only tells how late or early it came. */
export function stepRide(before: Ride, received: Fix, rules: RideRules, nowMs: number): RideStep {
  if (!isWellFormed(received)) return storeNothing(before);
  const fix = cleanFix(received);
  const timed = compareClocks(before, fix.epochMs, nowMs);
  const latest = timed.strays?.last ?? timed.rider?.fix;
  const isOld = latest !== undefined && fix.epochMs <= latest.epochMs;
  if (isOld || isFromTheFuture(timed.skew, fix.epochMs, nowMs)) return storeNothing(timed);
  const isAfterPause = fix.epochMs + timed.skew.offsetMs >= (timed.endedSpell?.untilMs ?? Infinity);
  const ride = hear(isAfterPause ? closeSpell(timed) : timed, fix, nowMs);
  return isAccurate(fix) ? follow(ride, fix, rules, nowMs) : storeNothing(ride);
}

/** An accurate fix begins a line, carries one on, or is a jump. */
function follow(ride: Ride, fix: Fix, rules: RideRules, nowMs: number): RideStep {
  const { rider } = ride;
  if (rider && !breaksLine(ride, rider, fix)) {
    if (!isJump(rider.fix, fix)) {
      return show(carryOn(ride, moveRider(rider, fix), rules), rules, nowMs);
    }
    const strays = addStray(ride.strays, fix);
    const trackAgeMs = ride.isJoined ? rider.fix.epochMs - rider.sinceMs : 0;
    if (!overrulesTrack(strays, trackAgeMs)) return storeNothing({ ...ride, strays });
  }
  return show(begin(ride, placeRider(rider, fix)), rules, nowMs);
}

function storeNothing(ride: Ride): RideStep {
  return { ride, point: null, burns: [], beeps: [] };
}

function cleanFix({ lat, lon, epochMs, accuracyM, altM, speedMs, courseDeg }: Fix): Fix {
  return {
    lat,
    lon,
    epochMs: Math.round(epochMs),
    accuracyM,
    altM: usableAltitudeM(altM),
    speedMs,
    courseDeg,
  };
}

function hear(ride: Ride, fix: Fix, nowMs: number): Ride {
  const epochMs = clockTimeOf(ride, fix, nowMs);
  if (nowMs - epochMs >= FRESH_MS) return ride;
  const wasSilent = !ride.heard || epochMs - ride.heard.epochMs > LONG_SILENCE_MS;
  return {
    ...ride,
    heard: { epochMs, isGood: isAccurate(fix) && fix.accuracyM <= GOOD_ACCURACY_M },
    failingSinceMs: wasSilent ? epochMs : (ride.failingSinceMs ?? epochMs),
  };
}

function isRecorded({ phase, sinceMs, endedSpell, skew }: Ride, { fix }: Rider): boolean {
  if (phase !== 'recording' && !endedSpell) return false;
  return fix.epochMs + skew.offsetMs >= (endedSpell?.sinceMs ?? sinceMs);
}

/** Nothing is counted on the way to this fix. While recording, it opens a segment. */
function begin(ride: Ride, rider: Rider): Advance {
  const isJoined = isRecorded(ride, rider);
  const segment = isJoined ? ride.segment + 1 : ride.segment;
  return { ride: { ...ride, segment, isJoined, history: NO_HISTORY }, rider, burns: [] };
}

function carryOn(ride: Ride, move: Move, { weightKg }: RideRules): Advance {
  const { rider, stepM, stepS, riseM, effort } = move;
  const speedMs = rider.standstill ? 0 : (shownSpeedMs(rider) ?? 0);
  if (!ride.isJoined) {
    if (isRecorded(ride, rider)) return begin(ride, settleRider(rider));
    const riddenWhilePausedM = ride.riddenWhilePausedM + (speedMs >= RIDING_SPEED_MS ? stepM : 0);
    return { ride: { ...ride, riddenWhilePausedM }, rider, burns: [] };
  }
  const burns = burnsOf(effort, rider.fix.epochMs + ride.skew.offsetMs, weightKg);
  const tally = addLeg(ride.tally, {
    stepM,
    stepS,
    riseM,
    movingS: effort.movingS,
    kcal: burns.reduce((sum, { kcal }) => sum + kcal, 0),
    speedMs: rider.speed?.doubted ? null : speedMs,
  });
  return { ride: { ...ride, tally }, rider, burns };
}

/** Makes the point that the rider sees, and turns the arrows by it. */
function show({ ride, rider, burns }: Advance, rules: RideRules, nowMs: number): RideStep {
  const point: RidePoint = {
    ...rider.position,
    segment: ride.isJoined ? ride.segment : UNRECORDED,
    epochMs: rider.fix.epochMs,
    accuracyM: rider.fix.accuracyM,
    speedMs: shownSpeedMs(rider),
    altM: shownElevation(rider)?.altM ?? null,
  };
  const history = extendHistory(ride.history, point);
  const arrival = { nowMs, ageMs: nowMs - clockTimeOf(ride, point, nowMs) };
  const { signals, beeps } = stepSignals(ride.signals, history, point, rules, arrival);
  const next = { ...ride, rider, failingSinceMs: null, strays: null, history, signals };
  if (!ride.isJoined) return storeNothing(next);
  return { ride: next, point, burns, beeps: ride.endedSpell ? [] : beeps };
}
