import fc from 'fast-check';
import { createTestPhone, type TestPhone } from '../../../../dev/rig/testPhone';
import { createTestRider } from '../../../../dev/rig/testRider';
import { distanceM } from '../../../domain/geo';
import type { Fix } from '../../../domain/ride/types';
import type { Track, TrackPoint } from '../../../domain/track';
import { createCore } from '../../core';

const START = Date.UTC(2027, 4, 12, 8, 59);

beforeEach(() => jest.useFakeTimers({ now: START }));
afterEach(() => jest.clearAllTimers());

function variedFixes() {
  const rider = createTestRider();
  const legs = [
    { seconds: 20, kmh: 15 },
    { seconds: 15, kmh: 15, toKmh: 28, climbM: 6 },
    { seconds: 10, kmh: 28, toKmh: 0, headingDeg: 30 },
    { seconds: 5, kmh: 0 },
    { seconds: 30, kmh: 0, toKmh: 22, headingDeg: 90 },
  ];
  return legs.reduce<Fix[]>(
    (fixes, leg) => [...fixes, ...rider.ride(leg, START + fixes.length * 1000)],
    [],
  );
}

/** A process with no screen, as the system starts one to deliver fixes. */
async function launch(phone: TestPhone) {
  const core = createCore(phone.newProcess());
  await phone.deliver([]);
  return core;
}

async function startRide() {
  jest.setSystemTime(START);
  const phone = await createTestPhone({ isInFront: false });
  const core = await launch(phone);
  await core.settings.update({ speedBeep: true });
  await core.recorder.start();
  return { phone, ...core };
}

async function deliverLive(phone: TestPhone, fixes: Fix[]) {
  for (const fix of fixes) {
    jest.setSystemTime(fix.epochMs);
    await phone.deliver([fix]);
  }
}

async function stored({ sql }: TestPhone) {
  const [{ id, ...track }] = await sql.all<Track>('SELECT * FROM tracks');
  const points = await sql.all<TrackPoint & { time: string }>(
    'SELECT segment, lat, lon, altM, speedMs, time FROM track_points ORDER BY seq',
  );
  const [{ kcal }] = await sql.all<{ kcal: number }>(
    'SELECT total(kcal) AS kcal FROM calorie_records',
  );
  return { track, points, kcal };
}

function expectConsistent({ track, points, kcal }: Awaited<ReturnType<typeof stored>>) {
  const steps = points
    .slice(1)
    .map((point, i) => (point.segment === points[i].segment ? distanceM(points[i], point) : 0));
  expect(track.distanceM).toBeCloseTo(
    steps.reduce((sum, step) => sum + step, 0),
    2,
  );
  expect(track.pointCount).toBe(points.length);
  expect(new Set(points.map(({ time }) => time)).size).toBe(points.length);
  expect(kcal).toBeCloseTo(track.caloriesKcal, 6);
  expect(track.movingTimeS).toBeLessThanOrEqual(track.elapsedTimeS);
}

async function recordedLive() {
  const { phone } = await startRide();
  await deliverLive(phone, variedFixes());
  return { ...(await stored(phone)), beeps: phone.beeps };
}

test('a shuffled batch, delivered twice, stores what live delivery does, without a burst of beeps', async () => {
  const live = await recordedLive();
  const { phone } = await startRide();
  const [shuffled] = fc.sample(fc.shuffledSubarray(variedFixes(), { minLength: 80 }), {
    seed: 1,
    numRuns: 1,
  });
  jest.setSystemTime(START + 80_000);
  await Promise.all([phone.deliver(shuffled), phone.deliver(shuffled)]);

  const batched = await stored(phone);
  expectConsistent(batched);
  expect(batched).toMatchObject({ track: live.track, points: live.points });
  expect(live.beeps.length).toBeGreaterThan(1);
  expect(phone.beeps.length).toBeLessThanOrEqual(1);
});

test('a process relaunched for every fix records and beeps as one that lived throughout', async () => {
  const { beeps, ...live } = await recordedLive();
  const { phone } = await startRide();
  for (const fix of variedFixes()) {
    createCore(phone.newProcess());
    await deliverLive(phone, [fix]);
  }
  expect(await stored(phone)).toEqual(live);
  expect(phone.beeps).toEqual(beeps);
});

test.each([
  { deadS: 60, segments: 1, elapsedTimeS: 79 },
  { deadS: 61, segments: 2, elapsedTimeS: 19 },
])(
  'a relaunch $deadS s after the last fix gives $segments segment(s)',
  async ({ deadS, segments, elapsedTimeS }) => {
    const { phone } = await startRide();
    const fixes = createTestRider().ride({ seconds: 19 + deadS, kmh: 18 }, START);
    await deliverLive(phone, fixes.slice(0, 10));
    createCore(phone.newProcess());
    await deliverLive(phone, fixes.slice(-10));

    const { track, points } = await stored(phone);
    expect(points).toHaveLength(20);
    expect(new Set(points.map(({ segment }) => segment)).size).toBe(segments);
    expect(track).toMatchObject({ state: 'recording', elapsedTimeS });
  },
);

