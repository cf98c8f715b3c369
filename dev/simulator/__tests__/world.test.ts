import { createCore } from '../../../src/services/core';
import { createTestPhone } from '../../rig/testPhone';
import { createSimulatedClock } from '../../standIns/clock';
import { createSimulatedLocation } from '../../standIns/location';
import { remember } from '../memory';
import { createSimulator } from '../state';
import { runWorld } from '../world';

beforeEach(() => {
  jest.useFakeTimers();
  const kept = new Map<string, string>();
  Object.assign(globalThis, {
    document: { hidden: false },
    localStorage: { getItem: kept.get.bind(kept), setItem: kept.set.bind(kept) },
  });
});

afterEach(() => jest.clearAllTimers());

async function openPage(query: string, usedPhone?: Awaited<ReturnType<typeof createTestPhone>>) {
  jest.clearAllTimers();
  const phone = usedPhone ?? (await createTestPhone());
  const params = new URLSearchParams(`permission=granted&${query}`);
  const simulator = createSimulator(params);
  const location = createSimulatedLocation(simulator);
  const clock = createSimulatedClock(simulator, params.get('clock'));
  const { recorder, lifecycle, settings } = createCore({ ...phone.newProcess(), location, clock });
  await lifecycle.openScreen();
  await settings.update({ speedBeep: true });
  void runWorld(simulator, location.receive, recorder);
  await wait(3);
  return { phone, simulator, clock, recorder, live: recorder.live.getState };
}

const wait = (realS: number) => jest.advanceTimersByTimeAsync(realS * 1000);

test('the rider waits for Start, rides a kilometre in four minutes, and comes to rest', async () => {
  const { simulator, recorder, live } = await openPage('ride=km&rate=60');
  expect(simulator.getState().progress).toBe('Waiting');
  expect(live()).toMatchObject({ gps: 'good', speed: { value: 0 } });

  await recorder.start();
  await wait(3.9);
  expect(simulator.getState().progress).toBe('Riding');
  await wait(0.4);
  expect(simulator.getState().progress).toBe('Finished');
  expect(live().speed.value).toBe(0);
  expect(live().totals.distanceM / 1000).toBeCloseTo(1, 2);
});

test('the ride from 15 to 20 km/h earns one beep, and none for setting off', async () => {
  const { phone, recorder, live } = await openPage('ride=surge&rate=10');
  await recorder.start();
  await wait(26);
  expect(live().speed.value).toBeCloseTo(20 / 3.6);
  expect(phone.beeps).toEqual([{ measure: 'speed', direction: 'up' }]);
});

test('both arrows move within the first minute in town', async () => {
  const { recorder } = await openPage('ride=town');
  const seen = new Set<string>();
  await recorder.start();
  recorder.live.subscribe(({ speed, elevation }) =>
    seen.add(`speed ${speed.arrow}`).add(`elevation ${elevation.arrow}`),
  );
  await wait(60);
  expect([...seen]).toEqual(expect.arrayContaining(['speed up', 'speed down', 'elevation up']));
});

test('the town loop loses the signal in its tunnel only, and goes round again', async () => {
  const { simulator, recorder, live } = await openPage('ride=town&rate=60');
  let losses = 0;
  recorder.live.subscribe((now, before) => {
    if (now.gps === 'lost' && before.gps !== 'lost') losses += 1;
  });
  await recorder.start();
  await wait(22);
  expect(losses).toBe(1);
  expect(simulator.getState().rideShare).toBeLessThan(0.2);
  expect(live().totals.distanceM).toBeGreaterThan(7000);
});

test('a killed app finds the clock no earlier and the rider where they were', async () => {
  const query = 'ride=km&rate=60&clock=2027-05-09T09:00Z';
  const before = await openPage(query);
  await before.recorder.start();
  await wait(2);
  const killedAtMs = before.clock.now();

  const after = await openPage(query.replace('rate=60', 'rate=1'), before.phone);
  expect(after.clock.now()).toBeGreaterThan(killedAtMs);
  expect(after.simulator.getState().progress).toBe('Waiting');
  await after.recorder.resume();
  await wait(125);
  expect(after.simulator.getState().progress).toBe('Finished');
  expect(after.live().totals.distanceM / 1000).toBeCloseTo(1, 1);
});

test("a recording's change of segment is Pause, then Resume", async () => {
  const rows = Array.from({ length: 42 }, (_, index) => {
    const segment = index > 20 ? 1 : 0;
    const second = index + 100 * segment;
    return `${new Date(second * 1000).toISOString()},${50 + second * 4.5e-5},8,5,${segment}`;
  });
  remember('recording', {
    name: 'a.csv',
    text: `time,lat,lon,speedMs,segment\n${rows.join('\n')}`,
  });
  const { recorder, live } = await openPage('ride=recording&rate=10');
  await recorder.start();
  await wait(6);
  expect(live().phase).toBe('paused');
  await wait(9);
  expect(live().phase).toBe('recording');
  expect(live().totals.distanceM).toBeCloseTo(200, -1);
});

test.each([
  ['weak', 'weak'],
  ['none', 'lost'],
] as const)('signal=%s shows as %s', async (signal, gps) => {
  const { simulator, live } = await openPage('rate=10');
  simulator.setState({ signal });
  await wait(3);
  expect(live().gps).toBe(gps);
});
