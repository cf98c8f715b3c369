import type { LocationObject, LocationObjectCoords } from 'expo-location';
import { Platform } from 'react-native';
import type { Fix } from '../../domain/ride/types';
import { loadGeoid } from './geoid';

/** The two ways in which expo-location delivers. */
export type Feed = 'watch' | 'task';

/**
 * Turns a delivery into fixes in time order, one for each instant. expo-location passes on what
 * each system uses for "unknown": zero on Android, and a negative number on iOS.
 */
export function cleanFixes(locations: LocationObject[], feed: Feed): Fix[] {
  return locations
    .flatMap((location) => toFix(location, feed) ?? [])
    .sort((a, b) => a.epochMs - b.epochMs)
    .filter((fix, index, sorted) => fix.epochMs !== sorted[index - 1]?.epochMs);
}

function toFix({ coords, timestamp }: LocationObject, feed: Feed): Fix | null {
  if (coords.accuracy === null || coords.accuracy <= 0) return null;
  const lacksCourse = Platform.OS === 'android' && coords.heading === 0;
  return {
    // iOS gives fractions of a millisecond.
    epochMs: Math.round(timestamp),
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    altM: seaLevelAltitudeM(coords, feed),
    // Android's zero may be a standstill or no reading; the ride logic asks the positions which.
    speedMs: unlessNegative(coords.speed),
    courseDeg: lacksCourse ? null : unlessNegative(coords.heading),
  };
}

function seaLevelAltitudeM(coords: LocationObjectCoords, feed: Feed): number | null {
  const { latitude, longitude, altitude } = coords;
  const errorM = coords.altitudeAccuracy ?? 0;
  if (altitude === null || errorM < 0 || (altitude === 0 && errorM === 0)) return null;
  // Only the iOS watch measures from sea level (LocationUtils.swift). The iOS task (EXLocation.m)
  // and all of Android measure from the WGS 84 ellipsoid, up to 100 m away.
  if (Platform.OS === 'ios' && feed === 'watch') return altitude;
  return loadGeoid().ellipsoidToEgm96(latitude, longitude, altitude);
}

function unlessNegative(value: number | null): number | null {
  return value !== null && value >= 0 ? value : null;
}
