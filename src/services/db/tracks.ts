import type { Outline } from '../../domain/outline';
import type { RideSums, Track } from '../../domain/track';
import type { Sql, SqlValue } from '../ports/sql';

type TrackRow = Omit<Track, 'outline'> & { outline: string };

const COLUMNS = [
  'id',
  'name',
  'source',
  'state',
  'startedAt',
  'endedAt',
  'distanceM',
  'movingTimeS',
  'elapsedTimeS',
  'maxSpeedMs',
  'avgSpeedMs',
  'elevGainM',
  'elevLossM',
  'caloriesKcal',
  'pointCount',
  'outline',
  'contentHash',
] as const satisfies readonly (keyof TrackRow)[];

const UPDATES = COLUMNS.slice(1).map((column) => `${column} = excluded.${column}`);

const UPSERT = `INSERT INTO tracks (${COLUMNS.join()}) VALUES (${COLUMNS.map(() => '?').join()})
  ON CONFLICT (id) DO UPDATE SET ${UPDATES.join()}`;

export async function putTrack(sql: Sql, track: Track): Promise<void> {
  const row: TrackRow = { ...track, outline: JSON.stringify(track.outline) };
  await sql.run(
    UPSERT,
    COLUMNS.map((column) => row[column]),
  );
}

async function selectTracks(sql: Sql, clauses: string, params: SqlValue[] = []): Promise<Track[]> {
  const rows = await sql.all<TrackRow>(`SELECT * FROM tracks ${clauses}`, params);
  return rows.map((row) => ({ ...row, outline: JSON.parse(row.outline) as Outline }));
}

export async function findTrack(sql: Sql, id: string): Promise<Track | null> {
  return (await selectTracks(sql, 'WHERE id = ?', [id]))[0] ?? null;
}

export async function findOpenTrack(sql: Sql): Promise<Track | null> {
  return (await selectTracks(sql, "WHERE state IN ('recording', 'paused')"))[0] ?? null;
}

export async function findTrackByContent(sql: Sql, contentHash: string): Promise<Track | null> {
  return (await selectTracks(sql, 'WHERE contentHash = ?', [contentHash]))[0] ?? null;
}

export type TrackCursor = Pick<Track, 'startedAt' | 'id'>;

/** Newest first, by the index: a page costs the same however many tracks there are. */
export function selectSavedTracks(
  sql: Sql,
  after: TrackCursor | null,
  limit: number,
): Promise<Track[]> {
  return selectTracks(
    sql,
    `WHERE state = 'saved' ${after ? 'AND (startedAt, id) < (?, ?)' : ''}
     ORDER BY startedAt DESC, id DESC LIMIT ?`,
    after ? [after.startedAt, after.id, limit] : [limit],
  );
}

/** Recorded rides only: an imported track is not known to have been ridden. */
export async function sumRides(sql: Sql, from: Date, until: Date): Promise<RideSums> {
  const [sums] = await sql.all<RideSums>(
    `SELECT count(*) AS rideCount, total(distanceM) AS distanceM, total(elapsedTimeS) AS elapsedTimeS
     FROM tracks WHERE state = 'saved' AND source = 'recorded' AND startedAt >= ? AND startedAt < ?`,
    [from.toISOString(), until.toISOString()],
  );
  return sums as RideSums;
}

export async function renameTrack(sql: Sql, id: string, name: string): Promise<void> {
  await sql.run('UPDATE tracks SET name = ? WHERE id = ?', [name, id]);
}

export async function deleteUnfinishedImports(sql: Sql): Promise<void> {
  await sql.run("DELETE FROM tracks WHERE state = 'importing'");
}

/** Takes the track's points, waypoints and calories with it. */
export async function deleteTrack(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM calorie_records WHERE trackId = ?', [id]);
  await sql.run('DELETE FROM tracks WHERE id = ?', [id]);
}
