import {
  checkpointOf,
  createRide,
  pauseRide,
  readRide,
  startRide,
} from '../../src/domain/ride/ride';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import { putTrack } from '../../src/services/db/tracks';
import { newRideTrack, openRideLog } from '../../src/services/recorder/rideLog';
import type { Services } from '../../src/services/services';

const TEN_HOURS_MS = 36_000_000;

const LONG_NAME = 'Over the three passes and home along the coast';

/** Stretches the sample data to try the layout: the widest figures, open and saved, and long names. */
export async function addExtremes({ database, ports, tracks, pois }: Services): Promise<void> {
  const nowMs = ports.clock.now();
  const paused = pauseRide(startRide(createRide(), nowMs - TEN_HOURS_MS), nowMs);
  const { top, climb } = paused.tally;
  const tally = {
    distanceM: 1_234_560,
    movingTimeS: 36_000,
    caloriesKcal: 12_345,
    top: { ...top, maxMs: 35 },
    climb: { ...climb, gainM: 12_345, lossM: 12_345 },
  };
  const ride = { ...paused, tally };
  const { totals } = readRide(ride, DEFAULT_SETTINGS, nowMs);
  const log = openRideLog(database, newRideTrack(new Date(nowMs - TEN_HOURS_MS)));
  await log.commit('paused', totals, checkpointOf(ride, nowMs));

  const [route, lastRide] = (await tracks.page(null)).tracks;
  if (route) await tracks.rename(route.id, LONG_NAME);
  if (lastRide) await database.write((sql) => putTrack(sql, { ...lastRide, ...totals }));
  const { target } = pois.store.getState();
  if (target) await pois.rename(target.id, LONG_NAME);
}
