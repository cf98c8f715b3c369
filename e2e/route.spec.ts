import { expect, openApp, showPane, tap, test } from './support/test';

const A_WHILE = { timeout: 60_000 };

test('straying from the route raises one notice, which clears on return', async ({ page }) => {
  const toggleStraying = async () => {
    await tap(page, 'Simulator');
    await page.getByRole('switch', { name: 'Stray off route' }).click();
    await tap(page, 'Close');
  };
  const chip = page.getByRole('button', { name: /River loop/ });

  await openApp(page, { data: 'sample', ride: 'town', rate: 10, panel: 1 });
  await tap(page, 'Start');
  await showPane(page, 'Map');
  await expect(chip).toContainText('km left');

  await toggleStraying();
  await expect(chip).toContainText(/Off route by \d+\sm/, A_WHILE);
  await toggleStraying();
  await expect(chip).toContainText('km left', A_WHILE);
  await expect(page.getByTestId('sim-vibrations')).toHaveText('1');

  await chip.click();
  await expect(page.getByRole('button', { name: /Unfollow/ })).toBeVisible();
});
