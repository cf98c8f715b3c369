import { newTrack, type Track, type TrackPoint } from '../../src/domain/track';
import type { Database } from '../../src/services/db/database';
import { insertPoints } from '../../src/services/db/trackPoints';
import { putTrack } from '../../src/services/db/tracks';

/** Stores points as an imported track, without going through a file. */
export async function storeRoute(
  database: Database,
  name: string,
  points: readonly TrackPoint[],
): Promise<Track> {
  const track = newTrack({
    id: name,
    name,
    source: 'imported',
    state: 'saved',
    startedAt: new Date().toISOString(),
    pointCount: points.length,
  });
  await database.write(async (sql) => {
    await putTrack(sql, track);
    await insertPoints(sql, track.id, 0, points);
  });
  return track;
}
