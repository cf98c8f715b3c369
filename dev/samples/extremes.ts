import type { Totals } from '../../src/domain/track';
import { putTrack } from '../../src/services/db/tracks';
import { newRideTrack } from '../../src/services/recorder/rideLog';
import type { Services } from '../../src/services/services';

const TOTALS: Totals = {
  distanceM: 1_234_560,
  movingTimeS: 36_000,
  elapsedTimeS: 36_000,
  maxSpeedMs: 35,
  avgSpeedMs: 34.3,
  elevGainM: 12_345,
  elevLossM: 12_345,
  caloriesKcal: 12_345,
};

const LONG_NAME = 'Over the three passes and home along the coast';

/** Stretches the sample data to try the layout: the widest figures, open and saved, and long names. */
export async function addExtremes({ database, ports, tracks, pois }: Services): Promise<void> {
  const openRide = newRideTrack(new Date(ports.clock.now() - TOTALS.elapsedTimeS * 1000));
  await database.write((sql) => putTrack(sql, { ...openRide, ...TOTALS }));

  const [route, lastRide] = (await tracks.page(null)).tracks;
  if (route) await tracks.rename(route.id, LONG_NAME);
  if (lastRide) await database.write((sql) => putTrack(sql, { ...lastRide, ...TOTALS }));
  const { target } = pois.store.getState();
  if (target) await pois.rename(target.id, LONG_NAME);
}
