import { createFingerprint } from '../../domain/gpx/fingerprint';
import type { GpxLabels } from '../../domain/gpx/gpxReader';
import { createImportTotals } from '../../domain/ride/importTotals';
import { newTrack, type Track, type TrackPoint } from '../../domain/track';
import { Failure } from '../../lib/failures';
import { newId } from '../../lib/ids';
import type { Database } from '../db/database';
import { insertPoints, selectOutline } from '../db/trackPoints';
import { findTrackByContent, putTrack } from '../db/tracks';
import { insertWaypoints } from '../db/trackWaypoints';

export interface StoredImport {
  /** `known` when the same content was imported before, in which case nothing was added. */
  kind: 'added' | 'known';
  track: Track;
}

/** A track that grows in the database, hidden in the `importing` state until it is saved. */
interface ImportDraft {
  add(points: readonly TrackPoint[]): Promise<void>;
  save(labels: GpxLabels): Promise<StoredImport>;
}

const POINTS_PER_WRITE = 500;

/** GPS began in 1980, so an earlier date is a program's stand-in for none. */
const EARLIEST_RIDE_EPOCH_MS = Date.UTC(1980, 0);

/** The name and the date stand unless the file has its own. */
export function createImportDraft(database: Database, name: string, epochMs: number): ImportDraft {
  const sums = createImportTotals();
  const fingerprint = createFingerprint();
  const hidden = newTrack({
    id: newId('route'),
    name,
    source: 'imported',
    state: 'importing',
    startedAt: new Date(epochMs).toISOString(),
  });
  const unwritten: TrackPoint[] = [];
  let pointCount = 0;
  let startEpochMs: number | undefined;
  let endEpochMs = EARLIEST_RIDE_EPOCH_MS;

  function count(point: TrackPoint): void {
    sums.add(point);
    fingerprint.add(point);
    unwritten.push(point);
    if (point.epochMs === null || point.epochMs < EARLIEST_RIDE_EPOCH_MS) return;
    startEpochMs ??= point.epochMs;
    endEpochMs = Math.max(endEpochMs, point.epochMs);
  }

  async function write(): Promise<void> {
    const points = unwritten.splice(0);
    await database.write(async (sql) => {
      if (pointCount === 0) await putTrack(sql, hidden);
      await insertPoints(sql, hidden.id, pointCount, points);
    });
    pointCount += points.length;
  }

  return {
    async add(points) {
      points.forEach(count);
      if (unwritten.length >= POINTS_PER_WRITE) await write();
    },
    async save(labels) {
      if (unwritten.length > 0) await write();
      if (pointCount === 0) throw new Failure('no-points');
      const contentHash = fingerprint.finish(labels);
      return database.write(async (sql) => {
        const twin = await findTrackByContent(sql, contentHash);
        if (twin) return { kind: 'known', track: twin };
        const track: Track = {
          ...hidden,
          ...sums.totals(),
          ...(startEpochMs !== undefined && {
            startedAt: new Date(startEpochMs).toISOString(),
            endedAt: new Date(endEpochMs).toISOString(),
          }),
          name: labels.name || name,
          state: 'saved',
          pointCount,
          outline: await selectOutline(sql, { id: hidden.id, pointCount }),
          contentHash,
        };
        await putTrack(sql, track);
        await insertWaypoints(sql, track.id, labels.waypoints);
        return { kind: 'added', track };
      });
    },
  };
}