test.each([
  { afterFixes: 2, isRecovered: true, phase: 'paused' },
  { afterFixes: 30, isRecovered: false, phase: 'recording' },
])(
  'a screen that opens $afterFixes fixes after a relaunch finds the ride $phase, with every point',
  async ({ afterFixes, ...expected }) => {
    const { phone } = await startRide();
    const fixes = variedFixes();
    await deliverLive(phone, fixes.slice(0, 10));
    const { recorder, lifecycle } = await launch(phone);
    const observed: number[] = [];
    recorder.observe({
      clear() {},
      add: (points) => observed.push(...points.map(({ epochMs }) => epochMs)),
    });
    await deliverLive(phone, fixes.slice(10, 10 + afterFixes));

    await lifecycle.openScreen();
    await jest.advanceTimersByTimeAsync(1);
    expect(recorder.live.getState()).toMatchObject(expected);
    expect(observed).toEqual(fixes.slice(0, 10 + afterFixes).map(({ epochMs }) => epochMs));
  },
);

test('repeated commands that race a batch do no harm', async () => {
  const { phone, recorder } = await startRide();
  const fixes = variedFixes();
  jest.setSystemTime(START + 40_000);
  const [, , , , first, second] = await Promise.all([
    recorder.start(),
    recorder.take(fixes.slice(0, 40)),
    recorder.pause(),
    recorder.pause(),
    recorder.stop(),
    recorder.stop(),
    recorder.resume(),
  ]);
  await deliverLive(phone, fixes.slice(40));
  expect([first.kind, second.kind]).toEqual(['saved', 'no-ride']);
  const ride = await stored(phone);
  expectConsistent(ride);
  expect(ride.track).toMatchObject({
    state: 'saved',
    pointCount: 40,
    endedAt: ride.points[39].time,
  });
  expect(await phone.sql.all('SELECT * FROM ride_checkpoints')).toEqual([]);
});

test('a kill at any of 200 moments loses no committed point and counts nothing twice', async () => {
  const fixes = variedFixes();
  let killsInTransaction = 0;
  const moment = fc.record({
    statement: fc.integer({ min: 1, max: 90 }),
    batchSize: fc.integer({ min: 1, max: 3 }),
    isOpenedByRider: fc.boolean(),
  });

  const survives = fc.asyncProperty(moment, async ({ statement, batchSize, isOpenedByRider }) => {
    const { phone } = await startRide();
    let acknowledged = 0;
    let statements = 0;
    await new Promise<void>((killed) => {
      phone.beforeStatement = (text) => {
        if (++statements < statement) return undefined;
        if (!text.startsWith('BEGIN')) killsInTransaction += 1;
        killed();
        return new Promise(() => undefined);
      };
      void (async () => {
        for (; ; acknowledged += batchSize) {
          jest.setSystemTime(START + (acknowledged + batchSize) * 1000);
          await phone.deliver(fixes.slice(acknowledged, acknowledged + batchSize));
        }
      })();
    });

    phone.beforeStatement = () => undefined;
    const { recorder } = await launch(phone);
    const atKill = await stored(phone);
    expectConsistent(atKill);
    expect(atKill.points).toHaveLength(acknowledged);

    if (isOpenedByRider) await recorder.meetRider().then(recorder.resume);
    // The system delivers again what the dead process may already have stored.
    await phone.deliver(fixes.slice(0, acknowledged + batchSize));
    jest.setSystemTime(START + 80_000);
    await phone.deliver(fixes);
    await recorder.stop();

    const saved = await stored(phone);
    expectConsistent(saved);
    expect(saved.points.slice(0, acknowledged)).toEqual(atKill.points);
    expect(saved.track.elapsedTimeS).toBe(isOpenedByRider ? 80 - batchSize : 80);
    expect(saved.points.length).toBeGreaterThanOrEqual(isOpenedByRider ? 80 - batchSize : 80);
    phone.disk.close();
  });

  await fc.assert(survives, { seed: 2027, numRuns: 200 });
  expect(killsInTransaction).toBeGreaterThan(100);
});

