import { splitBySegment } from '../../track';
import type { Fix } from '../types';
import { at, expectNear, moved, outside, play, road, wandering, type Stretch } from './riding';

const stating =
  (accuracyM: number) =>
  (fix: Fix): Fix => ({ ...fix, accuracyM });

const guessed = (fix: Fix): Fix => ({ ...fix, accuracyM: 20, speedMs: 0 });

describe('ten red lights', () => {
  const block: Stretch[] = [
    [5, 0, 22],
    [50, 22],
    [5, 22, 0],
    [30, 0],
  ];
  const fixes = road(Array<Stretch[]>(10).fill(block).flat());

  test.each([5, 15, 30])(
    'are not moving time when the receiver says 0 and wanders (%i m)',
    (accuracyM) => {
      const wander = wandering(1, 1);
      const waits = fixes.map((fix) => (fix.speedMs ? fix : wander(fix)));
      expectNear(play(waits.map(stating(accuracyM))).totals.movingTimeS, 590, 20);
    },
  );

  test.each([20, 30])('lose no pulling away on fixes that state %i m', (accuracyM) => {
    expectNear(play(fixes.map(stating(accuracyM))).totals.movingTimeS, 590, 5);
  });
});

test('hops between Wi-Fi positions in a café count for nothing', () => {
  const fixes = road([
    [60, 18],
    [900, 0],
    [60, 18],
  ]).flatMap((fix, second) => {
    if (second < 70 || second > 950) return fix;
    return second % 10 ? [] : guessed(moved(fix, second % 200 < 30 ? 70 : 0));
  });
  const { totals } = play(fixes);
  expectNear(totals.distanceM, 600, 5);
  expectNear(totals.movingTimeS, 120, 3);
});

test.each([
  [300, 20],
  [1000, 50],
  [2000, 90],
])('guesses %i m away before a lock that takes %i s add no distance', (offM, lockS) => {
  const fixes = road([
    [lockS, 0],
    [240, 15],
  ])
    .filter(outside(2, lockS))
    .map((fix, index) => (index < 3 ? guessed(moved(fix, offM)) : fix));
  expectNear(play(fixes).totals.distanceM, 1000, 5);
});

test('a ride with a fix every 30 s keeps its first step', () => {
  expectNear(play(road([[240, 15]], [30])).totals.distanceM, 1000, 5);
});

test.each([0, 60, 150])('a guess %i m off at the exit of a tunnel adds no distance', (offM) => {
  const fixes = road([[240, 18]])
    .map((fix, second) => (second === 180 ? guessed(moved(fix, 0, offM)) : fix))
    .filter(outside(60, 180));
  const { totals } = play(fixes);
  expectNear(totals.distanceM, 1200, 5);
  expectNear(totals.movingTimeS, 240, 2);
});

test('a ride with no signal from one rest to the next is moving time', () => {
  const fixes = road([
    [60, 18],
    [20, 0],
    [300, 18],
    [1800, 0],
  ]).filter(outside(70, 2170));
  const { totals } = play(fixes);
  expectNear(totals.distanceM, 1800, 5);
  expectNear(totals.movingTimeS, 360, 5);
});

test.each<[string, (fix: Fix) => Fix]>([
  ['a good fix', (fix) => fix],
  ['a guess', guessed],
])('a signal lost at a red light and regained with %s stores no false standstill', (_, receive) => {
  const fixes = road([
    [60, 18],
    [20, 0],
    [160, 18],
  ])
    .map((fix, second) => ({ ...fix, altM: second < 200 ? 100 : 130 }))
    .map((fix, second) => (second === 200 ? receive(fix) : fix))
    .filter(outside(75, 200));
  const { points, totals } = play(fixes);
  const after = points.filter(({ epochMs }) => epochMs >= at(200));
  expect(after.filter(({ speedMs, altM }) => speedMs === 0 || (altM ?? 130) < 125)).toEqual([]);
  expectNear(after[1]!.speedMs, 5, 0.3);
  expectNear(totals.elevGainM, 30, 1);
});

test('a train with no signal is left out', () => {
  const fixes = road([
    [100, 18],
    [1200, 90],
    [100, 18],
  ]).filter(outside(100, 1301));
  const { totals, points } = play(fixes);
  expectNear(totals.distanceM, 1000, 15);
  expect(splitBySegment(points)).toHaveLength(2);
});

test('a tunnel entered fast and ridden slowly counts in full', () => {
  const fixes = road([
    [60, 45],
    [180, 18],
  ]).filter(outside(60, 180));
  expect(play(fixes).totals.movingTimeS).toBe(240);
});

test('a tunnel on a fast descent counts', () => {
  const fixes = road([
    [60, 45],
    [120, 60],
    [60, 45],
  ]).filter(outside(60, 181));
  expectNear(play(fixes).totals.distanceM, 3500, 5);
});

test.each([0.01, 0.2])('a receiver stuck at %f m/s is overruled by its positions', (speedMs) => {
  const { totals, last } = play(road([[240, 15]]).map((fix) => ({ ...fix, speedMs })));
  expectNear(totals.movingTimeS, 240, 10);
  expectNear(last.speed.value, 15 / 3.6, 0.05);
});

test.each([
  [5, 0.015],
  [10, 0.04],
])('laps of a 250 m track at %i m accuracy are within %f of their length', (accuracyM, share) => {
  const radiusM = 250 / (2 * Math.PI);
  const straight = road([[180, 40]]);
  const { lat, lon } = straight[0]!;
  const laps = straight.map((fix, second) => {
    const angle = (second * 40) / 3.6 / radiusM;
    return moved(
      { ...fix, lat, lon, accuracyM },
      radiusM * Math.sin(angle),
      radiusM * Math.cos(angle),
    );
  });
  expectNear(play(laps).totals.distanceM, 2000, 2000 * share);
});
