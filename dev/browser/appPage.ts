import type { Page } from '@playwright/test';
import type { PaneName } from '../../src/navigation/routes';

/** Not the port of `npm run dev`, so that checks can run beside it. */
export const APP_PORT = Number(process.env.APP_PORT ?? 8082);

export const APP_URL = `http://localhost:${APP_PORT}`;

export type SimulatorParams = Record<string, string | number>;

const FRESH_INSTALL: SimulatorParams = {
  permission: 'granted',
  data: 'empty',
  panel: 0,
};

/** Opens the app with the simulator's URL parameters, and waits for its first screen. */
export async function openApp(page: Page, params: SimulatorParams = {}): Promise<void> {
  const pairs = Object.entries({ ...FRESH_INSTALL, ...params }).map(([key, value]) => [
    key,
    String(value),
  ]);
  // The first visit waits for the bundler.
  const timeout = 180_000;
  await page.goto(`${APP_URL}/?${new URLSearchParams(pairs)}`, { timeout });
  await page.getByRole('tablist').waitFor({ timeout });
}

export async function tap(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function showPane(page: Page, name: PaneName): Promise<void> {
  await page.getByRole('tab', { name }).click();
  await page.getByRole('tab', { name, selected: true }).waitFor();
}
