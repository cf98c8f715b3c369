import type { Outline } from '../../domain/outline';
import type { Track } from '../../domain/track';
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

/** Takes the track's points, waypoints and calories with it. */
export async function deleteTrack(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM calorie_records WHERE trackId = ?', [id]);
  await sql.run('DELETE FROM tracks WHERE id = ?', [id]);
}
