import { seededChance } from '../../../../dev/town/chance';
import { splitBySegment } from '../../track';
import { createRide, readRide, startRide } from '../ride';
import type { Fix } from '../types';
import { at, expectNear, later, moved, outside, play, road, RULES, wandering } from './riding';

const RATES: [string, number[]][] = [
  ['once a second', [1]],
  ['twice a second', [0.5]],
  ['every 5 s', [5]],
  ['at odd moments', [1, 0.2, 2.7, 1.1, 4, 0.6]],
];

const RECEIVERS: [string, (fix: Fix) => Fix][] = [
  ['its speed', (fix) => fix],
  ['no speed', (fix) => ({ ...fix, speedMs: null })],
  ['a speed of exactly 0', (fix) => ({ ...fix, speedMs: 0 })],
];

describe.each(RECEIVERS)('a receiver that reports %s', (_, receive) => {
  describe.each(RATES)('%s', (_rate, everyS) => {
    test('measures 1 km in 4 minutes, and stores every fix', () => {
      const fixes = road([[240, 15]], everyS).map(receive);
      const { totals, points, last, beeps } = play(fixes);
      expectNear(totals.distanceM, 1000, 4);
      expectNear(totals.movingTimeS, 240, 1);
      expect(totals.elapsedTimeS).toBe(240);
      expectNear(totals.avgSpeedMs * 3.6, 15, 0.05);
      expectNear(totals.maxSpeedMs * 3.6, 15, 0.05);
      expectNear(last.speed.value, 15 / 3.6, 0.01);
      expect(points).toHaveLength(fixes.length);
      expect(beeps).toEqual([]);
    });

    test('leaves a red light out of moving time but not elapsed time', () => {
      const { totals } = play(
        road(
          [
            [60, 18],
            [5, 18, 0],
            [60, 0],
            [5, 0, 18],
            [60, 18],
          ],
          everyS,
        ).map(receive),
      );
      expectNear(totals.distanceM, 625, 4);
      expectNear(totals.movingTimeS, 128, 4);
      expect(totals.elapsedTimeS).toBe(190);
    });
  });

  test.each([1, 2, 3, 4, 5])('counts nothing while wandering within 4 m (%i)', (seed) => {
    const chance = seededChance(seed + 10);
    const fixes = road([[300, 0]])
      .map(wandering(4, seed))
      .map((fix) => ({ ...fix, speedMs: 0.3 * chance(), altM: 97 + 6 * chance() }));
    const { totals, beeps, seen } = play(fixes.map(receive));
    expect(totals).toMatchObject({
      distanceM: 0,
      movingTimeS: 0,
      maxSpeedMs: 0,
      caloriesKcal: 0,
      elevGainM: 0,
    });
    expect(seen.filter(({ speed }) => speed.value)).toEqual([]);
    expect(beeps).toEqual([]);
  });

  test.each([1, 2, 3, 4, 5])('comes to rest though the position keeps wandering (%i)', (seed) => {
    const wander = wandering(4, seed);
    const fixes = road([
      [60, 18],
      [4, 18, 0],
      [300, 0],
    ]).map((fix, second) => (second > 64 ? wander(fix) : fix));
    const { totals } = play(fixes.map(receive));
    expectNear(totals.distanceM, 310, 15);
    expectNear(totals.movingTimeS, 64, 6);
  });

  test('ignores one fix 25 m to the side at 25 m/s', () => {
    const fixes = road([[90, 20]]);
    fixes[60] = { ...moved(fixes[60]!, 25), speedMs: 25 };
    const { totals, beeps } = play(fixes.map(receive));
    expect(totals.maxSpeedMs * 3.6).toBeLessThanOrEqual(22);
    expectNear(totals.distanceM, 500, 10);
    expect(beeps).toEqual([]);
  });

  test('catches the top of a sprint from 25 to 55 km/h', () => {
    const { totals } = play(
      road([
        [30, 25],
        [15, 25, 55],
        [5, 55],
      ]).map(receive),
    );
    expectNear(totals.maxSpeedMs * 3.6, 55, 1);
  });

  test.each([0.01, 2, 8])('reads 0 within 3 s of braking to rest in %f s', (brakingS) => {
    const { last } = play(
      road([
        [60, 20],
        [brakingS, 20, 0],
        [2.9, 0],
      ]).map(receive),
    );
    expect(last.speed).toMatchObject({ value: 0, arrow: 'flat' });
  });

  test.each([1, 30, 90, 3600])('drops a first fix 2 km away and %i s old', (ageS) => {
    const ride = road([[240, 15]]);
    const fixes = [later(-ageS)(moved(ride[0]!, 2000)), ...ride].map(receive);
    for (const startS of [0, -ageS]) {
      const from = startRide(createRide(), at(startS));
      const { totals } = play(fixes, { from, clock: (fix) => Math.max(fix.epochMs, at(startS)) });
      expectNear(totals.distanceM, 1000, 10);
      expectNear(totals.maxSpeedMs * 3.6, 15, 1);
    }
  });

  test('counts a tunnel of 600 m and 120 s, in one segment', () => {
    const { seen, points } = play(
      road([[240, 18]])
        .filter(outside(60, 180))
        .map(receive),
    );
    expectNear(seen[61]!.totals.distanceM - seen[60]!.totals.distanceM, 600, 3);
    expect(seen[61]!.totals.movingTimeS - seen[60]!.totals.movingTimeS).toBe(120);
    expect(splitBySegment(points)).toHaveLength(1);
  });

  test('does not count a silent minute at a red light as moving', () => {
    const { totals } = play(
      road([
        [60, 18],
        [60, 0],
        [60, 18],
      ])
        .filter(outside(60, 121))
        .map(receive),
    );
    expectNear(totals.movingTimeS, 120, 2);
    expectNear(totals.distanceM, 600, 4);
  });

  test('adds distance, but no moving time, for pushing uphill at 0.6 m/s', () => {
    const { totals, last } = play(
      road([
        [20, 0],
        [200, 0.6 * 3.6],
      ]).map(receive),
    );
    expectNear(totals.distanceM, 120, 2);
    expect(totals.movingTimeS).toBe(0);
    expect(last.speed.value).toBe(0);
  });

  test('is not set off by a stray fix, or by a lasting shift, at a standstill', () => {
    const fixes = road([[120, 0]]).map((fix, second) =>
      moved(fix, second === 30 ? 29 : second > 60 ? 15 : 0),
    );
    expect(play(fixes.map(receive)).totals.distanceM).toBe(0);
  });
});

