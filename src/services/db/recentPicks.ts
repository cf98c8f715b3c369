import type { Place } from '../../domain/search/place';
import type { Sql } from '../ports/sql';

const KEPT_PICKS = 20;

/** Newest first. A replaced row gets the highest rowid, so the order survives a change of clock. */
export async function selectRecentPicks(sql: Sql): Promise<Place[]> {
  const rows = await sql.all<{ place: string }>(
    'SELECT place FROM recent_picks ORDER BY rowid DESC',
  );
  return rows.map(({ place }) => JSON.parse(place) as Place);
}

export async function addRecentPick(sql: Sql, place: Place): Promise<void> {
  await sql.run('INSERT OR REPLACE INTO recent_picks (id, place) VALUES (?, ?)', [
    `${place.lat},${place.lon}`,
    JSON.stringify(place),
  ]);
  await sql.run(
    `DELETE FROM recent_picks
     WHERE rowid NOT IN (SELECT rowid FROM recent_picks ORDER BY rowid DESC LIMIT ${KEPT_PICKS})`,
  );
}

export async function deleteRecentPicks(sql: Sql): Promise<void> {
  await sql.run('DELETE FROM recent_picks');
}
