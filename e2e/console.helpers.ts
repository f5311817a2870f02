import type { OperatorRole } from '@ama/contract';
import { expect, type Browser, type Locator, type Page } from '@playwright/test';

const DEMO_BUTTONS = { compliance: 'Try as compliance', store: 'Try as a store' };

/** The console in a desktop window of its own, signed in as a demo operator. */
export async function openConsole(
  browser: Browser,
  url: string,
  role: OperatorRole,
): Promise<Page> {
  const context = await browser.newContext({
    viewport: { width: 1280, height: 800 },
    locale: 'en-US',
  });
  const page = await context.newPage();
  await page.goto(`${url}/console`);
  await page.getByRole('button', { name: DEMO_BUTTONS[role] }).click();
  await expect(page.getByRole('navigation')).toBeVisible();
  return page;
}

export async function decide(panel: Locator, choice: string, reason: string): Promise<void> {
  await panel.getByLabel(/^Reason/).fill(reason);
  await panel.getByRole('button', { name: choice }).click();
}
