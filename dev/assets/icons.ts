// Draws the app's mark into every picture that a build needs. Run with `npx tsx dev/assets/icons.ts`.
import { chromium } from '@playwright/test';
import path from 'node:path';
import { THEMES } from '../../src/theme/tokens';
import { chromiumLaunchOptions } from '../browser/chromium';

const { accentRing: BLUE, onFill: WHITE } = THEMES.day.colors;
const { field: NAVY_TOP, page: NAVY_BOTTOM } = THEMES.night.colors;

/**
 * The mark, on a square of 100: a bicycle whose frame is a trend line. It leaves the rear hub,
 * dips into a V between the wheels and ends in the rising arrow.
 */
const TREND_LINE = 'M27 63 L40 38 L50 57 L68 22.6 M56 26.4 L68 22.6 L71.8 34.6';
const WHEELS = '<circle cx="27" cy="63" r="14"/><circle cx="73" cy="63" r="14"/>';

function mark(scale: number, wheelColor: string): string {
  return `
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)"
       fill="none" stroke-linecap="round" stroke-linejoin="round">
      <mask id="clear-of-line" maskUnits="userSpaceOnUse">
        <rect width="100" height="100" fill="white"/>
        <path d="${TREND_LINE}" stroke="black" stroke-width="10.5"/>
      </mask>
      <g mask="url(#clear-of-line)" stroke="${wheelColor}" stroke-width="5.8">${WHEELS}</g>
      <path d="${TREND_LINE}" stroke="${WHITE}" stroke-width="5.8"/>
      <circle cx="73" cy="63" r="2.9" fill="${WHITE}"/>
    </g>`;
}

function ground(cornerRadius: number): string {
  return `
    <linearGradient id="navy" x2="0" y2="1">
      <stop stop-color="${NAVY_TOP}"/><stop offset="1" stop-color="${NAVY_BOTTOM}"/>
    </linearGradient>
    <rect width="100" height="100" rx="${cornerRadius}" fill="url(#navy)"/>`;
}

/** Android's launchers may crop an adaptive icon to a circle 66/108 of its width. */
const ADAPTIVE_SCALE = 0.6;

const PICTURES = [
  { name: 'icon', sizePx: 1024, drawing: ground(0) + mark(0.92, BLUE) },
  { name: 'adaptive-icon', sizePx: 1024, drawing: mark(ADAPTIVE_SCALE, BLUE) },
  { name: 'monochrome-icon', sizePx: 1024, drawing: mark(ADAPTIVE_SCALE, WHITE) },
  { name: 'notification-icon', sizePx: 96, drawing: mark(1.15, WHITE) },
  { name: 'splash', sizePx: 1024, drawing: mark(1, BLUE) },
  { name: 'favicon', sizePx: 96, drawing: ground(22) + mark(1.08, BLUE) },
];

async function main(): Promise<void> {
  const browser = await chromium.launch(chromiumLaunchOptions());
  const page = await browser.newPage();
  for (const { name, sizePx, drawing } of PICTURES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(
      `<svg viewBox="0 0 100 100" style="position:fixed;inset:0">${drawing}</svg>`,
    );
    const file = path.join(__dirname, '../../assets', `${name}.png`);
    await page.screenshot({ path: file, omitBackground: true });
  }
  await browser.close();
}

void main();
