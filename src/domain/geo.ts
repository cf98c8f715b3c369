import { getDistance, getGreatCircleBearing } from 'geolib';

export interface LatLon {
  lat: number;
  lon: number;
}

/** `west` is greater than `east` when the box crosses the date line. */
export interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

/** One degree of latitude on geolib's sphere. */
export const METRES_PER_DEGREE = (6_378_137 * Math.PI) / 180;

/** geolib rounds to whole metres by default, which loses 4% over steps of 4.17 m. */
const DISTANCE_RESOLUTION_M = 0.001;

export function isOnEarth({ lat, lon }: LatLon): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}

/** Haversine distance. */
export function distanceM(from: LatLon, to: LatLon): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_M);
}

/** Initial great-circle bearing, clockwise from north. */
export function bearingDeg(from: LatLon, to: LatLon): number {
  return getGreatCircleBearing(from, to);
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Folds an angle into [-180, 180): a longitude, or the short way round a turn. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.floor((degrees + 180) / 360);
}

/** Metres on a flat map around `origin`. Good for a few kilometres, the date line included. */
export function offsetM(origin: LatLon, point: LatLon): { eastM: number; northM: number } {
  return {
    eastM: wrapDegrees(point.lon - origin.lon) * metresPerDegreeLon(origin.lat),
    northM: (point.lat - origin.lat) * METRES_PER_DEGREE,
  };
}

/** The inverse of `offsetM`. */
export function displace(origin: LatLon, eastM: number, northM: number): LatLon {
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lon: wrapDegrees(origin.lon + eastM / metresPerDegreeLon(origin.lat)),
  };
}

function metresPerDegreeLon(lat: number): number {
  return METRES_PER_DEGREE * Math.cos(toRadians(lat));
}
