// Draws the markers for Google's map on Android. Run with `npx tsx dev/assets/markers.ts`.
import path from 'node:path';
import { chromium } from '@playwright/test';
import { MARKER_ART, viewBoxOf } from '../../src/components/map/markerArt';
import { chromiumLaunchOptions } from '../browser/chromium';

const SUFFIXES = { 1: '', 2: '@2x', 3: '@3x' };

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  for (const [scale, suffix] of Object.entries(SUFFIXES)) {
    const page = await browser.newPage({ deviceScaleFactor: Number(scale) });
    for (const [name, art] of Object.entries(MARKER_ART)) {
      const paths = art.shapes.map(
        ({ d, fill, stroke = 'none', strokeWidth = 0 }) =>
          `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
      );
      await page.setContent(
        `<svg width="${art.width}" height="${art.height}" viewBox="${viewBoxOf(art)}"
              stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`,
      );
      const file = path.join(__dirname, '../../assets/map', `${name}${suffix}.png`);
      await page.locator('svg').screenshot({ path: file, omitBackground: true });
    }
  }
  await browser.close();
}

void main();
