import type { Waypoint } from '../../domain/track';
import type { Sql } from '../ports/sql';

export async function insertWaypoints(
  sql: Sql,
  trackId: string,
  waypoints: readonly Waypoint[],
): Promise<void> {
  await sql.run(
    `INSERT INTO track_waypoints (trackId, seq, name, lat, lon)
     SELECT ?, key, value ->> 'name', value ->> 'lat', value ->> 'lon' FROM json_each(?)`,
    [trackId, JSON.stringify(waypoints)],
  );
}

export function selectWaypoints(sql: Sql, trackId: string): Promise<Waypoint[]> {
  return sql.all('SELECT name, lat, lon FROM track_waypoints WHERE trackId = ? ORDER BY seq', [
    trackId,
  ]);
}
