import type { Route } from '@playwright/test';
import { firstScreenKb } from './first-screen';
import { expect, test } from './fixtures';

const MOST_FIRST_SCREEN_KB = 700;

test('a first visit downloads under 700 kB of gzipped code before Welcome', async ({ page }) => {
  expect(await firstScreenKb(page)).toBeLessThan(MOST_FIRST_SCREEN_KB);
});

for (const [colorScheme, ground] of [
  ['light', 'rgb(245, 245, 247)'],
  ['dark', 'rgb(11, 11, 13)'],
] as const) {
  test(`the ${colorScheme} splash stays until the first screen has arrived`, async ({ page }) => {
    const splash = page.locator('#splash');
    await page.emulateMedia({ colorScheme });
    const held = new Promise<Route>((hold) => page.route('**/welcome-*.js', hold));
    await page.goto('/');
    const screenCode = await held;
    await expect(splash).toContainText('Ai Money Assistant');
    await expect(splash).toHaveCSS('background-color', ground);
    await expect(splash.locator('img')).not.toHaveJSProperty('naturalWidth', 0);

    await screenCode.continue();
    await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
    await expect(splash).toHaveCount(0);
  });
}

test('a screen whose code does not arrive replaces the splash with a way to retry', async ({
  page,
}) => {
  await page.route('**/welcome-*.js', (route) => route.abort(), { times: 1 });
  await page.goto('/');
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByRole('button', { name: 'Try the demo' })).toBeVisible();
});
