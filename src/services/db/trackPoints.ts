import { OUTLINE_POINTS, outlineOf, type Outline } from '../../domain/outline';
import { splitBySegment, type TrackPoint } from '../../domain/track';
import { yieldToScreen } from '../../lib/queue';
import type { Sql } from '../ports/sql';
import type { Database } from './database';

/** Small enough that a page and its handling stay well under 100 ms without a JIT. */
const PAGE_POINTS = 1000;

// SQLite converts the times, off the JavaScript thread.
const SELECT = `SELECT segment, lat, lon, altM, speedMs, accuracyM,
  round(unixepoch(time, 'subsec') * 1000) AS epochMs FROM track_points WHERE trackId = ?`;

// One JSON parameter is many times faster than a statement for each row.
const INSERT = `INSERT INTO track_points (trackId, seq, segment, lat, lon, altM, speedMs, accuracyM, time)
  SELECT ?, ? + key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
    strftime('%Y-%m-%dT%H:%M:%fZ', (value ->> 6) / 1000.0, 'unixepoch')
  FROM json_each(?)`;

export async function insertPoints(
  sql: Sql,
  trackId: string,
  firstSeq: number,
  points: readonly TrackPoint[],
): Promise<void> {
  if (points.length === 0) return;
  const rows = points.map((p) => [
    p.segment,
    p.lat,
    p.lon,
    p.altM,
    p.speedMs,
    p.accuracyM,
    p.epochMs,
  ]);
  await sql.run(INSERT, [trackId, firstSeq, JSON.stringify(rows)]);
}

/** The points numbered from `fromSeq` up to, but not including, `toSeq`. */
export function selectPoints<Point extends TrackPoint = TrackPoint>(
  sql: Sql,
  trackId: string,
  fromSeq: number,
  toSeq: number,
): Promise<Point[]> {
  return sql.all(`${SELECT} AND seq >= ? AND seq < ? ORDER BY seq`, [trackId, fromSeq, toSeq]);
}

interface Counted {
  id: string;
  pointCount: number;
}

/** Up to `wanted` evenly spread points, both ends included, at a cost that ignores the length. */
export function samplePoints(sql: Sql, track: Counted, wanted: number): Promise<TrackPoint[]> {
  const stride = (track.pointCount - 1) / (wanted - 1);
  const seqs = Array.from({ length: wanted }, (_, index) => Math.round(index * stride));
  return sql.all(`${SELECT} AND seq IN (SELECT value FROM json_each(?)) ORDER BY seq`, [
    track.id,
    JSON.stringify(seqs),
  ]);
}

export async function selectOutline(sql: Sql, track: Counted): Promise<Outline> {
  return outlineOf(splitBySegment(await samplePoints(sql, track, OUTLINE_POINTS)));
}

/** Walks a track of any length without holding up the screen or the recorder. An abort ends it early. */
export async function forEachPointPage<Point extends TrackPoint = TrackPoint>(
  database: Database,
  track: Counted,
  visit: (page: Point[]) => void | Promise<void>,
  signal?: AbortSignal,
): Promise<void> {
  for (let from = 0; from < track.pointCount; from += PAGE_POINTS) {
    if (from > 0) await yieldToScreen();
    if (signal?.aborted) return;
    const to = Math.min(from + PAGE_POINTS, track.pointCount);
    await visit(await database.read((sql) => selectPoints<Point>(sql, track.id, from, to)));
  }
}
