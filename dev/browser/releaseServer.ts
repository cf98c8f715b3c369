import { spawn } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { APP_PORT, APP_URL } from './appPage';

const OFFLINE = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

function isServing(): Promise<boolean> {
  return fetch(APP_URL).then(
    (response) => response.ok,
    () => false,
  );
}

/** Serves a release build of the dev entry for as long as `work` runs. */
export async function withReleaseServer(work: () => Promise<void> | void): Promise<void> {
  const args = ['start', 'dev', '--web', '--localhost', '--no-dev', '--port', String(APP_PORT)];
  const server = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    env: { ...process.env, ...OFFLINE, BROWSER: 'none' },
    stdio: 'ignore',
  });
  try {
    while (!(await isServing())) {
      if (server.exitCode !== null) throw new Error(`Could not serve the app on port ${APP_PORT}`);
      await sleep(500);
    }
    await work();
  } finally {
    server.kill();
  }
}
