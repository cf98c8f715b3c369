import { distanceM, type LatLon } from '../geo';
import { fold } from './folding';
import type { Place, PlaceKind } from './place';

export interface Candidate extends Place {
  /** How well known the place is: near 0 for a shop, 0.5 for a town, 0.9 for a capital. */
  importance?: number;
}

const MAX_RESULTS = 5;

/** A long day's ride. Among places further off than this, being nearer is no merit. */
const REACH_M = 300_000;

const WELL_KNOWN = 0.5;

/** How far apart two entries of one name and kind may lie and still be one place. */
const SPREAD_M: Partial<Record<PlaceKind, number>> = {
  // Mapped both as a point and as a boundary.
  settlement: 5000,
  // Mapped piece by piece.
  road: 1000,
  waterside: 1000,
  station: 300,
  'bus-stop': 150,
};

const SAME_SPOT_M = 30;

/**
 * The best five of a server's matches, given in its order: those within reach by distance, then
 * the rest as they came. The best-known place always keeps a row.
 */
export function shortlist(candidates: readonly Candidate[], near?: LatLon): Place[] {
  const ranked = merged(near ? byDistance(candidates, near, REACH_M) : candidates);
  const best = ranked.slice(0, MAX_RESULTS);
  const fame = Math.max(WELL_KNOWN, ...ranked.map(({ importance = 0 }) => importance));
  const bestKnown = ranked.find(({ importance }) => importance === fame);
  if (bestKnown && !best.includes(bestKnown)) best.splice(-1, 1, bestKnown);
  return best.map(toPlace);
}

/** The nearest five, however well known the others are. */
export function nearest(candidates: readonly Candidate[], near: LatLon): Place[] {
  return merged(byDistance(candidates, near)).slice(0, MAX_RESULTS).map(toPlace);
}

/** Ties, and points beyond `reachM`, keep their order. */
export function byDistance<Point extends LatLon>(
  points: readonly Point[],
  from: LatLon,
  reachM = Infinity,
): Point[] {
  return points
    .map((point, index) => ({ point, index, awayM: Math.min(reachM, distanceM(from, point)) }))
    .sort((a, b) => a.awayM - b.awayM || a.index - b.index)
    .map(({ point }) => point);
}

export function isSamePlace(a: Place, b: Place): boolean {
  const spreadM = (a.kind && a.kind === b.kind && SPREAD_M[a.kind]) || SAME_SPOT_M;
  return fold(a.name) === fold(b.name) && distanceM(a, b) <= spreadM;
}

/** The first entry for a place stands for it, with the fame of its best-known entry. */
function merged(candidates: readonly Candidate[]): Candidate[] {
  const places: Candidate[] = [];
  for (const candidate of candidates) {
    const twin = places.find((place) => isSamePlace(place, candidate));
    if (twin) twin.importance = Math.max(twin.importance ?? 0, candidate.importance ?? 0);
    else places.push({ ...candidate });
  }
  return places;
}

function toPlace({ importance, ...place }: Candidate): Place {
  return place;
}
