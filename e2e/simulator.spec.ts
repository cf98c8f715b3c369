import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import type { FrameLocator, Page } from '@playwright/test';
import { APP_URL } from '../dev/browser/appPage';
import { expect, openApp, tap, test } from './support/test';

const REAL_RIDE = path.join(__dirname, '../../shared/data/rides/phone-ebike-city-ios.csv');

async function openWide(page: Page, query = '') {
  await page.setViewportSize({ width: 1280, height: 720 });
  await page.goto(`${APP_URL}/${query}`, { waitUntil: 'commit' });
  const app = page.frameLocator('iframe');
  await app.getByRole('tablist').waitFor({ timeout: 180_000 });
  return app;
}

const press = (app: FrameLocator, name: string) =>
  app.getByRole('button', { name, exact: true }).click();

async function openRecording(page: Page, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Open a recording (CSV)');
  await (await chooser).setFiles({ name: 'ride.csv', mimeType: 'text/csv', buffer });
}

/** Plays a recording from Start to Stop, reloads, and reads its length from Tracks. */
async function listedKmAfterPlaying(page: Page, recording: Buffer) {
  const app = await openWide(page, '?permission=granted&data=empty&rate=60');
  await openRecording(page, recording);
  await expect(page.getByRole('radio', { name: 'Recording ride.csv' })).toBeChecked();
  await press(app, 'Start');
  await expect(page.getByTestId('sim-progress')).toHaveText('Finished', { timeout: 180_000 });
  await press(app, 'Stop');
  await press(app, 'Save ride');
  await expect(page.getByTestId('sim-progress')).toHaveText('Waiting');
  await page.reload();
  await app.getByRole('tab', { name: 'Tracks' }).click();
  const row = await app.getByRole('button', { name: /^\w+ ride/ }).innerText();
  return Number(/(\d+\.\d+)\s*km/.exec(row)?.[1]);
}

test('a newcomer allows location, taps Start and is riding, with sheets inside the phone', async ({
  page,
}) => {
  const app = await openWide(page);
  await expect(page.getByRole('heading', { name: 'Velotrend simulator' })).toBeVisible();
  await press(app, 'Allow');
  await press(app, 'Start');
  await expect(app.getByLabel(/^Speed [1-9].*, rising$/)).toBeVisible();

  await press(app, 'Stop');
  const phone = await page.locator('iframe').boundingBox();
  const sheet = await app.getByRole('dialog').boundingBox();
  expect(sheet!.width).toBeLessThanOrEqual(phone!.width + 1);
  await press(app, 'Keep riding');

  await app.getByRole('tab', { name: 'Map' }).click();
  await expect(app.getByTestId('map-surface').locator('canvas')).toBeVisible();
  await app.getByRole('tab', { name: 'Tracks' }).click();
  await expect(app.getByRole('button', { name: /^River loop/ }).last()).toBeVisible();
  await expect(app.getByRole('button', { name: /^Morning ride/ }).first()).toBeVisible();
});

test('the panel kills the app, and installs it afresh with no data', async ({ page }) => {
  const app = await openWide(page, '?permission=granted&rate=10');
  await press(app, 'Start');
  await expect(page.getByTestId('sim-progress')).toHaveText('Riding');
  await tap(page, 'Kill the app');
  await expect(app.getByRole('button', { name: 'Resume ride' })).toBeVisible();

  await tap(page, 'Fresh install');
  await press(app, 'Allow');
  await app.getByRole('tab', { name: 'Tracks' }).click();
  await expect(app.getByText('No rides yet — tap Start')).toBeVisible();
});

test('a recording from disk, with a pause, is still in Tracks after a reload', async ({ page }) => {
  // 500 m north at 5 m/s, a paused 500 m, and 500 m more.
  const rows = Array.from({ length: 202 }, (_, index) => {
    const segment = index > 100 ? 1 : 0;
    const second = index + 99 * segment;
    const time = new Date(Date.UTC(2021, 5, 1, 8, 0, second)).toISOString();
    return `${time},${50 + (second * 5) / 111_319},8,90,5,,${segment}`;
  });
  const csv = ['time,lat,lon,altM,speedMs,accuracyM,segment', ...rows].join('\n');
  const km = await listedKmAfterPlaying(page, Buffer.from(csv));
  expect(Math.abs(km - 1)).toBeLessThanOrEqual(0.02);
});

test('a real ride through a city measures 5.28 km within 2%', async ({ page }) => {
  test.skip(!existsSync(REAL_RIDE), 'The real recordings are not part of the repository.');
  const km = await listedKmAfterPlaying(page, readFileSync(REAL_RIDE));
  expect(Math.abs(km / 5.28 - 1)).toBeLessThanOrEqual(0.02);
});

test('in a phone-sized window the panel is behind a handle', async ({ page }) => {
  await openApp(page, { panel: 1 });
  await expect(page.getByText('Velotrend simulator')).toBeHidden();
  await tap(page, 'Simulator');
  await openRecording(page, Buffer.from('<gpx/>'));
  await expect(page.getByText('The recording has no column for time, lat, lon')).toBeVisible();
  await expect(page.getByRole('radio', { name: /^Town loop/ })).toBeChecked();
  await page.getByRole('radio', { name: 'Denied' }).check();
  await tap(page, 'Close');

  await tap(page, 'Open settings');
  await page.getByRole('radio', { name: 'While using the app' }).check();
  await tap(page, 'Back to Velotrend');
  await expect(page.getByRole('button', { name: 'Start' })).toBeEnabled();
});

test('a second tab says why it waits, and starts when the first closes', async ({
  page,
  context,
}) => {
  await openApp(page);
  const second = await context.newPage();
  await second.goto(page.url());
  await expect(second.getByText('Velotrend is open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('tablist')).toBeVisible();
});
