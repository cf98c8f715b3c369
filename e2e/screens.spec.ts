import type { Page } from '@playwright/test';
import axe from 'axe-core';
import { findLayoutFaults } from './support/layoutFaults';
import { expect, openApp, tap, test } from './support/test';
import { tourScreens } from './support/tour';

const AXE_OPTIONS = {
  runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
  // A label begins with the visible name but spells out "km" and "NNE", which this rule forbids.
  rules: { 'label-content-name-mismatch': { enabled: false } },
};

async function findAccessFaults(page: Page) {
  const { violations } = await page.evaluate<axe.AxeResults>(
    `axe.run(${JSON.stringify(AXE_OPTIONS)})`,
  );
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 160)}`),
  );
}

test.use({ viewport: { width: 320, height: 568 }, contextOptions: { reducedMotion: 'reduce' } });

for (const [mainFontPt, trendFontPt, colorMode] of [
  [12, 8, 'day'],
  [72, 24, 'night'],
]) {
  test(`every screen fits a small phone and passes axe at ${mainFontPt} pt by ${colorMode}`, async ({
    page,
  }) => {
    await openApp(page, {
      data: 'extreme',
      'set.mainFontPt': mainFontPt,
      'set.trendFontPt': trendFontPt,
      'set.colorMode': colorMode,
    });
    await page.addScriptTag({ content: axe.source });
    await tourScreens(page, async (place) => {
      const findFaults = async () => [
        ...(await page.evaluate(findLayoutFaults)),
        ...(await findAccessFaults(page)),
      ];
      await expect
        .configure({ soft: true })
        .poll(findFaults, { message: place, timeout: 10_000 })
        .toEqual([]);
    });
  });
}

test('the measure notices figures that outgrow their tiles', async ({ page }) => {
  await openApp(page);
  await page.addStyleTag({ content: '[role=group] [dir=auto] { font-size: 90px !important }' });
  const faults = (await page.evaluate(findLayoutFaults)).join();
  expect(faults).toMatch(/is clipped/);
  expect(faults).toMatch(/overlaps/);
});

test('all seven figures fit a notched 390×844 phone at the default size', async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, { notch: 1 });
  await tap(page, 'Start');
  await expect(page.getByLabel(/^Speed /)).toBeInViewport({ ratio: 1 });
  await expect(page.getByText(/climbed$/)).toBeInViewport({ ratio: 1 });
});

test('a sheet keeps the focus, and Escape closes it', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Start');
  await tap(page, 'Stop');
  const sheet = page.getByRole('dialog', { name: 'Finish this ride?' });
  for (let step = 0; step < 5; step++) {
    await page.keyboard.press('Tab');
    await expect(sheet.locator(':focus')).toHaveCount(1);
  }
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
});
