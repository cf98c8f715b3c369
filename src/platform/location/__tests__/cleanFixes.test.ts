import type { LocationObjectCoords } from 'expo-location';
import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { BOTH_SYSTEMS, runOn } from '../../__tests__/fakeReactNative';
import { cleanFixes } from '../cleanFixes';
import { reading } from './fakeLocationSystem';

const clean = (coords: Partial<LocationObjectCoords>, feed: 'watch' | 'task' = 'task') =>
  cleanFixes([reading(1000, coords)], feed)[0];

afterEach(() => jest.restoreAllMocks());

describe('altitude', () => {
  it.each([
    ['android', 'watch'],
    ['android', 'task'],
    ['ios', 'task'],
  ] as const)('lowers an ellipsoid height from the %s %s to sea level', (os, feed) => {
    runOn(os);
    expect(clean({ altitude: 80 }, feed)?.altM).toBeCloseTo(40.4, 0);
  });

  it('leaves the sea-level height of the iOS watch unchanged, so Start brings no step', () => {
    runOn('ios');
    expect(clean({ altitude: 40.4 }, 'watch')?.altM).toBe(40.4);
  });

  it('raises the height where the sea lies below the ellipsoid', () => {
    const newYork = { latitude: 40.7, longitude: -74, altitude: -23 };
    expect(clean(newYork)?.altM).toBeCloseTo(10, 0);
  });

  it('corrects by no more than the geoid departs, anywhere on Earth', () => {
    // To the centimetre, and biased towards the poles, the date line and zero.
    const degrees = (limit: number) =>
      fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map((steps) => steps / 1e7);
    fc.assert(
      fc.property(degrees(90), degrees(180), (latitude, longitude) => {
        expect(Math.abs(clean({ latitude, longitude })!.altM! - 80)).toBeLessThan(108);
      }),
      { seed: 96, numRuns: 1000 },
    );
  });

  it('still matches what the installed expo-location sends on iOS', () => {
    const source = (file: string) => readFileSync(`node_modules/expo-location/ios/${file}`, 'utf8');
    expect(source('LocationUtils.swift')).toContain('"altitude": location.altitude');
    expect(source('EXLocation.m')).toContain('@"altitude": @(location.ellipsoidalAltitude)');
  });
});

describe('unknown values', () => {
  it("reads Android's zeros as no altitude and no course, and passes its zero speed on", () => {
    runOn('android');
    const zeros = { altitude: 0, altitudeAccuracy: 0, heading: 0, speed: 0 };
    expect(clean(zeros)).toMatchObject({ altM: null, courseDeg: null, speedMs: 0 });
  });

  it('keeps an Android altitude that comes with no accuracy, and a measured zero', () => {
    runOn('android');
    expect(clean({ altitudeAccuracy: 0 })?.altM).toBeCloseTo(40.4, 0);
    expect(clean({ altitude: 0 })?.altM).toBeCloseTo(-39.6, 0);
  });

  it("reads iOS's negative numbers as unknown, and its zero course as north", () => {
    runOn('ios');
    const negatives = { altitudeAccuracy: -1, heading: -1, speed: -1 };
    expect(clean(negatives)).toMatchObject({ altM: null, courseDeg: null, speedMs: null });
    expect(clean({ heading: 0 })?.courseDeg).toBe(0);
  });

  it.each([0, -1, null])('drops a position whose accuracy is %s', (accuracy) => {
    expect(clean({ accuracy, latitude: -180, longitude: -180 })).toBeUndefined();
  });

  it('keeps a poor position, so that the rider can be told the signal is weak', () => {
    expect(clean({ accuracy: 2000 })?.accuracyM).toBe(2000);
  });
});

it.each(BOTH_SYSTEMS)('orders a batch on %s, with one fix for each whole millisecond', (os) => {
  runOn(os);
  const batch = [3000.4, 1000, 2000, 1000, 3000.4].map((timestamp) => reading(timestamp));
  expect(cleanFixes(batch, 'task').map((fix) => fix.epochMs)).toEqual([1000, 2000, 3000]);
});
