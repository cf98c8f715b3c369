import { NO_TOTALS, splitBySegment } from '../../track';
import {
  checkpointOf,
  clockTimeOf,
  createRide,
  interruptRide,
  pauseRide,
  readRide,
  restoreRide,
  resumeRide,
  startRide,
  stopRide,
} from '../ride';
import type { Fix } from '../types';
import { at, expectNear, later, moved, play, road, RULES } from './riding';

const STEADY = road([[600, 18]]);

test('a command that the phase does not allow changes nothing', () => {
  const idle = createRide();
  const recording = startRide(idle, at(0));
  const paused = pauseRide(recording, at(1));
  for (const command of [pauseRide, resumeRide, stopRide]) expect(command(idle, at(2))).toBe(idle);
  for (const command of [startRide, resumeRide]) expect(command(recording, at(2))).toBe(recording);
  for (const command of [startRide, pauseRide]) expect(command(paused, at(2))).toBe(paused);
});

test('before Start the figures are live, but nothing is stored, counted or beeped', () => {
  const { last, points, beeps } = play(
    road([
      [60, 15],
      [10, 15, 20],
    ]),
    { from: createRide() },
  );
  expect(last).toMatchObject({
    gps: 'good',
    speed: { arrow: 'up' },
    elevation: { value: 100 },
    totals: NO_TOTALS,
  });
  expect([...points, ...beeps]).toEqual([]);
});

test('fixes stamped before Start are not recorded', () => {
  const { points, totals } = play(STEADY.slice(0, 31), {
    from: startRide(createRide(), at(20)),
    clock: () => at(30),
  });
  expect(points[0]?.epochMs).toBe(at(20));
  expectNear(totals.distanceM, 50, 1);
  expect(totals.movingTimeS).toBe(10);
});

test.each([
  ['with', STEADY.slice(101, 500)],
  ['without', STEADY.slice(101, 102)],
])('2 km travelled while paused, %s fixes, is left out', (_, whilePaused) => {
  const before = play(STEADY.slice(0, 101));
  const paused = play(whilePaused, { from: pauseRide(before.ride, at(100)) });
  const after = play(STEADY.slice(500), { from: resumeRide(paused.ride, at(500)) });
  expect(paused.points).toEqual([]);
  expectNear(after.totals.distanceM, 1000, 4);
  expect(after.totals).toMatchObject({ elapsedTimeS: 200, movingTimeS: 200 });
  expect(splitBySegment([...before.points, ...after.points])).toHaveLength(2);
});

test('riding on while paused is noticed, and walking is not', () => {
  const from = pauseRide(startRide(createRide(), at(0)), at(0));
  const riding = play(road([[30, 18]]), { from });
  expect([10, 30].map((second) => riding.seen[second]!.isRidingWhilePaused)).toEqual([false, true]);
  expect(readRide(resumeRide(riding.ride, at(30)), RULES, at(30)).isRidingWhilePaused).toBe(false);
  expect(play(road([[300, 5]]), { from }).last.isRidingWhilePaused).toBe(false);
});

test('totals outlast Stop until the next Start', () => {
  const { ride, totals } = play(STEADY.slice(0, 101));
  const stopped = play(STEADY.slice(101, 200), { from: stopRide(ride, at(100)) });
  expect(stopped.totals).toEqual(totals);
  expect(readRide(startRide(stopped.ride, at(200)), RULES, at(200)).totals).toEqual(NO_TOTALS);
});

test('the time that the app was dead is left out', () => {
  const { ride, points } = play(STEADY.slice(0, 101));
  const recovered = interruptRide(restoreRide(checkpointOf(ride, at(100)), points));
  expect(readRide(recovered, RULES, at(400))).toMatchObject({
    phase: 'paused',
    totals: { elapsedTimeS: 100 },
  });
  const { totals } = play(STEADY.slice(500), { from: resumeRide(recovered, at(500)) });
  expect(totals.elapsedTimeS).toBe(200);
  expectNear(totals.distanceM, 1000, 4);
});

test('a batch that comes late, and twice, gives the totals of live delivery and no beeps', () => {
  const fixes = road([
    [30, 15],
    [10, 15, 25],
    [20, 25],
  ]);
  const late = play([...fixes, ...fixes], {
    clock: (_, index) => at(index < fixes.length ? 90 : 94),
  });
  expect(late.totals).toEqual({ ...play(fixes).totals, elapsedTimeS: 94 });
  expect(late.beeps).toEqual([]);
});

