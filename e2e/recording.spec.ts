import type { Page } from '@playwright/test';
import { expect, openApp, showPane, tap, test } from './support/test';

async function figure(page: Page, name: string) {
  const label = await page.getByLabel(new RegExp(`^${name} \\d`)).getAttribute('aria-label');
  return parseFloat(label.slice(name.length));
}

test('acceptance 1: denying location shows the banner and disables Start', async ({ page }) => {
  await openApp(page, { permission: 'ask' });
  await tap(page, /^Don.t allow$/);
  await expect(page.getByText('Location needed to record')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start' })).toBeDisabled();
});

test('acceptance 2: 1 km in 4 minutes reads right after Stop, and is listed', async ({ page }) => {
  await openApp(page, { ride: 'km', rate: 60 });
  await tap(page, 'Start');
  await expect(page.getByTestId('sim-progress')).toHaveText('Finished');
  await tap(page, 'Stop');
  await tap(page, 'Save ride');
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
  expect(Math.abs((await figure(page, 'Distance')) - 1)).toBeLessThanOrEqual(0.02);
  expect(Math.abs((await figure(page, 'Average speed')) - 15)).toBeLessThanOrEqual(1);
  await showPane(page, 'Tracks');
  await expect(page.getByText(/^\w+ ride$/).last()).toBeVisible();
  await expect(page.getByText('No rides yet — tap Start')).toBeHidden();
});

test('acceptance 3: rising from 15 to 20 km/h turns the arrow up with exactly one beep', async ({
  page,
}) => {
  await openApp(page, { ride: 'surge', rate: 10, 'set.speedBeep': 'true' });
  await tap(page, 'Start');
  await page.getByLabel(/^Speed (19|20)\.\d .*, rising$/).waitFor();
  await page.getByLabel(/^Speed (19|20)\.\d .*, steady$/).waitFor();
  await expect(page.getByTestId('sim-beeps')).toHaveText('speed up');
});

test('a killed ride is offered again and carries on', async ({ page }) => {
  await openApp(page, { ride: 'steady', rate: 10 });
  await tap(page, 'Start');
  await expect.poll(() => figure(page, 'Distance')).toBeGreaterThan(0.15);
  await page.reload();
  await tap(page, 'Resume ride');
  const resumedKm = await figure(page, 'Distance');
  expect(resumedKm).toBeGreaterThan(0.1);
  await expect.poll(() => figure(page, 'Distance')).toBeGreaterThan(resumedKm);
});

test('a sideways swipe changes pane, and presses nothing that it began on', async ({ page }) => {
  async function swipe(fromX: number, toX: number, y = 30) {
    await page.mouse.move(fromX, y);
    await page.mouse.down();
    await page.mouse.move(toX, y + 4, { steps: 8 });
    await page.mouse.up();
  }
  await openApp(page);
  await swipe(320, 170, 720);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Map');
  await showPane(page, 'Computer');
  await expect(page.getByText('Ready')).toBeVisible();
  await showPane(page, 'Calories');
  await swipe(140, 300);
  await expect(page.getByRole('tab', { selected: true })).toHaveAccessibleName('Trends');
});
