import type { Page } from '@playwright/test';
import { showPane, tap } from './test';

/** Visits every screen and sheet of an install with `data=extreme`, and calls `look` at each. */
export async function tourScreens(page: Page, look: (place: string) => Promise<void>) {
  const shown = (text: string | RegExp) => page.getByText(text).last().waitFor();
  const button = (name: RegExp) => page.getByRole('button', { name }).first();

  async function lookAtSheet(opener: string | RegExp) {
    await tap(page, opener);
    await button(/^Close$/).waitFor();
    await look(`sheet of ${opener}`);
    await tap(page, 'Close');
  }

  await shown('Unfinished ride');
  await look('recovery');
  await tap(page, 'Close');
  await shown('10:00:00');
  await shown('1,234.56');
  await page.getByLabel('GPS good').waitFor();
  await look('Computer');
  await lookAtSheet('Stop');

  await showPane(page, 'Map');
  await page.getByTestId('map-rider').waitFor();
  await look('Map');
  await lookAtSheet(/^Target /);
  for (const choice of ['Manage POIs', 'Add POI at my position', 'Add POI by coordinates']) {
    await tap(page, 'Map menu');
    await lookAtSheet(choice);
  }
  await tap(page, 'Map menu');
  await look('map menu');
  await tap(page, 'Show whole ride');
  await page.getByRole('textbox').fill('mill');
  await page.keyboard.press('Enter');
  await shown('© OpenStreetMap contributors');
  await look('search results');
  await button(/^Mill House Café/).click();
  await look('chosen place');

  await showPane(page, 'Trends');
  await look('empty Trends');
  await showPane(page, 'Computer');
  await tap(page, 'Resume');
  await page.getByLabel(/^Distance 1,234\.(5[89]|[6-9])/).waitFor();
  await showPane(page, 'Trends');
  await look('Trends');

  await showPane(page, 'Calories');
  for (const name of ['24 hours', 'Week', 'Month']) {
    await page.getByRole('radio', { name }).click();
    await look(`Calories, ${name}`);
  }

  await showPane(page, 'Tracks');
  await shown('1,234.56 km');
  await look('Tracks');
  await button(/, Following, /).click();
  await shown('m over distance');
  await look('route');
  await tap(page, 'Back');
  await button(/1,234\.56 kilometres/).click();
  await shown('m over time');
  await look('ride');
  for (const opener of ['Export GPX', 'Rename', 'Delete']) await lookAtSheet(opener);
  await tap(page, 'Back');

  await tap(page, 'Options');
  await look('Options');
  for (const opener of [/^Rider weight, /, /^Search server/, 'What leaves the phone']) {
    await lookAtSheet(opener);
  }
}
