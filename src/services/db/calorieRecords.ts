import type { Slot } from '../../domain/calories/periods';
import type { CalorieRecord } from '../../domain/calories/record';
import type { CalorieBar } from '../../domain/calories/summary';
import type { CalorieBurn } from '../../domain/ride/types';
import type { Sql } from '../ports/sql';

/** Few enough to turn into text, or back, in a small part of 100 ms without a JIT. */
const PAGE_RECORDS = 1000;

const toIso = (epochMs: number): string => new Date(epochMs).toISOString();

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

/** Leaves out each record whose hour and track are there already. Resolves to how many went in. */
export async function insertNewRecords(
  sql: Sql,
  records: readonly CalorieRecord[],
): Promise<number> {
  let added = 0;
  for (let from = 0; from < records.length; from += PAGE_RECORDS) {
    added += await sql.run(
      `INSERT OR IGNORE INTO calorie_records (hourStart, kcal, trackId)
       SELECT value ->> 'hourStart', value ->> 'kcal', value ->> 'trackId' FROM json_each(?)`,
      [JSON.stringify(records.slice(from, from + PAGE_RECORDS))],
    );
  }
  return added;
}

/** The next records in order of time, from the first if there is none to follow. */
export function selectRecordPage(sql: Sql, after?: CalorieRecord): Promise<CalorieRecord[]> {
  return sql.all(
    `SELECT hourStart, kcal, trackId FROM calorie_records WHERE (hourStart, trackId) > (?, ?)
     ORDER BY hourStart, trackId LIMIT ${PAGE_RECORDS}`,
    [after?.hourStart ?? '', after?.trackId ?? ''],
  );
}

/** One range of the primary key a bar, so the cost ignores how many years are stored. */
export async function selectBars(sql: Sql, slots: readonly Slot[]): Promise<CalorieBar[]> {
  const ranges = slots.map((slot) => [toIso(slot.startEpochMs), toIso(slot.endEpochMs)]);
  const sums = await sql.all<{ kcal: number }>(
    `SELECT (
       SELECT total(kcal) FROM calorie_records
       WHERE hourStart >= slot.value ->> 0 AND hourStart < slot.value ->> 1
     ) AS kcal FROM json_each(?) AS slot ORDER BY slot.key`,
    [JSON.stringify(ranges)],
  );
  return slots.map((slot, index) => ({ ...slot, kcal: sums[index]?.kcal ?? 0 }));
}

/** When the oldest record began, or null if there are none. */
export async function selectFirstEpochMs(sql: Sql): Promise<number | null> {
  const [first] = await sql.all<{ hourStart: string }>(
    'SELECT hourStart FROM calorie_records ORDER BY hourStart LIMIT 1',
  );
  return first ? Date.parse(first.hourStart) : null;
}
