import type { Page } from '@playwright/test';
import { getDistance } from 'geolib';
import { positionOf } from '../dev/town/plan';
import { parseCoordinates } from '../src/domain/coordinates';
import { expect, openApp, showPane, tap, test } from './support/test';

const WAITING_RIDER = positionOf([0, 0.4]);

async function openMap(page: Page) {
  await openApp(page);
  await showPane(page, 'Map');
  await expect(page.getByTestId('map-rider')).toBeVisible();
  return page.getByRole('textbox', { name: 'Search address or place' });
}

test('acceptance 4: a long-pressed POI made the target has a pin, and a chip within 1 m of geolib', async ({
  page,
}) => {
  await openMap(page);
  await page.mouse.move(110, 220);
  await page.mouse.down();
  await page.getByRole('heading', { name: 'New POI' }).waitFor();
  await page.mouse.up();
  const bridge = parseCoordinates(await page.getByText(/° [NS], /).innerText())!;
  await page.getByRole('textbox', { name: 'Name' }).fill('Bridge');
  await tap(page, 'Add POI here');
  await tap(page, 'Bridge pin');
  await tap(page, 'Set as target');
  await expect(page.getByRole('button', { name: 'Bridge pin, the target' })).toBeVisible();
  const chip = await page.getByRole('button', { name: /^Target Bridge/ }).innerText();
  const metres = getDistance(WAITING_RIDER, bridge);
  expect(Math.abs(Number(/(\d+) m · /.exec(chip)?.[1]) - metres)).toBeLessThanOrEqual(1);
});

test('on a small phone the last result can be reached, marked and saved', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const bar = await openMap(page);
  await bar.fill('mill');
  await bar.press('Enter');
  const results = page.getByRole('group', { name: 'Places' }).getByRole('button');
  await expect(results).toHaveCount(5);
  await expect(bar).not.toBeFocused();
  await expect(page.getByText('© OpenStreetMap contributors')).toBeInViewport({ ratio: 1 });

  await results.last().click();
  await expect(page.getByTestId('map-pin-picked')).toBeInViewport();
  await tap(page, 'Save as POI');
  await expect(page.getByTestId('map-pin-poi')).toBeInViewport();
});

test('water is found without the keyboard, and a tap on the map closes search', async ({
  page,
}) => {
  const bar = await openMap(page);
  await tap(page, 'Find nearby');
  await expect(bar).not.toBeFocused();
  await tap(page, 'Water');
  const results = page.getByRole('group', { name: 'Drinking water near you' });
  await expect(results.getByRole('button').first()).toBeVisible();
  await page.mouse.click(60, 660);
  await expect(results).toBeHidden();
});
