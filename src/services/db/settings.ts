import { DEFAULT_SETTINGS, type Settings } from '../../domain/settings';
import type { Sql } from '../ports/sql';

export async function readSettings(sql: Sql): Promise<Settings> {
  const [row] = await sql.all<{ chosen: string }>('SELECT chosen FROM settings');
  return { ...DEFAULT_SETTINGS, ...(JSON.parse(row?.chosen ?? '{}') as Partial<Settings>) };
}

/** A null removes its key, which is right because every nullable setting defaults to null. */
export async function patchSettings(sql: Sql, patch: Partial<Settings>): Promise<void> {
  await sql.run('UPDATE settings SET chosen = json_patch(chosen, ?)', [JSON.stringify(patch)]);
}
