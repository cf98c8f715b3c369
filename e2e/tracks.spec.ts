import { readFileSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { gpxText } from '../dev/rig/gpxText';
import { createTestRider } from '../dev/rig/testRider';
import { THEMES } from '../src/theme/tokens';
import { pickFile } from './support/pickFile';
import { expect, openApp, showPane, tap, test } from './support/test';

const RIVER_LOOP = gpxText('River loop', createTestRider().ride({ seconds: 300, kmh: 36 }, 1.8e12));

async function importText(page: Page, text: string) {
  await showPane(page, 'Tracks');
  await pickFile(page, 'Import GPX', 'route.gpx.xml', text);
}

test('acceptance 7: a saved track of 120 points exports as 120 trkpt and no wpt', async ({
  page,
}) => {
  await openApp(page);
  await importText(
    page,
    gpxText('Ride', createTestRider().ride({ seconds: 120, kmh: 18 }, 1.8e12)),
  );
  await tap(page, /^Ride, /);
  await tap(page, 'Export GPX');
  const downloading = page.waitForEvent('download');
  await tap(page, 'Track form');

  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^2027-01-1\d_\d{4}\.gpx$/);
  const text = readFileSync(await download.path(), 'utf8');
  expect(text.match(/<trkpt /g)).toHaveLength(120);
  expect(text).not.toContain('<wpt');
});

test('acceptance 8: an import of 300 trkpt is listed with its distance and drawn in red', async ({
  page,
}) => {
  await openApp(page, { 'set.colorMode': 'day', signal: 'none' });
  await importText(page, RIVER_LOOP);
  await expect(page.getByRole('button', { name: /^River loop, Following/ })).toContainText(
    '2.99 km',
  );

  await showPane(page, 'Map');
  await expect(page.getByTestId('map-route')).toHaveAttribute('stroke', THEMES.day.colors.route);
});

test('acceptance 9: a malformed file could not be read, and adds no track', async ({ page }) => {
  await openApp(page);
  await importText(page, RIVER_LOOP.slice(0, -30));
  await expect(page.getByText('File could not be read')).toBeVisible();
  await expect(page.getByText('No rides yet — tap Start')).toBeVisible();
});
