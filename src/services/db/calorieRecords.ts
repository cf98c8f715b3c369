import type { CalorieBurn } from '../../domain/ride/types';
import type { Sql } from '../ports/sql';

export async function addBurns(
  sql: Sql,
  trackId: string,
  burns: readonly CalorieBurn[],
): Promise<void> {
  if (burns.length === 0) return;
  await sql.run(
    `INSERT INTO calorie_records (trackId, hourStart, kcal)
     SELECT ?, value ->> 'hourStart', sum(value ->> 'kcal') FROM json_each(?) GROUP BY 2
     ON CONFLICT (hourStart, trackId) DO UPDATE SET kcal = kcal + excluded.kcal`,
    [trackId, JSON.stringify(burns)],
  );
}
