import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import type { Core } from '../../src/services/core';
import { createRecorder } from '../../src/services/recorder/recorder';
import { pedal } from '../town/pedal';
import type { Spot } from '../town/plan';
import { OUTINGS, TOWN_LOOP } from '../town/routes';

const { commute, errand, hills, quays } = OUTINGS;
const homeward = commute.toReversed();

const DIARY: [daysAgo: number, hours: number, minutes: number, route: Spot[], cruiseMs: number][] =
  [
    [38, 10, 5, quays, 5.4],
    [33, 17, 48, hills, 5.9],
    [26, 9, 31, TOWN_LOOP, 6],
    [22, 8, 12, commute, 5.8],
    [17, 14, 26, quays, 6.3],
    [12, 18, 9, hills, 6.6],
    [9, 12, 40, errand, 5.2],
    [6, 9, 14, TOWN_LOOP, 7],
    [4, 15, 52, quays, 6.8],
    [2, 8, 7, commute, 6.2],
    [2, 17, 35, homeward, 5.6],
    [1, 18, 21, hills, 7.2],
  ];

/** The latest ride is placed by the clock, so that the last 24 hours are never empty. */
const LATEST_AGO_MS = 3 * 3_600_000;

/** Rides the last few weeks through a recorder of the app's, on a clock that is set back. */
export async function recordSampleRides(core: Core): Promise<void> {
  const todayMs = core.ports.clock.now();
  let nowMs = todayMs;
  const recorder = createRecorder({
    ...core,
    device: core.ports.device,
    clock: { now: () => nowMs },
    rules: () => DEFAULT_SETTINGS,
  });

  async function record(startMs: number, route: Spot[], cruiseMs: number): Promise<void> {
    const fixes = pedal(route, cruiseMs).map((fix) => ({ ...fix, epochMs: startMs + fix.epochMs }));
    nowMs = startMs;
    await recorder.start();
    nowMs = fixes.at(-1)?.epochMs ?? startMs;
    await recorder.take(fixes);
    await recorder.stop();
  }

  for (const [daysAgo, hours, minutes, route, cruiseMs] of DIARY) {
    await record(set(subDays(todayMs, daysAgo), { hours, minutes }).getTime(), route, cruiseMs);
  }
  await record(todayMs - LATEST_AGO_MS, errand, 6.1);
}
