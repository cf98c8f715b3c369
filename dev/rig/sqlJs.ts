import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import type { Sql } from '../../src/services/ports/sql';

/** Real SQLite in memory, empty or opened from the bytes of a file. */
export async function createDisk(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  return new (await initSqlJs()).Database(bytes);
}

/** `beforeStatement` sees each statement first, and can throw to make it fail. */
export function connectTo(
  disk: SqlJsDatabase,
  beforeStatement: (statement: string) => void | Promise<void> = () => undefined,
): Sql {
  return {
    async exec(script) {
      await beforeStatement(script);
      disk.exec(script);
    },
    async run(statement, params = []) {
      await beforeStatement(statement);
      return disk.run(statement, params).getRowsModified();
    },
    async all<Row>(statement: string, params: Parameters<Sql['all']>[1]) {
      await beforeStatement(statement);
      const query = disk.prepare(statement, params);
      try {
        const rows: Row[] = [];
        while (query.step()) rows.push(query.getAsObject() as Row);
        return rows;
      } finally {
        query.free();
      }
    },
  };
}
