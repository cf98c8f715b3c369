import { runInThisContext } from 'node:vm';

/**
 * Moves the whole process, `Date` included, into a time zone until `work` is done. Jest hands
 * each test a copy of `process.env`, and only the real one has any effect.
 */
export async function inTimeZone(zone: string, work: () => unknown): Promise<void> {
  const env: NodeJS.ProcessEnv = runInThisContext('process.env');
  const { TZ: before } = env;
  env.TZ = zone;
  try {
    await work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}
