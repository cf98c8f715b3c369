import type { Sql } from '../ports/sql';

export async function putCheckpoint(sql: Sql, trackId: string, checkpoint: string): Promise<void> {
  await sql.run(
    `INSERT INTO ride_checkpoints (trackId, checkpoint) VALUES (?, ?)
     ON CONFLICT (trackId) DO UPDATE SET checkpoint = excluded.checkpoint`,
    [trackId, checkpoint],
  );
}

export async function readCheckpoint(sql: Sql, trackId: string): Promise<string | undefined> {
  const [row] = await sql.all<{ checkpoint: string }>(
    'SELECT checkpoint FROM ride_checkpoints WHERE trackId = ?',
    [trackId],
  );
  return row?.checkpoint;
}

export async function deleteCheckpoint(sql: Sql, trackId: string): Promise<void> {
  await sql.run('DELETE FROM ride_checkpoints WHERE trackId = ?', [trackId]);
}