test('the figures stay live behind a slow write, and fixes during a save do not reopen the ride', async () => {
  const { phone, recorder } = await startRide();
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  phone.beforeStatement = () => held;
  const deliver = (fixes: Fix[]) =>
    fixes.map((fix) => {
      jest.setSystemTime(fix.epochMs);
      return recorder.take([fix]);
    });

  const before = deliver(variedFixes().slice(0, 20));
  expect(recorder.live.getState()).toMatchObject({ gps: 'good', speed: { value: 15 / 3.6 } });
  const stopping = recorder.stop();
  await jest.advanceTimersByTimeAsync(0);
  const after = deliver(variedFixes().slice(20));
  release();
  await Promise.all([...before, stopping, ...after]);

  const saved = await stored(phone);
  expectConsistent(saved);
  expect(saved.track).toMatchObject({ state: 'saved', pointCount: 20, elapsedTimeS: 20 });
});

test('a drawing that throws costs no point', async () => {
  const { phone, recorder } = await startRide();
  recorder.observe({
    clear() {},
    add() {
      throw new Error('Broken drawing');
    },
  });
  jest.setSystemTime(START + 80_000);
  await expect(phone.deliver(variedFixes())).rejects.toThrow('Broken drawing');
  await jest.advanceTimersByTimeAsync(0);
  expect((await stored(phone)).points).toHaveLength(80);
});

test('an open ride whose checkpoint was dropped resumes from its totals, in a new segment', async () => {
  const { phone } = await startRide();
  await deliverLive(phone, variedFixes().slice(0, 40));
  const { track } = await stored(phone);
  await phone.sql.exec('DELETE FROM ride_checkpoints');

  const { recorder } = await launch(phone);
  await recorder.meetRider();
  expect(track).toMatchObject(recorder.live.getState().totals);
  await recorder.resume();
  await deliverLive(phone, variedFixes().slice(40));
  const resumed = await stored(phone);
  expectConsistent(resumed);
  expect(resumed.points.map(({ segment }) => segment).indexOf(1)).toBe(40);
});

describe.each([
  { queued: 'already stored', lastS: 10 },
  { queued: 'new', lastS: 11 },
])('a fix left queued at a kill, $queued,', ({ lastS }) => {
  const fixes = createTestRider().ride({ seconds: 610, kmh: 18 }, START);

  async function relaunchLate() {
    const { phone } = await startRide();
    await deliverLive(phone, fixes.slice(0, 10));
    jest.setSystemTime(START + 600_000);
    const { recorder } = await launch(phone);
    await phone.deliver([fixes[lastS - 1]]);
    return { phone, recorder };
  }

  test('adds no dead time to the ride that is offered', async () => {
    const { phone, recorder } = await relaunchLate();
    await recorder.meetRider();
    expect((await stored(phone)).track).toMatchObject({ state: 'paused', elapsedTimeS: lastS });
  });

  test('adds no dead time or distance to a ride that carries on', async () => {
    const { phone } = await relaunchLate();
    await deliverLive(phone, fixes.slice(-10));
    const { track } = await stored(phone);
    expect(track).toMatchObject({ state: 'recording', elapsedTimeS: lastS + 9 });
    expect(track.distanceM).toBeLessThan(100);
  });
});

test.each([
  { liveFixes: 0, isResumed: false },
  { liveFixes: 10, isResumed: false },
  { liveFixes: 10, isResumed: true },
])(
  'fixes taken before Pause and delivered after it are kept (%j)',
  async ({ liveFixes, isResumed }) => {
    const { phone, recorder } = await startRide();
    await deliverLive(phone, variedFixes().slice(0, liveFixes));
    jest.setSystemTime(START + 30_500);
    await recorder.pause();
    jest.setSystemTime(START + 70_500);
    if (isResumed) await recorder.resume();
    jest.setSystemTime(START + 80_000);
    await phone.deliver(variedFixes().slice(liveFixes));

    const ride = await stored(phone);
    expectConsistent(ride);
    expect(ride.points.map(({ segment }) => segment)).toEqual([
      ...Array<number>(30).fill(0),
      ...Array<number>(isResumed ? 10 : 0).fill(1),
    ]);
  },
);

test('a late batch during a save leaves the saved ride and the tiles in agreement', async () => {
  const { phone, recorder } = await startRide();
  await deliverLive(phone, variedFixes().slice(0, 10));
  jest.setSystemTime(START + 80_000);
  phone.beforeStatement = () => recorder.take(variedFixes());
  await recorder.stop();
  const saved = await stored(phone);
  expectConsistent(saved);
  expect(saved.track).toMatchObject(recorder.live.getState().totals);
});

test('a discarded ride leaves no time on the tiles', async () => {
  const { recorder } = await startRide();
  jest.setSystemTime(START + 30_000);
  expect(await recorder.stop()).toEqual({ kind: 'discarded' });
  expect(recorder.live.getState().totals.elapsedTimeS).toBe(0);
});
