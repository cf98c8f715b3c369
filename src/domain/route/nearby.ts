import { displace, distanceM, offsetM, type LatLon } from '../geo';
import { clamp } from '../numbers';
import type { RouteLine, RoutePoint } from './routeLine';

/** The closest point of one of the route's passes by a place. An out-and-back has two. */
export interface Pass {
  alongM: number;
  awayM: number;
}

/** A run of points that cannot bend further than this from its chord is taken as straight. */
const STRAIGHT_M = 4;

/** Bounds the work on a route of a great many laps. */
const MAX_PASSES = 8;

/** The distance to the route may be this share too long, which saves most of the search. */
const DISTANCE_SLACK = 0.02;

interface Search {
  /** Whether to look into a run of points, no part of which is nearer than `leastM`. */
  wants(leastM: number, from: RoutePoint, to: RoutePoint): boolean;
  visit(from: RoutePoint, to: RoutePoint): void;
  order: 'route' | 'nearest';
}

/**
 * Halves the route until the pieces are straight or unwanted. It needs no index: a run whose ends
 * are a and b from the rider, and whose length is l, comes no nearer than (a + b - l) / 2.
 */
function searchLine({ points }: RouteLine, at: LatLon, { wants, visit, order }: Search): void {
  const awayM = (index: number): number => distanceM(at, points[index] ?? at);

  function search(low: number, high: number, lowM: number, highM: number): void {
    const from = points[low];
    const to = points[high];
    if (!from || !to) return;
    const lengthM = to.pathM - from.pathM;
    if (!wants((lowM + highM - lengthM) / 2, from, to)) return;
    const isStep = high - low <= 1;
    if (from.segment === to.segment && (isStep || isStraight(from, to))) return visit(from, to);
    // Nothing lies between segments, but either end may be a segment of one point.
    if (isStep) return [from, to].forEach((end) => visit(end, end));
    const middle = (low + high) >> 1;
    const middleM = awayM(middle);
    const isBackwards = order === 'nearest' && highM < lowM;
    if (isBackwards) search(middle, high, middleM, highM);
    search(low, middle, lowM, middleM);
    if (!isBackwards) search(middle, high, middleM, highM);
  }

  search(0, points.length - 1, awayM(0), awayM(points.length - 1));
}

function isStraight(from: RoutePoint, to: RoutePoint): boolean {
  return (to.pathM - from.pathM) ** 2 - distanceM(from, to) ** 2 <= (2 * STRAIGHT_M) ** 2;
}

/** `share` is 0 at the start of the piece and 1 at its end. */
function closestOn(from: RoutePoint, to: RoutePoint, at: LatLon): Pass & { share: number } {
  const { eastM, northM } = offsetM(from, to);
  const rider = offsetM(from, at);
  const projected = (rider.eastM * eastM + rider.northM * northM) / (eastM ** 2 + northM ** 2 || 1);
  const share = clamp(projected, 0, 1);
  return {
    share,
    alongM: from.alongM + share * (to.alongM - from.alongM),
    awayM: distanceM(at, displace(from, share * eastM, share * northM)),
  };
}

export function distanceToLineM(line: RouteLine, at: LatLon): number {
  let bestM = Infinity;
  searchLine(line, at, {
    order: 'nearest',
    wants: (leastM) => Math.max(0, leastM) * (1 + DISTANCE_SLACK) + 1 < bestM,
    visit: (from, to) => void (bestM = Math.min(bestM, closestOn(from, to, at).awayM)),
  });
  return bestM;
}

/** The passes within `reachM`. Where there are too many, those from `firstFromM` on come first. */
export function passesNear(
  line: RouteLine,
  at: LatLon,
  reachM: number,
  firstFromM: number,
): Pass[] {
  const passes: Pass[] = [];
  let before: { endM: number; wasClosing: boolean } | undefined;

  function visit(from: RoutePoint, to: RoutePoint): void {
    const pass = closestOn(from, to, at);
    if (pass.awayM > reachM || from.pathM === to.pathM) return;
    const joined = before?.endM === from.pathM ? before : undefined;
    if (joined?.wasClosing) passes[passes.length - 1] = pass;
    else if (!joined || pass.share > 0) passes.push(pass);
    before = { endM: to.pathM, wasClosing: pass.share === 1 };
  }

  function collect(fromM: number, toM: number): void {
    searchLine(line, at, {
      order: 'route',
      wants: (leastM, from, to) =>
        leastM <= reachM && passes.length < MAX_PASSES && to.alongM >= fromM && from.alongM < toM,
      visit,
    });
  }

  collect(firstFromM, Infinity);
  collect(0, firstFromM);
  return passes;
}