test('a lasting jump opens a segment, and nothing is counted across it', () => {
  const { points, totals } = play(
    STEADY.slice(0, 201).map((fix, second) => moved(fix, second > 100 ? 5000 : 0)),
  );
  expect(splitBySegment(points)).toHaveLength(2);
  expectNear(totals.distanceM, 945, 5);
});

test.each<Partial<Fix>>([
  { lat: NaN },
  { lon: 181 },
  { epochMs: NaN },
  { accuracyM: NaN },
  { accuracyM: -1 },
])('a fix with %p is discarded', (fault) => {
  const fixes = STEADY.slice(0, 21).map((fix, second) =>
    second === 10 ? { ...fix, ...fault } : fix,
  );
  const { points, totals } = play(fixes, { clock: (_, second) => at(second) });
  expect(points).toHaveLength(20);
  expectNear(totals.distanceM, 100, 3);
});

test('the GPS state goes by what the receiver last said', () => {
  const accuracies = [2000, 5, 25, 5, 2000];
  const { seen, ride } = play(
    accuracies.map((accuracyM, second) => ({ ...STEADY[second]!, accuracyM })),
  );
  expect(seen.map(({ gps }) => gps)).toEqual(['weak', 'good', 'weak', 'good', 'weak']);
  expect(readRide(ride, RULES, at(9)).gps).toBe('lost');
});

test.each([1, 10])('the signal is unusable after 20 s of failing fixes %i s apart', (everyS) => {
  const { seen, ride } = play(
    road([[20, 18]], [everyS]).map((fix) => ({ ...fix, accuracyM: 2000 })),
  );
  expect(seen.findIndex(({ isSignalUnusable }) => isSignalUnusable)).toBe(20 / everyS);
  expect(play([STEADY[21]!], { from: ride }).last.isSignalUnusable).toBe(false);
  expect(readRide(ride, RULES, at(30)).isSignalUnusable).toBe(true);
  expect(readRide(ride, RULES, at(90)).isSignalUnusable).toBe(false);
});

test('a poor fix at each end of a tunnel is not an unusable signal', () => {
  const fixes = [0, 120].map((second) => ({ ...STEADY[second]!, accuracyM: 80 }));
  expect(play(fixes).last.isSignalUnusable).toBe(false);
});

test('a cached fix from an hour ago leaves the receiver searching', () => {
  const { last } = play([later(-3600)(STEADY[0]!)], { clock: () => at(0) });
  expect(last).toMatchObject({
    gps: 'searching',
    speed: { value: null },
    position: { isStale: true },
  });
});

describe('wrong clocks', () => {
  const surge = road([
    [60, 18],
    [10, 18, 36],
    [25, 36],
  ]);
  const clock = (_: Fix, second: number) => at(second);

  test.each([-619_315_200, -3600, -20, -7, 7, 20, 3600])(
    'timestamps %i s off the phone cost only seconds of the ride',
    (skewS) => {
      const fixes = surge.map(later(skewS));
      const { ride, totals, last, beeps } = play(fixes, { clock });
      expectNear(totals.distanceM, 625, 25);
      expect(last.gps).toBe('good');
      expect(beeps).toHaveLength(1);
      expect(clockTimeOf(ride, fixes[90]!, at(95))).toBe(at(90));
    },
  );

  test.each([0, 30])(
    'a timestamp years ahead at second %i is dropped, and recording goes on',
    (wildS) => {
      const fixes = surge.map((fix, second) => (second === wildS ? later(1e9)(fix) : fix));
      const { points, totals } = play(fixes, { clock });
      expect(points).toHaveLength(surge.length - 1);
      expectNear(totals.distanceM, 625, 10);
    },
  );

  test('a receiver whose clock alone falls back in mid-ride is followed within seconds', () => {
    const fixes = surge.map((fix, second) => (second > 30 ? later(-3600)(fix) : fix));
    expect(play(fixes, { clock }).points).toHaveLength(surge.length - 3);
  });

  test('a steady backlog that passes for a wrong clock loses nothing when it clears', () => {
    const delayed = play(surge, { clock: (_, second) => at(Math.min(second + 20, 95)) });
    expect(delayed.points).toEqual(play(surge).points);
  });

  test('a clock that is set back in mid-ride loses neither the ride nor its elapsed time', () => {
    const { points, totals } = play(
      surge.map((fix, second) => (second > 30 ? later(-3600)(fix) : fix)),
    );
    expect(points).toHaveLength(surge.length);
    expectNear(totals.distanceM, 625, 15);
    expectNear(totals.elapsedTimeS, 95, 1);
  });
});
