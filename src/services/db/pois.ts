import type { Poi } from '../../domain/poi';
import type { Sql } from '../ports/sql';

export async function selectPois(sql: Sql): Promise<Poi[]> {
  const rows = await sql.all<Omit<Poi, 'isTarget'> & { isTarget: number }>(
    'SELECT id, name, lat, lon, origin, isTarget, createdAt FROM pois ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, isTarget: row.isTarget === 1 }));
}

export async function insertPoi(sql: Sql, poi: Poi): Promise<void> {
  await sql.run(
    'INSERT INTO pois (id, name, lat, lon, origin, isTarget, createdAt) VALUES (?, ?, ?, ?, ?, 0, ?)',
    [poi.id, poi.name, poi.lat, poi.lon, poi.origin, poi.createdAt],
  );
  if (poi.isTarget) await moveTarget(sql, poi.id);
}

/** Two statements, because SQLite checks the one-target index after each row. */
export async function moveTarget(sql: Sql, id: string | null): Promise<void> {
  await sql.run('UPDATE pois SET isTarget = 0 WHERE isTarget = 1');
  await sql.run('UPDATE pois SET isTarget = 1 WHERE id = ?', [id]);
}

export async function renamePoi(sql: Sql, id: string, name: string): Promise<void> {
  await sql.run('UPDATE pois SET name = ? WHERE id = ?', [name, id]);
}

export async function deletePoi(sql: Sql, id: string): Promise<void> {
  await sql.run('DELETE FROM pois WHERE id = ?', [id]);
}
