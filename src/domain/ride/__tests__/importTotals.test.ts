import fc from 'fast-check';
import { NO_TOTALS, type TrackPoint } from '../../track';
import { createImportTotals } from '../importTotals';
import type { Fix } from '../types';
import { expectNear, later, moved, outside, play, road } from './riding';

function sum(points: readonly TrackPoint[]) {
  const { add, totals } = createImportTotals();
  points.forEach(add);
  return totals();
}

const inSegment =
  (segment: number) =>
  (fix: Fix): TrackPoint => ({ ...fix, segment });

/** 1 km at 18 km/h, climbing 50 m. */
const HILL = road([[200, 18]]).map((fix, second) => ({ ...fix, altM: second / 4 }));

test('no points, or one, add up to nothing', () => {
  expect(sum([])).toEqual(NO_TOTALS);
  expect(sum(HILL.slice(0, 1).map(inSegment(0)))).toEqual(NO_TOTALS);
});

test('a recorded ride imports to its own figures, but earns no calories', () => {
  const fixes = road([
    [100, 15, 30],
    [10, 30, 0],
    [40, 0],
    [100, 10, 20],
  ]);
  const { points, totals } = play(fixes.map((fix) => ({ ...fix, altM: (fix.lat - 52) * 5000 })));
  const imported = sum(points);
  expect(imported).toMatchObject({
    distanceM: totals.distanceM,
    elapsedTimeS: 250,
    caloriesKcal: 0,
  });
  expectNear(imported.movingTimeS, totals.movingTimeS, 5);
  expectNear(imported.maxSpeedMs, totals.maxSpeedMs, 0.2);
  expectNear(imported.elevGainM, totals.elevGainM, 1);
});

test('nothing is counted between segments', () => {
  const second = HILL.map((fix) => later(3600)(moved(fix, 9000)));
  const totals = sum([...HILL.map(inSegment(0)), ...second.map(inSegment(1))]);
  expect(totals).toMatchObject({
    distanceM: expect.closeTo(2000),
    elapsedTimeS: 400,
    movingTimeS: 400,
    elevLossM: 0,
  });
  expectNear(totals.elevGainM, 100, 1);
});

test('an untimed route has distance and climb, but no time or speed', () => {
  const route = HILL.filter((_, second) => second % 20 === 0).map((fix) => ({
    ...fix,
    segment: 0,
    epochMs: null,
  }));
  const { elevGainM, ...rest } = sum(route);
  expect({ ...rest, elevGainM: 0 }).toEqual({ ...NO_TOTALS, distanceM: expect.closeTo(1000) });
  expectNear(elevGainM, 50, 1.5);
});

test('two points have their own speed as the maximum', () => {
  const totals = sum([HILL[0]!, HILL[200]!].map(inSegment(0)));
  expect(totals).toMatchObject({ avgSpeedMs: expect.closeTo(5), maxSpeedMs: expect.closeTo(5) });
});

test('a rest with the recorder off is elapsed time but not moving time', () => {
  const totals = sum(
    road([
      [100, 18],
      [600, 0],
      [100, 18],
    ])
      .filter(outside(100, 701))
      .map(inSegment(0)),
  );
  expect(totals.elapsedTimeS).toBe(800);
  expectNear(totals.movingTimeS, 200, 2);
});

test('a wild position adds its distance, but sets no speed record', () => {
  const totals = sum(
    HILL.map((fix, second) => moved(fix, second === 100 ? 500 : 0)).map(inSegment(0)),
  );
  expectNear(totals.distanceM, 1990, 1);
  expectNear(totals.maxSpeedMs, 5, 0.1);
});

test.each<[string, (epochMs: number, second: number) => number | null]>([
  ['are missing from most points', (epochMs, second) => (second % 10 ? null : epochMs)],
  ['repeat', (epochMs, second) => epochMs - (second % 4) * 1000],
  ['fall back to 1970 once', (epochMs, second) => (second === 100 ? 0 : epochMs)],
  ['fall back an hour once', (epochMs, second) => epochMs - (second === 100 ? 3_600_000 : 0)],
  ['fall back an hour for good', (epochMs, second) => epochMs - (second > 100 ? 3_600_000 : 0)],
  ['leap an hour ahead once', (epochMs, second) => epochMs + (second === 100 ? 3_600_000 : 0)],
])('times that %s leave duration and speed right', (_, stamp) => {
  const totals = sum(
    HILL.map((fix, second) => ({ ...fix, segment: 0, epochMs: stamp(fix.epochMs, second) })),
  );
  expectNear(totals.elapsedTimeS, 200, 3);
  expectNear(totals.avgSpeedMs, 5, 0.1);
  expectNear(totals.maxSpeedMs, 5, 0.1);
});

test('a planned route whose times are 1 ms apart is untimed', () => {
  const route = HILL.map(inSegment(0));
  expect(sum(route.map((point, index) => ({ ...point, epochMs: index })))).toEqual(
    sum(route.map((point) => ({ ...point, epochMs: null }))),
  );
});

test('the average is distance over moving time and never above the maximum, however slow or sparse', () => {
  const kmh = fc.constantFrom(0, 1, 2.5, 4, 20);
  const stretch = fc.tuple(fc.integer({ min: 10, max: 300 }), kmh);
  const stretches = fc.array(stretch, { minLength: 1, maxLength: 5 });
  const holds = fc.property(stretches, fc.constantFrom(1, 10, 60), (legs, everyS) => {
    const totals = sum(road(legs, [everyS]).map(inSegment(0)));
    fc.pre(totals.movingTimeS > 0);
    expect(totals.avgSpeedMs).toBeCloseTo(totals.distanceM / totals.movingTimeS);
    expect(totals.avgSpeedMs).toBeLessThanOrEqual(totals.maxSpeedMs);
    expect(totals.movingTimeS).toBeLessThanOrEqual(totals.elapsedTimeS + 1e-6);
  });
  fc.assert(holds, { seed: 3, numRuns: 200 });
});

test('any points at all give finite, non-negative totals', () => {
  const within = (max: number) => fc.double({ min: -max, max, noNaN: true });
  const point = fc.record({
    lat: within(90),
    lon: within(180),
    segment: fc.nat(1),
    altM: fc.option(fc.double()),
    speedMs: fc.option(fc.double()),
    accuracyM: fc.constant(null),
    epochMs: fc.option(fc.oneof(fc.nat(20_000), fc.maxSafeInteger())),
  });
  const isSane = fc.property(fc.array(point), (points) =>
    Object.values(sum(points)).every((figure) => figure >= 0 && figure < Infinity),
  );
  fc.assert(isSane, { seed: 3, numRuns: 500 });
});
