import { Failure } from '../../lib/failures';
import { createQueue } from '../../lib/queue';
import type { Sql } from '../ports/sql';
import { MIGRATIONS } from './migrations';

type Work<Result> = (sql: Sql) => Promise<Result>;

/** One connection behind one queue. Work is short, and never calls the database again inside. */
export interface Database {
  read<Result>(work: Work<Result>): Promise<Result>;
  /** One transaction: all of the work is kept, or none. */
  write<Result>(work: Work<Result>): Promise<Result>;
}

/** Opens on first use. After a failure the file is left alone, and the next use tries again. */
export function createDatabase(openSql: () => Promise<Sql>): Database {
  const enqueue = createQueue();
  let connection: Sql | undefined;
  let isPrepared = false;

  function read<Result>(work: Work<Result>): Promise<Result> {
    return enqueue(async () => {
      connection ??= await openSql();
      if (!isPrepared) await prepare(connection);
      isPrepared = true;
      return work(connection);
    });
  }

  return { read, write: (work) => read((sql) => transact(sql, work)) };
}

async function prepare(sql: Sql): Promise<void> {
  await sql.exec('PRAGMA busy_timeout = 3000');
  const [header] = await sql.all<{ user_version: number }>('PRAGMA user_version');
  const version = header?.user_version ?? 0;
  // Checked before the journal mode is set, since even that rewrites the file's header.
  if (version > MIGRATIONS.length) throw new Failure('database-newer');
  await sql.exec('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON');
  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transact(sql, () => sql.exec(`${script} PRAGMA user_version = ${index + 1}`));
  }
}

async function transact<Result>(sql: Sql, work: Work<Result>): Promise<Result> {
  try {
    await sql.exec('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this fails harmlessly.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
