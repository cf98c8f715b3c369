import { distanceM, type LatLon } from '../geo';
import { clamp } from '../numbers';
import { distanceToLineM, passesNear, type Pass } from './nearby';
import type { RouteLine } from './routeLine';

interface Guess {
  alongM: number;
  /** How much of the riding so far this guess fails to explain, beyond the best one. */
  doubtM: number;
}

/** Where on the route the rider is. A road used twice leaves a guess for each time. */
export interface Whereabouts {
  alongM: number;
  rivals: Guess[];
  /** Where the rider was when last matched to the route. */
  matchedAt: LatLon | null;
  /** Progress since coming within reach of the line; negative against its direction. */
  followedM: number;
  awayM: number | null;
}

/** A rider who has not left a route's first stretch is not on its last, though a loop joins them. */
const END_STRETCH_M = 300;

/** How far behind the rider the search for passes starts. */
const LOOK_BACK_M = 100;

/** Doubt grows with the logarithm of a leap beyond this, so a short cut is believed in about 100 m. */
const LEAP_M = 40;

/** Doubt for each metre ridden, for each metre to the side. */
const DOUBT_PER_M_AWAY = 1 / 60;

/** A rival must be this much nearer to gain: laps of one road are never drawn in the same place. */
const LOYALTY_M = 15;

/** One fix after a long silence is still only one fix's worth of evidence. */
const MAX_EVIDENCE_M = 20;

export function whereaboutsAt(alongM: number): Whereabouts {
  return { alongM, rivals: [], matchedAt: null, followedM: 0, awayM: null };
}

/** Prefers the pass on which the rider would have advanced by just as much as they moved. */
export function locate(
  line: RouteLine,
  before: Whereabouts,
  at: LatLon,
  reachM: number,
): Whereabouts {
  const wasNear = before.awayM !== null && before.awayM <= reachM;
  const farM = wasNear ? 0 : distanceToLineM(line, at);
  if (farM > reachM) return { ...before, awayM: farM };

  const near = passesNear(line, at, reachM, before.alongM - LOOK_BACK_M);
  const awayM =
    near.length > 0 ? Math.min(...near.map((pass) => pass.awayM)) : distanceToLineM(line, at);
  const stretchM = Math.min(END_STRETCH_M, line.lengthM / 4);
  const furthestM = before.alongM < stretchM ? line.lengthM - stretchM : Infinity;
  const movedM = distanceM(before.matchedAt ?? at, at);
  const [best, ...rivals] = near
    .filter(({ alongM }) => alongM <= furthestM)
    .map((pass) => ({ alongM: pass.alongM, doubtM: doubtOf(pass, before, movedM) }))
    .sort((a, b) => a.doubtM - b.doubtM);
  if (!best) return { ...before, followedM: 0, awayM };
  return {
    alongM: best.alongM,
    rivals: rivals.map(({ alongM, doubtM }) => ({ alongM, doubtM: doubtM - best.doubtM })),
    matchedAt: at,
    followedM: wasNear ? before.followedM + clamp(best.alongM - before.alongM, -movedM, movedM) : 0,
    awayM,
  };
}

function doubtOf(pass: Pass, before: Whereabouts, movedM: number): number {
  const weight = Math.min(movedM, MAX_EVIDENCE_M) * DOUBT_PER_M_AWAY;
  const leapFrom = (alongM: number): number =>
    LEAP_M * Math.log1p(Math.abs(pass.alongM - alongM - movedM) / LEAP_M);
  const viaRivals = before.rivals.map(
    ({ alongM, doubtM }) => doubtM + leapFrom(alongM) + weight * LOYALTY_M,
  );
  return Math.min(leapFrom(before.alongM), ...viaRivals) + weight * pass.awayM;
}
