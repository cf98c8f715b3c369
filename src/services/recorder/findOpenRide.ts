import { HISTORY_S, restoreRide, rideFromTotals, type Ride } from '../../domain/ride/ride';
import type { RidePoint, Track } from '../../domain/track';
import { readCheckpoint } from '../db/rideCheckpoints';
import { selectPoints } from '../db/trackPoints';
import { findOpenTrack } from '../db/tracks';
import type { Sql } from '../ports/sql';

export interface OpenRide {
  track: Track;
  ride: Ride;
  lastStoredEpochMs: number;
}

/** The ride that was open when the process last ended, if there was one. */
export async function findOpenRide(sql: Sql): Promise<OpenRide | null> {
  const track = await findOpenTrack(sql);
  if (!track) return null;
  const recent = await readRecentPoints(sql, track);
  const last = recent.at(-1);
  const checkpoint = await readCheckpoint(sql, track.id);
  return {
    track,
    ride: checkpoint ? restoreRide(checkpoint, recent) : rideFromTotals(track, last?.segment),
    lastStoredEpochMs: last?.epochMs ?? Date.parse(track.startedAt),
  };
}

/** Reaches further back until the arrows' history is covered, since the rate of fixes varies. */
async function readRecentPoints(sql: Sql, { id, pointCount }: Track): Promise<RidePoint[]> {
  for (let count = 2 * HISTORY_S; ; count *= 2) {
    const points = await selectPoints<RidePoint>(sql, id, pointCount - count, pointCount);
    const spanMs = (points.at(-1)?.epochMs ?? 0) - (points[0]?.epochMs ?? 0);
    if (count >= pointCount || spanMs > HISTORY_S * 1000) return points;
  }
}
