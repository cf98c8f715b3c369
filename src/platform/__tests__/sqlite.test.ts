import { openDatabaseAsync } from 'expo-sqlite';
import { createDisk } from '../../../dev/rig/sqlJs';
import { openSqlite } from '../sqlite';
import { fakeSqliteDatabase } from './fakeSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

const open = openDatabaseAsync as jest.Mock;

beforeEach(async () => {
  open.mockResolvedValue(fakeSqliteDatabase(await createDisk()));
});

it('runs scripts, binds text as text and counts the rows changed', async () => {
  const sql = await openSqlite();
  await sql.exec("CREATE TABLE stops (name TEXT); INSERT INTO stops VALUES ('a'), ('b')");
  expect(await sql.run('UPDATE stops SET name = ?', ["O'Neill's; --"])).toBe(2);
  expect(await sql.all('SELECT DISTINCT name FROM stops')).toEqual([{ name: "O'Neill's; --" }]);
});

it('opens the same file again after a failure', async () => {
  open.mockRejectedValueOnce(new Error('Could not open database'));
  await expect(openSqlite('file:///private')).rejects.toThrow('Could not open');
  await openSqlite('file:///private');
  expect(open).toHaveBeenLastCalledWith('velotrend.db', {}, 'file:///private');
});
