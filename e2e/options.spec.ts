import { expect, openApp, showPane, tap, test } from './support/test';

const WHITE = 'rgb(255, 255, 255)';
const NAVY = 'rgb(23, 32, 51)';
const DAY_PAGE = 'rgb(245, 247, 251)';
const NIGHT_PAGE = 'rgb(14, 21, 36)';

test.use({ timezoneId: 'Europe/Paris' });

test('acceptance 11: 60 pt and night redraw the tiles at once, and leave the trend font alone', async ({
  page,
}) => {
  await openApp(page, { ride: 'steady', clock: '2027-05-12T10:00:00Z' });
  await tap(page, 'Start');
  const distance = page.getByRole('group', { name: /^Distance / }).getByText(/^\d\.\d\d$/);
  await expect(distance).toHaveCSS('font-size', '34px');
  await expect(distance).toHaveCSS('color', NAVY);

  await tap(page, 'Options');
  await tap(page, /^Main font size/);
  await expect(page.getByRole('textbox', { name: 'Main font size in pt' })).toBeFocused();
  await page.getByRole('textbox', { name: 'Main font size in pt' }).fill('60');
  await tap(page, 'Save');
  await page.getByRole('radio', { name: 'Night' }).click();
  await tap(page, 'Back');
  await expect(distance).toHaveCSS('font-size', '60px');
  await expect(distance).toHaveCSS('color', WHITE);
  await expect(page.locator('body')).toHaveCSS('background-color', NIGHT_PAGE);

  await showPane(page, 'Trends');
  const axisLabel = page
    .getByRole('img', { name: /^Speed chart/ })
    .getByText('20', { exact: true });
  await expect(axisLabel).toHaveCSS('font-size', '12px');
});

test('a held stepper runs to its limit, and stays under the finger', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Options');
  const increase = page.getByRole('button', { name: 'Increase main font size' });
  await increase.hover();
  const before = await increase.boundingBox();
  await page.mouse.down();
  await expect(page.getByRole('button', { name: 'Main font size, 72 pt' })).toBeVisible();
  await page.mouse.up();
  expect(await increase.boundingBox()).toEqual(before);
});

test('a night start with no fix draws no frame in the day colours', async ({ page }) => {
  await openApp(page, { clock: '2027-05-12T10:00:00Z' });
  await tap(page, 'Options');
  await expect(page.getByText(/^Night colours from /)).toBeVisible();
  // Reading storage waits behind the write of the position.
  await tap(page, 'Back');
  await showPane(page, 'Calories');
  await expect(page.getByText('No calories recorded')).toBeVisible();

  await page.addInitScript(() => {
    const fills = new Set<string>();
    Object.assign(window, { fills });
    requestAnimationFrame(function look() {
      for (const view of document.querySelectorAll('body, #root div')) {
        fills.add(getComputedStyle(view).backgroundColor);
      }
      requestAnimationFrame(look);
    });
  });
  await openApp(page, { clock: '2027-05-12T22:00:00Z', signal: 'none' });
  await tap(page, 'Options');
  await expect(page.getByText(/^Day colours from /)).toBeVisible();
  const fills = await page.evaluate<string[]>('[...fills]');
  expect(fills).toContain(NIGHT_PAGE);
  expect(fills).not.toContain(DAY_PAGE);
});

test('a typing sheet opens ready to replace its value', async ({ page }) => {
  await openApp(page);
  await tap(page, 'Options');
  await tap(page, /^Rider weight, /);
  const field = page.getByLabel('Rider weight in kg');
  await expect(field).toBeFocused();
  await expect(field).toHaveJSProperty('selectionStart', 0);
  await expect(field).toHaveJSProperty('selectionEnd', 2);
  await page.keyboard.type('82');
  await page.keyboard.press('Enter');
  await expect(page.getByLabel('Rider weight, 82 kg')).toBeVisible();
});
