import type { Database } from 'sql.js';
import { connectTo } from '../../../dev/rig/sqlJs';
import type { SqlValue } from '../../services/ports/sql';

/** The part of expo-sqlite's database object that the app uses, over real SQLite. */
export function fakeSqliteDatabase(disk: Database) {
  const sql = connectTo(disk);
  return {
    execAsync: sql.exec,
    getAllAsync: sql.all,
    runAsync: async (statement: string, params: SqlValue[]) => ({
      changes: await sql.run(statement, params),
    }),
  };
}
