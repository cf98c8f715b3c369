import type { Locator, Page } from '@playwright/test';
import { expect, openApp, showPane, tap, test } from './support/test';

const READING = /^[\d.]+ km\/h at \d+:\d\d$/;

test.use({ hasTouch: true });

async function openTrends(page: Page, params = {}) {
  await openApp(page, { ride: 'surge', rate: 60, ...params });
  await tap(page, 'Start');
  await expect(page.getByTestId('sim-progress')).toHaveText('Finished', { timeout: 60_000 });
  await tap(page, 'Pause');
  await showPane(page, 'Trends');
  return page.getByRole('img', { name: /^Speed chart/ });
}

/** A real touch, which starts at a share of the way across the chart. */
async function touch(chart: Locator, share: number) {
  const session = await chart.page().context().newCDPSession(chart.page());
  const box = (await chart.boundingBox())!;
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd', dx = 0, dy = 0) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints:
        type === 'touchEnd' ? [] : [{ x: box.x + share * box.width + dx, y: box.y + 60 + dy }],
    });
  return {
    press: () => send('touchStart'),
    move: (dx: number, dy: number) =>
      Promise.all(
        [1, 2, 3, 4, 5].map((step) => send('touchMove', (dx * step) / 5, (dy * step) / 5)),
      ),
    lift: () => send('touchEnd'),
  };
}

test('a tap or a held finger reads a chart, and a swipe still changes pane', async ({ page }) => {
  const chart = await openTrends(page);
  await chart.tap({ position: { x: 45, y: 60 } });
  await expect(page.getByText(READING)).toContainText('15.0 km/h');
  await expect(page.getByText(READING)).toBeHidden({ timeout: 15_000 });

  const finger = await touch(chart, 0.14);
  await finger.press();
  await expect(page.getByText(READING)).toBeVisible();
  await finger.move(90, 0);
  await expect(page.getByText(READING)).toContainText('20.0 km/h');
  await finger.lift();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Trends');

  await Promise.all([finger.press(), finger.move(40, 0)]);
  await finger.move(220, 0);
  await finger.lift();
  await expect(page.getByRole('tab', { selected: true })).toContainText('Map');
});

test('the largest font fits a small phone, and a drag on a chart scrolls', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const chart = await openTrends(page, { 'set.trendFontPt': 24 });
  const clipped = await chart.locator('..').evaluate((card) => {
    const edge = card.getBoundingClientRect();
    return [...card.querySelectorAll('[dir=auto]')].flatMap((text) => {
      const { left, right } = text.getBoundingClientRect();
      const isClipped =
        left < edge.left || right > edge.right || text.scrollWidth > text.clientWidth;
      return (isClipped && text.textContent) || [];
    });
  });
  expect(clipped).toEqual([]);

  const topBefore = (await chart.boundingBox())!.y;
  const finger = await touch(chart, 0.5);
  await Promise.all([finger.press(), finger.move(0, -200)]);
  await finger.lift();
  await expect.poll(async () => (await chart.boundingBox())!.y).toBeLessThan(topBefore - 100);
  await expect(page.getByText(READING)).toBeHidden();
});
