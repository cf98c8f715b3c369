import { openSqlite } from '../../src/platform/sqlite';
import type { Sql } from '../../src/services/ports/sql';
import type { Simulator } from '../simulator/state';

const APP_FOLDER = 'velotrend-app-folder';

/** Where expo-sqlite keeps its databases in the browser's private file system. */
const DATABASE_FOLDER = 'expo-sqlite';

export function openAppFolder(): Promise<Cache> {
  return caches.open(APP_FOLDER);
}

export function needSpace(simulator: Simulator): void {
  if (simulator.getState().fullDisk === '1') throw new Error('database or disk is full');
}

/** The real database, whose commits fail while the simulated disk is full. */
export async function openSimulatedDisk(simulator: Simulator): Promise<Sql> {
  const sql = await openSqlite();
  // Each write to a browser's files is slow. These make fewer, and still survive a killed page.
  await sql.exec(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA page_size = 32768; PRAGMA synchronous = OFF',
  );
  return {
    ...sql,
    async exec(script) {
      if (script === 'COMMIT') needSpace(simulator);
      await sql.exec(script);
    },
  };
}

/** Works only while the database is closed. */
export async function eraseStorage(): Promise<void> {
  await caches.delete(APP_FOLDER);
  const root = await navigator.storage.getDirectory();
  await root.getDirectoryHandle(DATABASE_FOLDER, { create: true });
  await root.removeEntry(DATABASE_FOLDER, { recursive: true });
}

/** The database opens in one tab at a time. Resolves once this tab has it, which it then keeps. */
export function claimStorage(onKeptWaiting: () => void): Promise<void> {
  const patience = setTimeout(onKeptWaiting, 2000);
  return new Promise((resolve) => {
    void navigator.locks.request(DATABASE_FOLDER, () => {
      clearTimeout(patience);
      resolve();
      return new Promise(() => undefined);
    });
  });
}
