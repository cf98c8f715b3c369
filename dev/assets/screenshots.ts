// Takes the README's pictures from the running app. Usage: npm run screenshots
import path from 'node:path';
import { chromium, type Browser, type Page } from '@playwright/test';
import { openApp, showPane, tap } from '../browser/appPage';
import { chromiumLaunchOptions } from '../browser/chromium';
import { withReleaseServer } from '../browser/releaseServer';

const FOLDER = path.join(__dirname, '../../docs/screenshots');

/** Lets the map and any animation come to rest. */
const SETTLE_MS = 1500;

async function snap(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: path.join(FOLDER, `${name}.png`) });
}

/** A few minutes into the town loop. */
async function rideOut(browser: Browser, colorMode: string): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    timezoneId: 'UTC',
  });
  const clock = '2027-05-30T09:14:00Z';
  await openApp(page, { data: 'sample', notch: 1, rate: 10, clock, 'set.colorMode': colorMode });
  await tap(page, 'Start');
  await page.getByLabel(/^Distance 1\.[6-9]/).waitFor({ timeout: 120_000 });
  return page;
}

void withReleaseServer(async () => {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const day = await rideOut(browser, 'day');
  await snap(day, 'computer');
  await showPane(day, 'Map');
  await snap(day, 'map');
  await showPane(day, 'Tracks');
  await snap(day, 'tracks');
  await day.close();

  const night = await rideOut(browser, 'night');
  await showPane(night, 'Trends');
  await snap(night, 'trends');
  await showPane(night, 'Map');
  await night.getByRole('textbox').fill('mill');
  await night.keyboard.press('Enter');
  await night.getByText('© OpenStreetMap contributors').waitFor();
  await snap(night, 'search');
  await showPane(night, 'Calories');
  await night.getByRole('radio', { name: 'Week' }).click();
  await snap(night, 'calories');
  await browser.close();
});
