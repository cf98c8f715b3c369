import fc from 'fast-check';
import { createTestRider } from '../../../../dev/rig/testRider';
import { createRide, pauseRide, readRide, resumeRide, startRide, stepRide } from '../../ride/ride';
import { DEFAULT_SETTINGS } from '../../settings';
import type { RidePoint } from '../../track';
import { createTrendLog } from '../trendLog';

function logOf(seconds: number, pointAt: (second: number) => Partial<RidePoint>) {
  const log = createTrendLog();
  for (let second = 0; second <= seconds; second++) {
    const plain = { lat: 0, lon: 0, segment: 0, accuracyM: 5, speedMs: 5, altM: 100 };
    log.add({ ...plain, epochMs: second * 1000, ...pointAt(second) });
  }
  return log;
}

test('the lines end at the very value and threshold that decide the arrow, for any window', () => {
  const anyLeg = fc.record({
    seconds: fc.integer({ min: 15, max: 150 }),
    toKmh: fc.integer({ min: 8, max: 40 }),
    climbM: fc.integer({ min: -8, max: 8 }),
    pausesFirst: fc.boolean(),
    thresholdWindowS: fc.integer({ min: 10, max: 120 }),
  });
  const agree = fc.property(fc.array(anyLeg, { minLength: 1, maxLength: 5 }), (legs) => {
    const rider = createTestRider();
    const log = createTrendLog();
    let nowMs = 1_800_000_000_000;
    let ride = startRide(createRide(), nowMs);
    let kmh = 20;
    for (const { pausesFirst, thresholdWindowS, ...leg } of legs) {
      const rules = { ...DEFAULT_SETTINGS, thresholdWindowS };
      if (pausesFirst) ride = resumeRide(pauseRide(ride, nowMs), nowMs);
      for (const fix of rider.ride({ ...leg, kmh }, nowMs)) {
        const step = stepRide(ride, fix, rules, (nowMs = fix.epochMs));
        ride = step.ride;
        if (step.point) log.add(step.point);
      }
      kmh = leg.toKmh;
      for (const measure of ['speed', 'elevation'] as const) {
        const { value, threshold } = readRide(ride, rules, nowMs)[measure];
        const { points } = log.read(measure, 'fiveMinutes', thresholdWindowS);
        expect(points.at(-1)).toMatchObject({ y: value, threshold });
      }
    }
  });
  fc.assert(agree, { seed: 4, numRuns: 25 });
});

test('a new window redraws the dashed line hours back', () => {
  const log = logOf(7200, (second) => ({ speedMs: second === 600 ? 17 : 5 }));
  const atTheSprint = (windowS: number) =>
    log.read('speed', 'wholeRide', windowS).points.find(({ x }) => x === 600);
  expect(atTheSprint(60)?.threshold).toBeCloseTo(5.2);
  expect(atTheSprint(10)?.threshold).toBeCloseTo(6.2);
});

test('an hour’s pause takes no room, and the average starts afresh after it', () => {
  const log = logOf(60, (second) =>
    second > 30 ? { segment: 1, speedMs: 9, epochMs: (3600 + second) * 1000 } : {},
  );
  expect(log.read('speed', 'wholeRide', 60).points.at(-1)).toEqual({
    x: 60,
    y: 9,
    segment: 1,
    threshold: 9,
  });
});

test('each span ends now, and is the whole ride until the ride outgrows it', () => {
  const log = logOf(1000, () => ({}));
  expect(log.read('speed', 'fiveMinutes', 60).xRange).toEqual({ min: 700, max: 1000 });
  expect(log.read('speed', 'halfHour', 60)).toEqual(log.read('speed', 'wholeRide', 60));
});

test('elevation that ceased long ago is not shown as recent', () => {
  const log = logOf(1000, (second) => (second > 100 ? { altM: null } : {}));
  expect(log.read('elevation', 'fiveMinutes', 60).points).toEqual([]);
  expect(log.read('elevation', 'wholeRide', 60).points.at(-1)?.x).toBe(100);
});
