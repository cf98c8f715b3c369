import type { LatLon } from './geo';

export interface Poi extends LatLon {
  id: string;
  name: string;
  origin: 'longpress' | 'search' | 'here' | 'manual';
  isTarget: boolean;
  createdAt: string;
}

export const MAX_POI_NAME_LENGTH = 80;

/** One line of bounded length. Empty when the text holds no name. */
export function tidyPoiName(text: string): string {
  const line = text.replace(/[\s\u0000-\u001f\u200b]+/g, ' ').trim();
  return [...line].slice(0, MAX_POI_NAME_LENGTH).join('').trimEnd();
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