test('shows a rider who sets off their speed within 4 s', () => {
  const { last } = play(
    road([
      [30, 0],
      [4, 0, 14.4],
    ]),
  );
  expectNear(last.speed.value, 4, 0.5);
});

test('keeps up with a rider whose every fix only just passes', () => {
  const { totals } = play(road([[240, 15]]).map((fix) => ({ ...fix, accuracyM: 30 })));
  expectNear(totals.distanceM, 1000, 10);
  expect(totals.movingTimeS).toBe(240);
});

test('does not believe a run of wild speeds on poor fixes', () => {
  const fixes = road([[60, 20]]).map((fix, second) =>
    second > 30 && second <= 36 ? { ...fix, speedMs: 28, accuracyM: 25 } : fix,
  );
  expect(play(fixes).totals.maxSpeedMs * 3.6).toBeLessThanOrEqual(22);
});

test('shows dashes within 5 s when fixes cease, and keeps the clock running', () => {
  const { ride } = play(
    road([
      [60, 15],
      [10, 15, 25],
    ]),
  );
  expect(readRide(ride, RULES, at(74)).speed.arrow).toBe('up');
  const dash = { value: null, threshold: null, arrow: 'flat' };
  expect(readRide(ride, RULES, at(75))).toMatchObject({
    gps: 'lost',
    speed: dash,
    elevation: dash,
    gradientPct: null,
    position: { isStale: true },
    totals: { elapsedTimeS: 75 },
  });
});

