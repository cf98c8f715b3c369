import type { Locator, Page } from '@playwright/test';
import { expect, openApp, showPane, tap, test } from './support/test';

type Path = { fromX: number; toX: number; y: number };
type Hand = 'mouse' | 'touch';

const STEP_DP = 15;

async function middleOf(locator: Locator) {
  const { x, y, width, height } = (await locator.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** How far the dot is from the middle of the part of the map that the figures leave open. */
async function riderOffCentre(page: Page) {
  const map = (await page.getByTestId('map-area').boundingBox())!;
  const figures = (await page.getByTestId('map-figures').boundingBox())!;
  const { x, y } = await middleOf(page.getByTestId('map-rider'));
  return Math.hypot(x - map.width / 2, y - (map.y + figures.y) / 2);
}

async function expectTracking(page: Page) {
  await expect.poll(() => riderOffCentre(page)).toBeLessThan(1);
  await expect(page.getByRole('button', { name: 'Tracking is on' })).toBeVisible();
}

/** The accuracy circle is a ruler: on this ride it is always the same number of metres across. */
async function scaleOf(page: Page) {
  return (await page.getByTestId('map-accuracy').boundingBox())!.width;
}

async function expectZoomChange(page: Page, scaleBefore: number, steps: number) {
  await expect
    .poll(async () => Math.log2((await scaleOf(page)) / scaleBefore))
    .toBeCloseTo(steps, 0);
}

async function rideOnMap(page: Page) {
  await openApp(page, { ride: 'steady' });
  await tap(page, 'Start');
  await showPane(page, 'Map');
  await expectTracking(page);
}

/** Sends real input through Chromium: each finger, or the mouse, goes along its own path. */
async function stroke(page: Page, hand: Hand, paths: Path[], whileHeld?: () => Promise<void>) {
  const chromium = await page.context().newCDPSession(page);
  function send(phase: 0 | 1 | 2, share: number) {
    const points = paths.map(({ fromX, toX, y }) => ({ x: fromX + (toX - fromX) * share, y }));
    if (hand === 'mouse') {
      const type = (['mousePressed', 'mouseMoved', 'mouseReleased'] as const)[phase];
      return chromium.send('Input.dispatchMouseEvent', {
        ...points[0]!,
        type,
        button: 'left',
        clickCount: 1,
      });
    }
    const type = (['touchStart', 'touchMove', 'touchEnd'] as const)[phase];
    return chromium.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: phase === 2 ? [] : points,
    });
  }

  const { fromX, toX } = paths[0]!;
  const steps = Math.ceil(Math.abs(toX - fromX) / STEP_DP);
  // Sent together, so that a slow machine cannot turn the first touch into a long press.
  await Promise.all([send(0, 0), send(1, 1 / steps)]);
  for (let step = 2; step <= steps; step++) await send(1, step / steps);
  await whileHeld?.();
  await send(2, 1);
}

for (const hand of ['mouse', 'touch'] as const) {
  test.describe(`by ${hand}`, () => {
    test.use({ hasTouch: hand === 'touch' });

    test('acceptance 5: a nudge snaps back, a pan ends tracking, and only the figures change pane', async ({
      page,
    }) => {
      await rideOnMap(page);
      await stroke(page, hand, [{ fromX: 200, toX: 215, y: 250 }], async () => {
        await expect.poll(() => riderOffCentre(page)).toBeGreaterThan(10);
      });
      await expectTracking(page);

      await stroke(page, hand, [{ fromX: 280, toX: 130, y: 250 }], async () => {
        await expect.poll(() => riderOffCentre(page)).toBeGreaterThan(100);
      });
      await expect(page.getByText('Tracking off')).toBeVisible();
      await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
      await tap(page, 'Re-centre and track');
      await expectTracking(page);

      const { y } = await middleOf(page.getByTestId('map-figures'));
      await stroke(page, hand, [{ fromX: 320, toX: 80, y }]);
      await expect(page.getByRole('tab', { name: 'Trends', selected: true })).toBeVisible();
    });
  });
}

test.describe('zooming', () => {
  test.use({ hasTouch: true });

  test('the buttons, a pinch and a double tap all keep tracking, and the zoom is kept', async ({
    page,
  }) => {
    await rideOnMap(page);
    const scale = await scaleOf(page);
    await tap(page, 'Zoom in');
    await expectZoomChange(page, scale, 1);

    await stroke(page, 'touch', [
      { fromX: 30, toX: 135, y: 200 },
      { fromX: 290, toX: 185, y: 200 },
    ]);
    await expectZoomChange(page, scale, -1);
    await expectTracking(page);

    await page.mouse.dblclick(80, 200);
    await expectZoomChange(page, scale, 0);
    await expectTracking(page);
  });
});

test('acceptance 6: the map takes the place of a hidden search bar, and the rider stays centred', async ({
  page,
}) => {
  await rideOnMap(page);
  const surface = page.getByTestId('map-surface');
  const before = (await surface.boundingBox())!;
  expect(before.y).toBeGreaterThan(48);
  await tap(page, 'Map menu');
  await page.getByRole('switch', { name: 'Show search' }).click();
  await expect
    .poll(() => surface.boundingBox())
    .toEqual({ ...before, y: 0, height: before.height + before.y });
  await expectTracking(page);
  await expect(page.getByRole('button', { name: 'Map menu' })).toBeVisible();
});
