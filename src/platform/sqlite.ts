import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../services/ports/sql';

const FILE_NAME = 'velotrend.db';

/** Opens the app's database in `directory`, or where expo-sqlite keeps databases by default. */
export async function openSqlite(directory?: string): Promise<Sql> {
  const database = await openDatabaseAsync(FILE_NAME, {}, directory);
  return {
    exec: (script) => database.execAsync(script),
    run: async (statement, params = []) => (await database.runAsync(statement, params)).changes,
    all: (statement, params = []) => database.getAllAsync(statement, params),
  };
}