describe('elevation', () => {
  const over = (seconds: number, altAt: (second: number) => number | null) =>
    play(road([[seconds, 18]]).map((fix, second) => ({ ...fix, altM: altAt(second) })));

  test.each([1, 2, 3])('gains at most 10 m from an hour of ±3 m noise (%i)', (seed) => {
    const chance = seededChance(seed);
    expect(over(3600, () => 97 + 6 * chance()).totals.elevGainM).toBeLessThanOrEqual(10);
  });

  test('gains 100 m from 200 rises of 0.5 m, on a gradient of 10%', () => {
    const { totals, last } = over(200, (second) => second * 0.5);
    expectNear(totals.elevGainM, 100, 1);
    expect(totals.elevLossM).toBe(0);
    expectNear(last.gradientPct, 10, 0.2);
  });

  test('counts both sides of a dip below sea level', () => {
    const { totals } = over(400, (second) => Math.abs(second - 200) * 0.2 - 30);
    expectNear(totals.elevLossM, 40, 1);
    expectNear(totals.elevGainM, 40, 1);
  });

  test.each([null, NaN, -9999])('becomes a dash once altitude has been %p for 5 s', (missing) => {
    const { seen, totals } = over(60, (second) => (second > 30 && second < 50 ? missing : 100));
    expect([34, 35, 50].map((second) => seen[second]!.elevation.value)).toEqual([100, null, 100]);
    expect(totals.elevGainM).toBe(0);
  });

  test('lets a poor first altitude settle before the rider sets off, and calls it no climb', () => {
    const fixes = road([
      [40, 0],
      [60, 0, 20],
    ]).map((fix, second) => ({ ...fix, altM: second < 5 ? 70 : 100 }));
    const { seen, totals } = play(fixes);
    expectNear(seen[40]!.elevation.value, 100, 0.5);
    expect(totals.elevGainM).toBe(0);
  });

  test('ignores one wild altitude', () => {
    const { totals, beeps } = over(120, (second) => (second === 90 ? 0 : 100));
    expect(totals).toMatchObject({ elevGainM: 0, elevLossM: 0 });
    expect(beeps).toEqual([]);
  });

  test.each<[string, (second: number) => number]>([
    ['passes', (second) => (second > 50 && second < 56 ? 60 : 100)],
    ['lasts', (second) => (second > 50 ? 100 : 60)],
    ['corrects the first readings', (second) => (second < 5 ? 0 : 100)],
  ])('counts no climb for a leap that %s', (_, altAt) => {
    const { totals, last } = over(120, altAt);
    expect(totals).toMatchObject({ elevGainM: 0, elevLossM: 0 });
    expect(last.elevation.value).toBe(100);
  });

  test('counts no climb for a leap at a red light', () => {
    const fixes = road([
      [60, 18],
      [60, 0],
      [60, 18],
    ]).map((fix, second) => ({ ...fix, altM: second < 90 ? 100 : 140 }));
    expect(play(fixes).last).toMatchObject({ elevation: { value: 140 }, totals: { elevGainM: 0 } });
  });

  test('counts a hill that was climbed while altitude was missing', () => {
    const { totals } = over(300, (second) => (second > 50 && second < 250 ? null : second / 4));
    expectNear(totals.elevGainM, 75, 2);
  });

  test('is frozen at a red light', () => {
    const fixes = road([
      [60, 18],
      [3, 18, 0],
      [60, 0],
    ]).map((fix, second) => ({ ...fix, altM: second < 70 ? 100 : 110 }));
    expect(play(fixes).last.elevation.value).toBe(100);
  });
});

test('holds the heading through a standstill, whatever course the receiver reports', () => {
  const fixes = road([
    [30, 18],
    [3, 18, 0],
    [9, 0],
  ]).map((fix, second) => ({
    ...fix,
    courseDeg: fix.speedMs ? 2 : [10, 250, -1][second % 3]!,
  }));
  const { seen, last } = play(fixes);
  expect(seen[0]!.position?.headingDeg).toBeNull();
  expect(seen[30]!.position?.headingDeg).toBe(2);
  expectNear(last.position?.headingDeg, 2, 2);
});

test('rides across the date line', () => {
  const fixes = road([[100, 18]]).map((fix, second) =>
    moved({ ...fix, lat: -16.8, lon: 179.998 }, 5 * second),
  );
  expectNear(play(fixes).totals.distanceM, 500, 3);
});

test('speed shows within 2 s of pulling away, before the position has left its error circle', () => {
  const fixes = road([
    [20, 0],
    [5, 0, 18],
  ]).map((fix) => ({ ...fix, accuracyM: 10 }));
  const { speed, totals } = play(fixes).seen[22];
  expect(speed.value).toBeGreaterThan(0.8);
  expect(totals.distanceM).toBe(0);
});

test('a still receiver whose false speed dies away shows none of it', () => {
  const falseSpeeds = [2.8, 1.5, 1.1, 0.9, 0.5];
  const fixes = road([[40, 0]]).map((fix, second) => ({
    ...fix,
    speedMs: falseSpeeds[second - 20] ?? 0,
  }));
  expect(play(fixes).seen.filter(({ speed }) => speed.value)).toEqual([]);
});
