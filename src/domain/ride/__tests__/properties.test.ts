import fc from 'fast-check';
import { seededChance } from '../../../../dev/town/chance';
import type { RidePoint } from '../../track';
import {
  checkpointOf,
  createRide,
  HISTORY_S,
  pauseRide,
  readRide,
  restoreRide,
  resumeRide,
  startRide,
  stepRide,
} from '../ride';
import { extendHistory, NO_HISTORY, rollingAverage } from '../rollingAverage';
import type { Fix, Measure, Trend } from '../types';
import { lengthM, moved, play, road, RULES, START_MS, wandering, type Stretch } from './riding';

const RUNS = { seed: 3, numRuns: 60 };
const MEASURES: Measure[] = ['speed', 'elevation'];

const kmh = fc.oneof(
  fc.constant(0),
  fc.integer({ min: 1, max: 60 }),
  fc.integer({ min: 14, max: 24 }),
);
const stretch: fc.Arbitrary<Stretch> = fc.tuple(fc.integer({ min: 2, max: 40 }), kmh, kmh);

/** Noise on everything, and now and then each fault that a receiver is known for. */
function roughen(fixes: Fix[], seed: number): Fix[] {
  const chance = seededChance(seed);
  const faults: ((fix: Fix) => Fix[])[] = [
    () => [],
    (fix) => [fix, fix],
    (fix) => [moved(fix, 300)],
    (fix) => [{ ...fix, accuracyM: 80 * chance() }],
    (fix) => [{ ...fix, accuracyM: 0 }],
    (fix) => [{ ...fix, speedMs: 40 * chance() - 1 }],
    (fix) => [{ ...fix, speedMs: null, altM: null }],
  ];
  return fixes.map(wandering(1.5, seed + 1)).flatMap((fix, index) => {
    const hilly = { ...fix, altM: 15 * Math.sin((fix.epochMs - START_MS) / 20_000) + chance() };
    return (index > 0 && faults[Math.floor(chance() * 100)]?.(hilly)) || hilly;
  });
}

const rides = fc
  .record({
    stretches: fc.array(stretch, { minLength: 4, maxLength: 14 }),
    everyS: fc.constantFrom(
      [1],
      [1],
      [0.5],
      [5],
      [1, 0.3, 2.2],
      [...Array<number>(40).fill(1), 70],
    ),
    seed: fc.nat(1000),
    thresholdWindowS: fc.integer({ min: 10, max: 120 }),
  })
  .map(({ stretches, everyS, seed, thresholdWindowS }) => ({
    fixes: roughen(road(stretches, everyS), seed),
    rules: { ...RULES, thresholdWindowS },
  }));

test('a fix is stored exactly when it is within 30 m of accuracy and 30 m/s of the last', () => {
  const nearLimit = fc.oneof(fc.constantFrom(29.99, 30, 30.01), fc.integer({ min: 1, max: 90 }));
  const before = play(road([[20, 18]]));
  const gates = fc.property(
    nearLimit,
    nearLimit,
    fc.integer({ min: -2, max: 9 }),
    (accuracyM, jumpSpeedMs, stepS) => {
      const last = road([[20, 18]]).at(-1)!;
      const fix = {
        ...moved(last, 0, jumpSpeedMs * stepS),
        accuracyM,
        epochMs: last.epochMs + stepS * 1000,
      };
      const { points } = play([fix], { from: before.ride });
      expect(points).toHaveLength(stepS > 0 && accuracyM <= 30 && jumpSpeedMs <= 30 ? 1 : 0);
    },
  );
  fc.assert(gates, { ...RUNS, numRuns: 400 });
});

test('across a pause, distance is the sum of the stored points and calories of the burns', () => {
  const adds = fc.property(rides, fc.nat(), fc.nat(20), ({ fixes, rules }, cut, skipped) => {
    const first = play(fixes.slice(0, 1 + (cut % fixes.length)), { rules });
    const rest = fixes.slice(first.steps.length + skipped);
    fc.pre(rest.length > 0);
    const from = resumeRide(pauseRide(first.ride, first.steps.at(-1)!.nowMs), rest[0]!.epochMs);
    const { points, burns, totals } = play(rest, { from, rules });
    expect(totals.distanceM).toBe(lengthM([...first.points, ...points]));
    expect(totals.caloriesKcal).toBeCloseTo(
      [...first.burns, ...burns].reduce((sum, { kcal }) => sum + kcal, 0),
      6,
    );
    expect(totals.movingTimeS).toBeLessThanOrEqual(totals.elapsedTimeS + 1e-6);
    expect(Object.values(totals).filter((figure) => !(figure >= 0 && figure < Infinity))).toEqual(
      [],
    );
  });
  fc.assert(adds, RUNS);
});

