import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { pickFile } from './support/pickFile';
import { expect, openApp, showPane, tap, test } from './support/test';

test.use({ timezoneId: 'Europe/Paris' });

async function importText(page: Page, text: string) {
  await pickFile(page, 'Import calorie text', 'a.csv', text);
}

test('acceptance 10: 30 minutes at 20 km/h and 70 kg show as 294 kcal in the 24-hour view', async ({
  page,
}) => {
  await openApp(page, { ride: 'steady', rate: 60 });
  await tap(page, 'Start');
  await expect(page.getByTestId('sim-progress')).toHaveText(/Finished/, { timeout: 180_000 });
  await tap(page, 'Stop');
  await tap(page, 'Save ride');
  await showPane(page, 'Calories');
  const total = page.getByRole('group', { name: /^Last 24 hours/ });
  await expect(total).toHaveAccessibleName(/, (289|29\d) kilocalories$/);
});

test('a spreadsheet’s file is imported, read by tapping its bars, and exported', async ({
  page,
}) => {
  await openApp(page, { clock: '2027-05-12T10:00:00Z' });
  await showPane(page, 'Calories');
  await expect(page.getByText('No calories recorded')).toBeVisible();
  await importText(page, '2027-05-09T22:00Z;300,5;ride-a\r\n2027-05-12T08:00+02:00;75;ride-b\r\n');
  await expect(page.getByText('2 records added')).toBeVisible();

  await page.getByRole('radio', { name: 'Week' }).click();
  const monday = (await page.getByText('Mon', { exact: true }).boundingBox())!;
  await page.mouse.click(monday.x + monday.width / 2, monday.y - 40);
  const chart = page.getByRole('slider', { name: 'Calorie chart' });
  await expect(chart).toHaveAttribute('aria-valuetext', 'Mon 10 May, 301 kilocalories');

  // The library draws the bars and the app their labels, so only a browser shows that they meet.
  const barMiddle = await chart.evaluate((picker) => {
    const bar = [...picker.parentElement!.querySelectorAll('div')]
      .find((view) => getComputedStyle(view).backgroundColor === 'rgb(47, 89, 214)')!
      .getBoundingClientRect();
    return bar.x + bar.width / 2;
  });
  expect(Math.abs(barMiddle - (monday.x + monday.width / 2))).toBeLessThan(1);

  const download = page.waitForEvent('download');
  await tap(page, 'Export calorie text');
  expect(await readFile(await (await download).path(), 'utf8')).toBe(
    '2027-05-09T22:00:00.000Z,300.50,ride-a\n2027-05-12T06:00:00.000Z,75.00,ride-b\n',
  );
});
