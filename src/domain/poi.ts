import type { LatLon } from './geo';

export interface Poi extends LatLon {
  id: string;
  name: string;
  origin: 'longpress' | 'search' | 'here' | 'manual';
  isTarget: boolean;
  createdAt: string;
}

/** "POI n", one above the highest number in use. */
export function nextPoiName(pois: readonly Pick<Poi, 'name'>[]): string {
  const inUse = new Set(pois.map(({ name }) => Number(/^POI (\d+)$/i.exec(name)?.[1] ?? 0)));
  let next = 1;
  for (const number of inUse) {
    const isFollowable = Number.isSafeInteger(number + 1) && !inUse.has(number + 1);
    if (isFollowable) next = Math.max(next, number + 1);
  }
  return `POI ${next}`;
}