test('the stored points hold what the rider saw, and give back the same threshold', () => {
  const agrees = fc.property(rides, ({ fixes, rules }) => {
    let history = NO_HISTORY;
    const stored = play(fixes, { rules }).steps.filter(({ point }) => point);
    const replayed = stored.map(({ point }) => {
      history = extendHistory(history, point!);
      return [point!.speedMs, point!.altM].map((value, index) => [
        value,
        value === null ? null : rollingAverage(history, MEASURES[index]!, rules.thresholdWindowS),
      ]);
    });
    expect(replayed).toEqual(
      stored.map(({ seen }) =>
        MEASURES.map((measure) => [seen[measure].value, seen[measure].threshold]),
      ),
    );
  });
  fc.assert(agrees, RUNS);
});

test.each<[Measure, number]>([
  ['speed', 0.3],
  ['elevation', 2],
])('the %s arrow is never more than 2 s behind a margin of %f', (measure, margin) => {
  function ruled({ value, threshold }: Trend) {
    const lead = value === null ? 0 : value - threshold!;
    return lead > margin ? 'up' : lead < -margin ? 'down' : 'flat';
  }
  const follows = fc.property(rides, ({ fixes, rules }) => {
    let dataSinceMs: number | null = null;
    let wrongSinceMs: number | null = null;
    let [segment, shown, longestWrongMs] = [0, 'flat', 0];
    for (const { seen, point, nowMs } of play(fixes, { rules }).steps) {
      if (!point) continue;
      if (point.segment !== segment) [segment, dataSinceMs] = [point.segment, null];
      if (seen[measure].value !== null) dataSinceMs ??= nowMs;
      const canPoint = seen.speed.value && nowMs - (dataSinceMs ?? nowMs) >= 5000;
      const { arrow } = seen[measure];
      if (arrow === (canPoint ? ruled(seen[measure]) : 'flat')) wrongSinceMs = null;
      else wrongSinceMs = canPoint && arrow === shown ? (wrongSinceMs ?? nowMs) : -Infinity;
      longestWrongMs = Math.max(longestWrongMs, nowMs - (wrongSinceMs ?? nowMs));
      shown = arrow;
    }
    expect(longestWrongMs).toBeLessThan(2000);
  });
  fc.assert(follows, RUNS);
});

test.each(MEASURES)('each %s beep marks a turn up or down, and at most one in 5 s', (measure) => {
  let heard = 0;
  const limits = fc.property(rides, ({ fixes, rules }) => {
    let lastMs = -Infinity;
    const stored = play(fixes, { rules }).steps.filter(({ point }) => point);
    stored.forEach(({ beeps, seen, nowMs }, index) => {
      for (const { direction } of beeps.filter((beep) => beep.measure === measure)) {
        expect(seen[measure].arrow).toBe(direction);
        expect(stored[index - 1]!.seen[measure].arrow).not.toBe(direction);
        expect(nowMs - lastMs).toBeGreaterThanOrEqual(5000);
        lastMs = nowMs;
        heard += 1;
      }
    });
  });
  fc.assert(limits, RUNS);
  expect(heard).toBeGreaterThan(30);
});

test('a ride restored before every fix is the same as one that never stopped', () => {
  const restores = fc.property(rides, ({ fixes, rules }) => {
    const unbroken = play(fixes, { rules });
    let checkpoint = checkpointOf(startRide(createRide(), START_MS), START_MS);
    let recent: RidePoint[] = [];
    const restored = fixes.map((fix) => {
      const { ride, point, burns, beeps } = stepRide(
        restoreRide(checkpoint, recent),
        fix,
        rules,
        fix.epochMs,
      );
      checkpoint = checkpointOf(ride, fix.epochMs);
      if (point)
        recent = [...recent, point].filter(
          ({ epochMs }) => point.epochMs - epochMs <= HISTORY_S * 1000,
        );
      return JSON.stringify([point, burns, beeps, readRide(ride, rules, fix.epochMs)]);
    });
    expect(restored).toEqual(
      unbroken.steps.map(({ point, burns, beeps, seen }) =>
        JSON.stringify([point, burns, beeps, seen]),
      ),
    );
  });
  fc.assert(restores, { ...RUNS, numRuns: 20 });
});

test('a step leaves the ride that it was given untouched', () => {
  const { steps } = play(
    roughen(
      road([
        [30, 15],
        [30, 15, 0],
        [30, 0, 30],
      ]),
      1,
    ),
  );
  const { ride } = steps[40]!;
  const before = JSON.stringify(ride);
  play(road([[90, 15]]).slice(45), { from: ride });
  expect(JSON.stringify(ride)).toBe(before);
});

test('a ride is no bigger after an hour than after five minutes, and its checkpoint is small', () => {
  const { steps, ride } = play(roughen(road([[3600, 20]]), 2));
  expect(JSON.stringify(ride).length).toBeLessThan(1.2 * JSON.stringify(steps[300]!.ride).length);
  expect(checkpointOf(ride, steps.at(-1)!.nowMs).length).toBeLessThan(3000);
});
